import '@shopify/flash-list/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import {cleanupAsync, configure} from '@testing-library/react-native';
import {getStringsOutsideText} from './stringsOutsideText';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for real loopback requests, which are slow on a loaded machine.
configure({asyncUtilTimeout: 15_000});

// Start-up requests can outlast a test. The library's own clean-up yields to the
// event loop before it unmounts, so their responses would render outside `act`.
afterEach(async () => {
  const stringsOutsideText = getStringsOutsideText();
  await cleanupAsync();
  expect(stringsOutsideText).toEqual([]);
});

// A store outlives its test through cache-expiry and retry timers, which would
// fire during later tests and keep Jest from exiting.
const timers = new Set<NodeJS.Timeout>();

for (const name of ['setTimeout', 'setInterval'] as const) {
  global[name] = new Proxy(global[name], {
    apply(startTimer, receiver, timerArguments) {
      const timer = Reflect.apply(startTimer, receiver, timerArguments);
      // A request can settle and start a timer after the last test.
      timers.add(timer.unref());
      return timer;
    },
  });
}

function clearTimers() {
  timers.forEach(timer => timer.close());
  timers.clear();
}

afterEach(clearTimers);
afterAll(clearTimers);
