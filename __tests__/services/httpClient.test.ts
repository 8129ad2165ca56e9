import {
  createHttpClient,
  REQUEST_TIMEOUT_MS,
} from '../../src/services/httpClient';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../support/fakeApi';

const api = setUpFakeApi();

afterEach(() => jest.useRealTimers());

function buildClient(getToken = () => 'token') {
  const onUnauthorized = jest.fn();
  const recordSample = jest.fn();
  const {sendRequest} = createHttpClient({
    baseUrl: api.baseUrl,
    serverClock: {recordSample},
    getToken,
    onUnauthorized,
  });
  return {
    requestMe: () => sendRequest({url: '/me'}),
    onUnauthorized,
    recordSample,
  };
}

test('a request carries the bearer token', async () => {
  await buildClient().requestMe();

  expect(api.getRequests('GET /me')[0].headers.authorization).toBe(
    'Bearer token',
  );
});

test('the X-Server-Time header reaches the clock', async () => {
  const serverTime = '2027-03-01T10:00:00.5Z';
  api.handle('GET /me', () => ({headers: {'X-Server-Time': serverTime}}));
  const {requestMe, recordSample} = buildClient();

  await requestMe();

  expect(recordSample.mock.calls[0][0].serverTime).toBe(Date.parse(serverTime));
});

test.each([
  ['an API error', buildErrorResponse(409, 'stale_revision'), 'stale_revision'],
  ['a closed connection', NETWORK_ERROR, 'network'],
  ['a proxy error page', {status: 502, body: 'Bad Gateway'}, 'unavailable'],
])('%s gets its code', async (_name, response, expected) => {
  api.handle('GET /me', () => response);

  const actual = await buildClient().requestMe();

  expect(actual.error.code).toBe(expected);
});

test('a request without a response times out', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  api.handle('GET /me', () => new Promise(() => undefined));
  const request = buildClient().requestMe();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect((await request).error.code).toBe('timeout');
});

test('a 401 to a replaced token does not end the new session', async () => {
  let token = 'old';
  api.handle('GET /me', () => {
    token = 'new';
    return buildErrorResponse(401, 'unauthorized');
  });
  const {requestMe, onUnauthorized} = buildClient(() => token);

  await requestMe();

  expect(onUnauthorized).not.toHaveBeenCalled();
});
