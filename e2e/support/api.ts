import {API_BASE_URL} from './addresses';

/** Calls the API as the holder of `token`. `get` and `post` throw unless the status is 2xx. */
export function createApiClient(token?: string) {
  const send = async (method: string, path: string, body?: unknown) => {
    const response = await fetch(API_BASE_URL + path, {
      method,
      headers: {
        ...(body !== undefined && {'Content-Type': 'application/json'}),
        ...(token && {Authorization: `Bearer ${token}`}),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {status: response.status, body: text ? JSON.parse(text) : undefined};
  };

  const sendOrThrow = async (method: string, path: string, body?: unknown) => {
    const response = await send(method, path, body);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  };

  return {
    send,
    get: (path: string) => sendOrThrow('GET', path),
    post: (path: string, body?: unknown) => sendOrThrow('POST', path, body),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
