import {
  isConnectionFailure,
  redactText,
  scrubCrashEvent,
} from '../../src/native/crashEvent';

test.each([
  ['no user ana@example.com found', 'no user [email] found'],
  ['GET https://api.example.com/explore?lat=40.41', 'GET [url]'],
  ['GET /catalog?q=pikachu', 'GET /catalog[query]'],
  ['rejected eyJhbGci.eyJzdWIi.c2ln', 'rejected [token]'],
  ['rejected Bearer abc', 'rejected [token]'],
  ['/users/0b9f6c1e-52a4-4c0e-9d57-3f1e2a7b8c90', '/users/[id]'],
  ['no city at 40.4168, -3.7038', 'no city at [number], [number]'],
  ['received "nos vemos en Sol"', 'received [value]'],
  ["Cannot read property 'id' of null", "Cannot read property 'id' of null"],
])('"%s" is reported as "%s"', (text, expected) => {
  const actual = redactText(text);

  expect(actual).toBe(expected);
});

test('no part of an event keeps personal data', () => {
  const email = 'ana@example.com';
  const event = {
    message: email,
    user: {email},
    request: {url: email},
    extra: {email},
    tags: {email},
    breadcrumbs: [
      {category: 'console', message: email},
      {category: 'touch', message: email},
    ],
    contexts: {device: {name: email}, route: {params: {email}}},
    exception: {
      values: [{value: email, mechanism: {type: 'generic', data: {email}}}],
    },
  };

  const actual = JSON.stringify(scrubCrashEvent(event));

  expect(actual).not.toContain(email);
});

test('an event keeps its release and stack trace', () => {
  const expected = {
    release: '1.0.0',
    exception: {
      values: [{type: 'TypeError', stacktrace: {frames: [{lineno: 7}]}}],
    },
  };

  const actual = scrubCrashEvent(expected);

  expect(actual).toMatchObject(expected);
});

test.each([
  [{code: 'network'}, true],
  [{code: 'timeout'}, true],
  [new TypeError('Network request failed'), true],
  [{code: 'internal_error'}, false],
  [new TypeError('undefined is not a function'), false],
])('%p is a connection failure: %p', (error, expected) => {
  const actual = isConnectionFailure(error);

  expect(actual).toBe(expected);
});
