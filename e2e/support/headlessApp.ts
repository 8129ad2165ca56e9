import {createStandInConnectivity} from '../../dev/standIns/connectivity';
import {
  createMemoryKeyValueStorage,
  createMemoryTokenStorage,
} from '../../dev/standIns/memoryStorage';
import {unavailablePushService} from '../../src/native/unavailablePush';
import {syncCollection} from '../../src/store/collection/syncCollection';
import {networkChanged} from '../../src/store/connection/connectionSlice';
import {sessionRestored} from '../../src/store/session/sessionSlice';
import {parseToken} from '../../src/store/session/sessionToken';
import {createStore} from '../../src/store/store';
import {API_BASE_URL} from './addresses';
import type {TestUser} from './users';

/**
 * Runs the app's store in Node against the real server, with no screens or
 * socket. It is offline except during `sync`, so the test decides the order of arrival.
 */
export async function startHeadlessApp(
  user: TestUser,
  keyValueStorage = createMemoryKeyValueStorage(),
) {
  const store = createStore({
    apiBaseUrl: API_BASE_URL,
    keyValueStorage,
    tokenStorage: createMemoryTokenStorage(),
    connectivity: createStandInConnectivity(),
    locale: {getLocale: () => ({languageCode: 'es', countryCode: 'ES'})},
    push: unavailablePushService,
    crashReporter: {
      reportError(error) {
        throw error;
      },
    },
  });
  const {dispatch, getState} = store;
  /** Resolves after the storage writes and the syncs that an action started. */
  const waitForIdle = async () => {
    await dispatch(syncCollection());
    await new Promise(setImmediate);
  };

  dispatch(networkChanged(false));
  dispatch(sessionRestored({credentials: parseToken(user.token), user}));
  await waitForIdle();

  return {
    dispatch,
    getState,
    keyValueStorage,
    waitForIdle,
    async sync() {
      dispatch(networkChanged(true));
      const {error} = await dispatch(syncCollection());
      dispatch(networkChanged(false));
      await waitForIdle();
      if (error !== null) {
        throw new Error(`the sync failed: ${JSON.stringify(error)}`);
      }
    },
  };
}

export type HeadlessApp = Awaited<ReturnType<typeof startHeadlessApp>>;
