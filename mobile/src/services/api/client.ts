import { CanceledError, isAxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { i18n } from '../../locales';
import { synchronizeServerClock } from '../serverClock';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 10_000;

type ApiClientOptions = {
  apiUrl: string;
  getToken: () => string | null;
  onUnauthorized: () => void;
  onNoResponse: () => void;
};

export function createAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function configureApiClient({ apiUrl, getToken, onUnauthorized, onNoResponse }: ApiClientOptions): void {
  function addHeaders(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
    request.headers.set({ ...createAuthorizationHeaders(getToken()), 'Accept-Language': i18n.language });
    return request;
  }

  function assertCurrentSession(request: InternalAxiosRequestConfig): void {
    if (request.headers.Authorization !== createAuthorizationHeaders(getToken()).Authorization) {
      throw new CanceledError(`The session changed before the response to ${request.url} arrived`);
    }
  }

  function handleResponse(response: AxiosResponse): AxiosResponse {
    assertCurrentSession(response.config);
    if (response.headers.date) synchronizeServerClock(response.headers.date);
    return response;
  }

  function handleError(error: unknown): never {
    if (isAxiosError(error) && error.config && error.code !== CanceledError.ERR_CANCELED) {
      assertCurrentSession(error.config);
      if (!error.response) onNoResponse();
      else if (error.response.status === 401 && getToken()) onUnauthorized();
    }
    throw error;
  }

  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });
  const { request, response } = client.instance.interceptors;
  request.clear();
  request.use(addHeaders);
  response.clear();
  response.use(handleResponse, handleError);
}
