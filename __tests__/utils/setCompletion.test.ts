import {getCompletionPercent} from '../../src/utils/setCompletion';

test.each([
  [0, 300, 0],
  [1, 300, 1],
  [168, 207, 81],
  [299, 300, 99],
  [300, 300, 100],
])('%d of %d cards reads %d percent', (ownedCount, cardCount, expected) => {
  expect(getCompletionPercent({ownedCount, cardCount})).toBe(expected);
});
