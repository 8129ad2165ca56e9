import {getTiltFraction} from '../../src/utils/tilt';

test.each([
  [70, 0.5],
  [500, 1],
  [-500, -1],
])('a drag of %d points tilts by %d', (distance, expected) => {
  expect(getTiltFraction(distance)).toBe(expected);
});
