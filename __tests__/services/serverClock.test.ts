import {createStandInServices} from '../../dev/standIns/createStandInServices';
import {createServerClock} from '../../src/services/serverClock';

const NOW = Date.parse('2027-03-01T10:00:00Z');
const HOUR_MS = 3_600_000;
const SAMPLE_AN_HOUR_AHEAD = {
  serverTime: NOW + HOUR_MS,
  sentAt: NOW - 100,
  receivedAt: NOW + 100,
};

beforeEach(() => jest.useFakeTimers({now: NOW}));
afterEach(() => jest.useRealTimers());

test('a sample corrects a wrong device clock', () => {
  const clock = createServerClock(createStandInServices(''));

  clock.recordSample(SAMPLE_AN_HOUR_AHEAD);

  expect(clock.getTime()).toBe(NOW + HOUR_MS);
});

test('a slow response does not move a correct clock', () => {
  const clock = createServerClock(createStandInServices(''));

  clock.recordSample({
    serverTime: NOW - 12_000,
    sentAt: NOW - 12_100,
    receivedAt: NOW,
  });

  expect(clock.getTime()).toBe(NOW);
});

test('a response without a server time is ignored', () => {
  const clock = createServerClock(createStandInServices(''));

  clock.recordSample({serverTime: NaN, sentAt: NOW, receivedAt: NOW});

  expect(clock.getTime()).toBe(NOW);
});

test('the offset survives a restart', async () => {
  const services = createStandInServices('');
  createServerClock(services).recordSample(SAMPLE_AN_HOUR_AHEAD);
  const restartedClock = createServerClock(services);

  await restartedClock.restoreOffset();

  expect(restartedClock.getTime()).toBe(NOW + HOUR_MS);
});
