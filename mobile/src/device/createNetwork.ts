import { getAdapter } from 'axios';
import { fetch } from 'expo/fetch';
import type { Network } from './types';

export function createNetwork(apiUrl: string | undefined): Network {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
  // XHR cannot stream a response, so the event stream uses expo/fetch.
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    sendRequest: getAdapter('xhr'),
    openStream: (url, init) => fetch(url, init),
  };
}
