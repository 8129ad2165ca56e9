import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type {PickedFile} from '../types/platformServices';
import {isRequestError, type RequestError} from './apiError';
import type {ServerClock} from './serverClock';

export const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 180_000;

export interface HttpRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
}

export interface FormRequest extends Pick<HttpRequest, 'url' | 'params'> {
  /** An undefined field is omitted. */
  fields: Record<string, string | PickedFile['uploadPart'] | undefined>;
  /** Receives the sent fraction, from 0 to 1, and is not called after the result. */
  onProgress?: (progress: number) => void;
}

export interface UploadRequest extends Omit<FormRequest, 'fields'> {
  file: PickedFile;
}

export type HttpResult = {data: unknown} | {error: RequestError};

export interface HttpClient {
  /** Resolves with `error` when the request fails. */
  sendRequest(request: HttpRequest, signal?: AbortSignal): Promise<HttpResult>;
  /** Posts `fields` as a multipart body, with a longer timeout. */
  sendForm(request: FormRequest, signal?: AbortSignal): Promise<HttpResult>;
  /** Calls `sendForm` with the single field `file`. */
  uploadFile(request: UploadRequest, signal?: AbortSignal): Promise<HttpResult>;
}

interface HttpClientOptions {
  baseUrl: string;
  serverClock: ServerClock;
  getToken: () => string | null;
  /** Called when the server answers 401 to the token that is still current. */
  onUnauthorized: (isAccountDeleted: boolean) => void;
}

function convertTransportError(error: AxiosError): RequestError {
  const code = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network';
  return {code, message: error.message};
}

function isAccountDeletedError(body: unknown): boolean {
  return (
    isRequestError(body) &&
    body.code === 'unauthorized' &&
    body.isAccountDeleted === true
  );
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

  async function executeRequest(
    config: AxiosRequestConfig,
  ): Promise<HttpResult> {
    const token = getToken();
    const sentAt = Date.now();
    try {
      const response = await instance.request<unknown>({
        ...config,
        headers: token === null ? {} : {Authorization: `Bearer ${token}`},
      });
      serverClock.recordSample({
        serverTime: Date.parse(String(response.headers['x-server-time'])),
        sentAt,
        receivedAt: Date.now(),
      });
      if (response.status === 401 && token !== null && token === getToken()) {
        onUnauthorized(isAccountDeletedError(response.data));
      }
      return convertResponse(response);
    } catch (error) {
      if (!axios.isAxiosError(error)) {
        throw error;
      }
      return {error: convertTransportError(error)};
    }
  }

  async function sendForm(
    {url, params, fields, onProgress}: FormRequest,
    signal?: AbortSignal,
  ): Promise<HttpResult> {
    const data = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      if (value !== undefined) {
        // React Native's FormData also takes a file descriptor where the standard takes a Blob.
        data.append(name, value as string | Blob);
      }
    }
    let isSettled = false;
    const result = await executeRequest({
      url,
      method: 'POST',
      params,
      data,
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress({progress = 0}) {
        // axios throttles these events, so one can follow a failure.
        if (!isSettled) {
          onProgress?.(progress);
        }
      },
    });
    isSettled = true;
    return result;
  }

  return {
    sendRequest: ({url, method, params, body}, signal) =>
      executeRequest({url, method, params, data: body, signal}),
    sendForm,
    uploadFile: ({file, ...request}, signal) =>
      sendForm({...request, fields: {file: file.uploadPart}}, signal),
  };
}
