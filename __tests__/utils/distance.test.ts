import {formatDistance, getDistanceMeters} from '../../src/utils/distance';

test('getDistanceMeters measures 505 km from Madrid to Barcelona', () => {
  const actual = getDistanceMeters(
    {lat: 40.4168, lng: -3.7038},
    {lat: 41.3874, lng: 2.1686},
  );

  expect(Math.round(actual / 1000)).toBe(505);
});

test('getDistanceMeters crosses the antimeridian', () => {
  const actual = getDistanceMeters(
    {lat: 0, lng: 179.999},
    {lat: 0, lng: -179.999},
  );

  expect(Math.round(actual)).toBe(222);
});

test.each([
  [40.4, '40\u00a0m'],
  [999.6, '1\u00a0km'],
  [1440, '1,4\u00a0km'],
  [9970, '10\u00a0km'],
  [24_600, '25\u00a0km'],
])('formatDistance formats %d m as %s', (meters, expected) => {
  expect(formatDistance(meters, 'es-ES')).toBe(expected);
});
