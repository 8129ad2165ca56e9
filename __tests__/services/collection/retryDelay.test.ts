import {getRetryDelayMs} from '../../../src/services/collection/retryDelay';

test('the delay doubles from 2 seconds up to 5 minutes', () => {
  const actual = [1, 2, 3, 9, 5000].map(count => getRetryDelayMs(count, 0));

  expect(actual).toEqual([2_000, 4_000, 8_000, 300_000, 300_000]);
});

test('jitter shortens the delay by at most half', () => {
  expect(getRetryDelayMs(1, 1)).toBe(1_000);
});
