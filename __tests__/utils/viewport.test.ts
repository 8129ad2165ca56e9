import {toMapRegion, toViewport} from '../../src/native/mapRegion';
import {getBounds} from '../../src/utils/viewport';

test('bounds across the antimeridian have west above east', () => {
  const {west, east} = getBounds({lat: 0, lng: 179.5, radiusMeters: 111_195});

  expect([west, east]).toEqual([178.5, -179.5]);
});

test('bounds wider than the world are clamped to valid coordinates', () => {
  const actual = getBounds({lat: 80, lng: 10, radiusMeters: 5_000_000});

  expect(actual).toMatchObject({north: 85, west: -180, east: 180});
});

test('the viewport of a tall native region spans its width', () => {
  const region = toMapRegion({lat: 40, lng: -3, radiusMeters: 5000});

  const actual = toViewport({
    ...region,
    latitudeDelta: region.latitudeDelta * 2,
  });

  expect(actual.radiusMeters).toBeCloseTo(5000);
});
