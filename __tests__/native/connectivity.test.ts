import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createConnectivityService} from '../../src/native/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const API_BASE_URL = 'https://api.example.com';

beforeEach(() => jest.clearAllMocks());

test.each([
  [{isConnected: null, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('the state %j is reported as %s', (state, expected) => {
  const listener = jest.fn();
  createConnectivityService(API_BASE_URL).subscribe(listener);
  const [reportState] = NetInfo.addEventListener.mock.lastCall;

  reportState(state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test.each([
  ['active', 1],
  ['background', 0],
])('the app state %s causes %i connection checks', (status, expected) => {
  createConnectivityService(API_BASE_URL);
  const [, reportStatus] = AppState.addEventListener.mock.lastCall;

  reportStatus(status);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(expected);
});
