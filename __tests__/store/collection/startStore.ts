import {createStandInServices} from '../../../dev/standIns/createStandInServices';
import type {CardFields} from '../../../src/services/collection/types';
import {syncCollection} from '../../../src/store/collection/syncCollection';
import {networkChanged} from '../../../src/store/connection/connectionSlice';
import {sessionRestored} from '../../../src/store/session/sessionSlice';
import {parseToken} from '../../../src/store/session/sessionToken';
import {createStore} from '../../../src/store/store';
import {buildToken, buildUser} from '../../support/factories';
import type {FakeApi} from '../../support/fakeApi';

export const NEW_CARD_FIELDS: CardFields = {
  folderId: null,
  condition: 'NM',
  finish: 'normal',
  language: 'es',
  quantity: 1,
  estPrice: null,
};

/** Starts a store without a socket, signs `user` in and waits for the first sync. */
export async function startStore(
  api: FakeApi,
  {
    services = createStandInServices(api.baseUrl),
    user = buildUser(),
    isOnline = true,
  } = {},
) {
  const store = createStore(services, {
    createSocket: () => ({connect() {}, disconnect() {}}),
  });
  const {dispatch} = store;
  const sync = () => dispatch(syncCollection());
  const setOnline = (value: boolean) => dispatch(networkChanged(value));

  async function signIn(nextUser = user) {
    const credentials = parseToken(buildToken(nextUser.id));
    dispatch(sessionRestored({credentials, user: nextUser}));
    // Lets the sync of `sessionStarted` begin, so that none follows the awaited one.
    await new Promise(setImmediate);
    await sync();
  }

  setOnline(isOnline);
  await signIn();
  return {
    store,
    services,
    dispatch,
    sync,
    setOnline,
    signIn,
    select: (selector, ...args) => selector(store.getState(), ...args),
    /** Resolves after the pending storage writes. */
    waitForStorage: () => new Promise(setImmediate),
  };
}
