import {getWatchBatchIds} from '../../src/utils/watchBatches';
import {buildCatalogCard} from '../support/factories';

const cards = Array.from({length: 22}, (_, index) =>
  buildCatalogCard({id: `card${index}`}),
);

test('a further page leaves the batch of an earlier row unchanged', () => {
  expect(getWatchBatchIds(cards, 19)).toBe(
    getWatchBatchIds(cards.slice(0, 20), 0),
  );
});

test('the rows of a further page form their own batch', () => {
  expect(getWatchBatchIds(cards, 21)).toBe('card20,card21');
});
