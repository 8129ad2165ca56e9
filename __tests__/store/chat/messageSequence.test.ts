import fc from 'fast-check';
import {
  getLastContiguousSequence,
  mergeMessages,
} from '../../../src/store/chat/messageSequence';
import {buildMessage} from '../../support/factories';

const buildMessages = sequences =>
  sequences.map(sequence => buildMessage({sequence}));

test('merging batches in any order yields each sequence once, ascending', () => {
  const batchesArbitrary = fc.array(fc.array(fc.integer({min: 1, max: 20})));
  fc.assert(
    fc.property(batchesArbitrary, batches => {
      const expected = [...new Set(batches.flat())].sort(
        (first, second) => first - second,
      );

      const actual = batches.map(buildMessages).reduce(mergeMessages, []);

      expect(actual.map(message => message.sequence)).toEqual(expected);
    }),
    {seed: 1},
  );
});

test('the last contiguous sequence precedes the first gap', () => {
  const actual = getLastContiguousSequence(buildMessages([2, 4, 5, 7]), 3);

  expect(actual).toBe(5);
});
