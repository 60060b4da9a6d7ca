import { AxiosError, type AxiosResponse } from 'axios';
import type { Network } from '@/device/types';
import type { MemoryRequest, MemoryResponse } from './createMemoryServer';

/** Connects the app to a request handler without sockets. It has no event stream, so the app polls. */
export function createMemoryNetwork(handleRequest: (request: MemoryRequest) => MemoryResponse | 'offline'): Network {
  return {
    apiUrl: 'http://localhost',
    openStream: () => Promise.reject(new Error('the in-process network has no event stream')),
    async sendRequest(config) {
      const result = handleRequest({
        route: `${config.method?.toUpperCase()} ${config.url}`,
        authorization: config.headers.Authorization as string | undefined,
        query: config.params as MemoryRequest['query'],
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      });
      if (result === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const response: AxiosResponse = {
        status: result.status,
        statusText: '',
        headers: {},
        config,
        data: JSON.stringify(result.body),
      };
      if (result.status >= 400) throw new AxiosError(`status ${result.status}`, undefined, config, undefined, response);
      return response;
    },
  };
}
