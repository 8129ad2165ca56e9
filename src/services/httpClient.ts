import axios, {AxiosError, type AxiosResponse} from 'axios';
import {isRequestError, type RequestError} from './apiError';
import type {ServerClock} from './serverClock';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
}

export type HttpResult = {data: unknown} | {error: RequestError};

export interface HttpClient {
  /** Resolves with `error` when the request fails. */
  sendRequest(request: HttpRequest, signal?: AbortSignal): Promise<HttpResult>;
}

interface HttpClientOptions {
  baseUrl: string;
  serverClock: ServerClock;
  getToken: () => string | null;
  /** Called when the server answers 401 to the token that is still current. */
  onUnauthorized: () => void;
}

function convertTransportError(error: AxiosError): RequestError {
  const code = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network';
  return {code, message: error.message};
}

function convertResponse({status, data}: AxiosResponse<unknown>): HttpResult {
  if (status >= 200 && status < 300) {
    return {data};
  }
  if (isRequestError(data)) {
    return {error: data};
  }
  // A proxy's error page, or a code that this build does not know.
  const code = status === 413 ? 'too_large' : 'unavailable';
  return {error: {code, message: `status ${status} without a known code`}};
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const {baseUrl, serverClock, getToken, onUnauthorized} = options;
  const instance = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
    validateStatus: () => true,
  });

  return {
    async sendRequest({url, method, params, body}, signal) {
      const token = getToken();
      const sentAt = Date.now();
      try {
        const response = await instance.request<unknown>({
          url,
          method,
          params,
          data: body,
          signal,
          headers: token === null ? {} : {Authorization: `Bearer ${token}`},
        });
        serverClock.recordSample({
          serverTime: Date.parse(String(response.headers['x-server-time'])),
          sentAt,
          receivedAt: Date.now(),
        });
        if (response.status === 401 && token !== null && token === getToken()) {
          onUnauthorized();
        }
        return convertResponse(response);
      } catch (error) {
        if (!axios.isAxiosError(error)) {
          throw error;
        }
        return {error: convertTransportError(error)};
      }
    },
  };
}
