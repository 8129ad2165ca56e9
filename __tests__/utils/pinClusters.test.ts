import fc from 'fast-check';
import {clusterPins} from '../../src/utils/pinClusters';

const NEIGHBOURS = [
  {lat: 40.42, lng: -3.7, count: 2},
  {lat: 40.43, lng: -3.7, count: 3},
];

test('overlapping pins merge at the position of the largest', () => {
  const actual = clusterPins(NEIGHBOURS, 30_000);

  expect(actual).toMatchObject([{lat: 40.43, lng: -3.7, count: 5}]);
});

test('neighbouring pins stay apart in a small viewport', () => {
  expect(clusterPins(NEIGHBOURS, 1200)).toHaveLength(2);
});

test('clustering preserves the total count', () => {
  const pin = fc.record({
    lat: fc.integer({min: 4000, max: 4100}).map(steps => steps / 100),
    lng: fc.integer({min: -400, max: -300}).map(steps => steps / 100),
    count: fc.integer({min: 1, max: 50}),
  });
  const sumCounts = items => items.reduce((sum, {count}) => sum + count, 0);

  fc.assert(
    fc.property(
      fc.array(pin),
      fc.integer({min: 100, max: 200_000}),
      (pins, radiusMeters) => {
        expect(sumCounts(clusterPins(pins, radiusMeters))).toBe(
          sumCounts(pins),
        );
      },
    ),
    {seed: 1},
  );
});
