import {createStandInServices} from '../../dev/standIns/createStandInServices';
import {selectIsOnline} from '../../src/store/connection/connectionSlice';
import {
  socketDisconnected,
  socketFailed,
  socketReady,
  tradeStateChanged,
} from '../../src/store/connection/socketActions';
import {generatedApi} from '../../src/services/generatedApi';
import {createStore} from '../../src/store/store';
import {waitFor} from '@testing-library/react-native';
import {buildPage} from '../support/factories';
import {setUpFakeApi} from '../support/fakeApi';

const api = setUpFakeApi();

const buildStore = () => createStore(createStandInServices(api.baseUrl));

test.each([
  [
    'a drop alone leaves the app online',
    [socketReady(), socketDisconnected()],
    true,
  ],
  [
    'a failed attempt takes the app offline',
    [socketDisconnected(), socketFailed()],
    false,
  ],
  ['ready brings the app back online', [socketFailed(), socketReady()], true],
])('%s', (_name, actions, expected) => {
  const store = buildStore();

  actions.forEach(action => store.dispatch(action));

  expect(selectIsOnline(store.getState())).toBe(expected);
});

test.each([
  socketReady(),
  tradeStateChanged({tradeId: 'trade', state: 'accepted', revision: 1}),
])('$type refetches the trades on screen', async action => {
  api.respond('GET /trades', buildPage([]));
  const store = buildStore();
  await store.dispatch(generatedApi.endpoints.listTrades.initiate({}));

  store.dispatch(action);

  await waitFor(() => expect(api.getRequests('GET /trades')).toHaveLength(2));
});
