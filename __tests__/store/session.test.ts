import {waitFor} from '@testing-library/react-native';
import {createStandInServices} from '../../dev/standIns/createStandInServices';
import {generatedApi} from '../../src/services/generatedApi';
import {networkChanged} from '../../src/store/connection/connectionSlice';
import {restoreApp} from '../../src/store/restoreApp';
import {
  selectCurrentUser,
  selectSessionEndReason,
  selectSessionStatus,
} from '../../src/store/session/sessionSlice';
import {renewTokenIfDue, signOut} from '../../src/store/session/sessionThunks';
import {writeCachedUser} from '../../src/store/session/userCache';
import {
  selectLanguage,
  settingsChanged,
} from '../../src/store/settings/settingsSlice';
import {createStore} from '../../src/store/store';
import {
  buildToken,
  buildUser,
  COUNTERPARTY_ID,
  USER_ID,
} from '../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../support/fakeApi';

const api = setUpFakeApi();
const {getMe} = generatedApi.endpoints;
let services;

beforeEach(() => {
  services = createStandInServices(api.baseUrl);
});

/** The store is offline, so that it opens no socket and starts no sync. */
async function startStore() {
  const store = createStore(services);
  store.dispatch(networkChanged(false));
  await store.dispatch(restoreApp());
  return store;
}

async function startSignedInStore(token = buildToken()) {
  await services.tokenStorage.setToken(token);
  await writeCachedUser(services.keyValueStorage, buildUser());
  return startStore();
}

test('an expired token starts offline with the cached user', async () => {
  const store = await startSignedInStore(buildToken(USER_ID, -1));

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('the cached user of another account is ignored', async () => {
  const store = await startSignedInStore(buildToken(COUNTERPARTY_ID));

  expect(selectCurrentUser(store.getState())).toBeNull();
});

test('a malformed token starts signed out', async () => {
  const store = await startSignedInStore('not a token');

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

test('unreadable token storage starts signed out', async () => {
  services.tokenStorage.getToken = () => Promise.reject(new Error('locked'));

  const store = await startStore();

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

test('a token with less than 7 days left is renewed after the user loads', async () => {
  const expected = buildToken();
  api.respond('GET /me', buildUser());
  api.respond('POST /auth/renew', {token: expected});
  const store = await startSignedInStore(buildToken(USER_ID, 6));

  await store.dispatch(getMe.initiate());

  await waitFor(async () =>
    expect(await services.tokenStorage.getToken()).toBe(expected),
  );
});

test('a token with 8 days left is not renewed', async () => {
  const store = await startSignedInStore(buildToken(USER_ID, 8));

  await store.dispatch(renewTokenIfDue());

  expect(api.getRequests('POST /auth/renew')).toEqual([]);
});

test('a 401 ends the session', async () => {
  api.handle('GET /me', () => buildErrorResponse(401, 'unauthorized'));
  const store = await startSignedInStore();

  await store.dispatch(getMe.initiate());

  expect(selectSessionEndReason(store.getState())).toBe('unauthorized');
});

test('signing out offline removes the stored token and user', async () => {
  api.handle('POST /auth/sign-out', () => NETWORK_ERROR);
  const store = await startSignedInStore();

  await store.dispatch(signOut());

  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(await services.keyValueStorage.getItem('currentUser')).toBeNull();
});

test('a 401 during sign-out is not reported as an expired session', async () => {
  api.handle('POST /auth/sign-out', () =>
    buildErrorResponse(401, 'unauthorized'),
  );
  const store = await startSignedInStore();

  await store.dispatch(signOut());

  expect(selectSessionEndReason(store.getState())).toBe('signedOut');
});

test('signing out clears cached responses', async () => {
  api.respond('GET /me', buildUser());
  const store = await startSignedInStore();
  await store.dispatch(getMe.initiate());

  await store.dispatch(signOut());

  expect(store.getState().api.queries).toEqual({});
});

test('the language survives sign-out and a restart', async () => {
  const store = await startSignedInStore();
  store.dispatch(settingsChanged({language: 'en'}));
  await store.dispatch(signOut());

  const restartedStore = await startStore();

  expect(selectLanguage(restartedStore.getState())).toBe('en');
});

test.each([
  [
    '{"language":"fr","themePreference":"dark"}',
    {language: 'es', themePreference: 'dark'},
  ],
  ['{truncated', {language: 'es', themePreference: 'system'}],
])(
  'stored settings %s fall back to defaults',
  async (storedValue, expected) => {
    await services.keyValueStorage.setItem('settings', storedValue);

    const store = await startStore();

    expect(store.getState().settings).toEqual({
      ...expected,
      folderView: 'grid',
    });
  },
);
