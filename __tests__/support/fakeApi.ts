import {once} from 'node:events';
import {createServer} from 'node:http';
import type {
  IncomingHttpHeaders,
  IncomingMessage,
  RequestListener,
  Server,
} from 'node:http';
import {text} from 'node:stream/consumers';
import type {ApiError, ErrorCode} from '../../src/services/generatedApi';
import {attachFakeSocket, type FakeSocket} from './fakeSocket';

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: unknown;
}

export interface FakeResponse {
  /** Defaults to 200, or to 204 without `body`. */
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
  /** Closes the connection instead of responding. */
  isNetworkError?: boolean;
}

type RouteHandler = (
  request: RecordedRequest,
) => FakeResponse | Promise<FakeResponse>;

export const NETWORK_ERROR: FakeResponse = {isNetworkError: true};

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  details: Partial<ApiError> = {},
): FakeResponse {
  return {status, body: {code, message: code, ...details}};
}

/** A route is a method and a path; a `:name` segment matches any value. */
function matchesRoute(route: string, {method, path}: RecordedRequest): boolean {
  const pattern = route.replace(/:\w+/g, '[^/]+');
  return new RegExp(`^${pattern}$`).test(`${method} ${path}`);
}

function parseJson(bodyText: string): unknown {
  return bodyText === '' ? undefined : JSON.parse(bodyText);
}

async function readRequest(message: IncomingMessage): Promise<RecordedRequest> {
  const url = new URL(message.url, 'http://127.0.0.1');
  const bodyText = await text(message);
  const isMultipart = message.headers['content-type']?.startsWith('multipart/');
  return {
    method: message.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: message.headers,
    body: isMultipart ? bodyText : parseJson(bodyText),
  };
}

/**
 * Registers hooks that run a loopback API for each test of the calling file.
 * The latest matching handler responds; a request without one gets 404.
 */
export function setUpFakeApi() {
  let routes: {route: string; handler: RouteHandler}[] = [];
  let requests: RecordedRequest[] = [];

  let server: Server;
  let socket: FakeSocket;

  const handleRequest: RequestListener = async (message, response) => {
    const request = await readRequest(message);
    requests.push(request);
    const match = routes.find(({route}) => matchesRoute(route, request));
    const {status, body, headers, isNetworkError} = match
      ? await match.handler(request)
      : buildErrorResponse(404, 'not_found');
    if (isNetworkError) {
      response.destroy();
      return;
    }
    response.writeHead(status ?? (body === undefined ? 204 : 200), {
      'Content-Type': 'application/json',
      ...headers,
    });
    response.end(JSON.stringify(body));
  };

  // Each test gets a new port, so a late request cannot reach the next test.
  beforeEach(async () => {
    routes = [];
    requests = [];
    server = createServer(handleRequest);
    // After a slow render, the idle timeout could close a connection as a request reuses it.
    server.keepAliveTimeout = 0;
    socket = attachFakeSocket(server);
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });

  afterEach(() => {
    socket.close();
    server.closeAllConnections();
  });

  const handle = (route: string, handler: RouteHandler) => {
    routes.unshift({route, handler});
  };

  return {
    get baseUrl() {
      return `http://127.0.0.1:${server.address().port}`;
    },
    get socket() {
      return socket;
    },
    handle,
    /** Responds to `route` with 200 and `body`, or with 204 without `body`. */
    respond: (route: string, body?: unknown) => handle(route, () => ({body})),
    /** Responds to `route` only when no other handler matches. */
    respondByDefault(route: string, body?: unknown) {
      routes.push({route, handler: () => ({body})});
    },
    getRequests: (route: string) =>
      requests.filter(request => matchesRoute(route, request)),
  };
}

export type FakeApi = ReturnType<typeof setUpFakeApi>;
