import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid} from 'react-native';
import {createLocationService} from '../../src/native/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const WATCH_ID = 1000;
const POSITION = {
  coords: {latitude: 40.4, longitude: -3.7, accuracy: 12},
  timestamp: 5,
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    [COARSE_LOCATION]: 'granted',
    [FINE_LOCATION]: 'granted',
  });
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess(POSITION),
  );
  Geolocation.watchPosition.mockReturnValue(WATCH_ID);
});

afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function locateApproximately() {
  const result = createLocationService().getApproximateLocation();
  await flushPromises();
  const [reportPosition] = Geolocation.watchPosition.mock.lastCall;
  reportPosition(POSITION);
  return result;
}

test('an approximate location is the first position reported', async () => {
  const expected = {
    status: 'located',
    fix: {lat: 40.4, lng: -3.7, accuracyMeters: 12, timestamp: 5},
  };

  const actual = await locateApproximately();

  expect(actual).toEqual(expected);
});

test('an approximate location stops its watch', async () => {
  await locateApproximately();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
});

test('a watch without a position times out', async () => {
  const listener = jest.fn();
  createLocationService().watchPreciseLocation(listener);

  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[{status: 'timeout'}]]);
});

test('a watch stopped during the permission prompt never starts', async () => {
  const stopWatch = createLocationService().watchPreciseLocation(jest.fn());

  stopWatch();
  await flushPromises();

  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test('a watch reports a denied permission', async () => {
  PermissionsAndroid.requestMultiple.mockResolvedValue({
    [COARSE_LOCATION]: 'never_ask_again',
    [FINE_LOCATION]: 'never_ask_again',
  });
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code: 1}),
  );
  const listener = jest.fn();

  createLocationService().watchPreciseLocation(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[{status: 'denied'}]]);
});
