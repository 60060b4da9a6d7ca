import { create, type AxiosRequestConfig } from 'axios';
import type { Network } from '@/device/types';
import { convertToApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

export interface HttpClient {
  /** Resolves to the response body, or rejects with an `ApiError`. */
  request<T>(config: AxiosRequestConfig): Promise<T>;
}

export function createHttpClient({ apiUrl, sendRequest }: Network): HttpClient {
  const instance = create({
    baseURL: apiUrl,
    adapter: sendRequest,
    timeout: REQUEST_TIMEOUT_MS,
    // A Wi-Fi sign-in page answers 200 with HTML, which must count as a failure.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  return {
    async request<T>(config: AxiosRequestConfig) {
      try {
        return (await instance.request<T>(config)).data;
      } catch (error) {
        throw convertToApiError(error);
      }
    },
  };
}
