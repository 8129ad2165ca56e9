import {
  getCheckInMinutes,
  getCheckInWindow,
  getProximity,
} from '../../src/utils/checkInStatus';
import {COUNTERPARTY_ID, USER_ID, buildTrade} from '../support/factories';

const MEET_AT = '2026-03-01T23:30:00Z';
const ZONE = {lat: 40, lng: -3};
const METERS_PER_DEGREE = 111_195;
const DEVICE_TIME = 1_000_000;

function buildResult(distanceMeters, overrides = {}) {
  const lat = ZONE.lat + distanceMeters / METERS_PER_DEGREE;
  return {
    status: 'located',
    fix: {
      ...ZONE,
      lat,
      accuracyMeters: 10,
      timestamp: DEVICE_TIME,
      ...overrides,
    },
  };
}

describe('getCheckInWindow', () => {
  test.each([
    ['2026-03-01T21:29:59Z', 'early'],
    ['2026-03-01T21:30:00Z', 'open'],
    ['2026-03-02T01:30:00Z', 'open'],
    ['2026-03-02T01:30:01Z', 'late'],
  ])('at %s the window is %s', (time, expected) => {
    const actual = getCheckInWindow(MEET_AT, Date.parse(time));

    expect(actual).toBe(expected);
  });
});

describe('getProximity', () => {
  test.each([
    ['no result', 'locating', null],
    ['a denied permission', 'denied', {status: 'denied'}],
    ['a fix at 199 m', 'inside', buildResult(199)],
    ['a fix at 201 m', 'outside', buildResult(201)],
    ['an accuracy of 200 m', 'inside', buildResult(0, {accuracyMeters: 200})],
    [
      'an accuracy of 201 m',
      'inaccurate',
      buildResult(0, {accuracyMeters: 201}),
    ],
    [
      'a fix older than a minute',
      'stale',
      buildResult(0, {timestamp: DEVICE_TIME - 60_001}),
    ],
    [
      'an old fix with reduced accuracy',
      'inaccurate',
      buildResult(0, {accuracyMeters: 3000, timestamp: DEVICE_TIME - 900_000}),
    ],
  ])('%s is %s', (_, expected, result) => {
    const actual = getProximity(result, ZONE, DEVICE_TIME);

    expect(actual.status).toBe(expected);
  });
});

describe('getCheckInMinutes', () => {
  const trade = buildTrade({meetAt: MEET_AT, ownerCheckInAt: MEET_AT});

  test("counts down the partner's 30 minutes", () => {
    const actual = getCheckInMinutes(
      trade,
      USER_ID,
      Date.parse('2026-03-01T23:33:00Z'),
    );

    expect(actual).toEqual({own: null, partner: 27});
  });

  test('reports a lapsed check-in as 0', () => {
    const actual = getCheckInMinutes(
      trade,
      COUNTERPARTY_ID,
      Date.parse('2026-03-02T00:05:00Z'),
    );

    expect(actual).toEqual({own: 0, partner: null});
  });

  test('ends the countdown when the window closes', () => {
    const checkedInAt = '2026-03-02T01:20:00Z';

    const actual = getCheckInMinutes(
      {...trade, ownerCheckInAt: checkedInAt},
      USER_ID,
      Date.parse(checkedInAt),
    );

    expect(actual.partner).toBe(10);
  });
});
