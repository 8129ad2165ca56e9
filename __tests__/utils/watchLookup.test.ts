import {createWatchLookup} from '../../src/utils/watchLookup';
import {buildCatalogCard} from '../support/factories';

const card = buildCatalogCard({gameId: 'pokemon'});
const reprint = {...card, id: 'reprint'};

test('an unpinned item matches another printing', () => {
  const item = {card, isPrintingPinned: false};

  expect(createWatchLookup([item])(reprint)).toBe(item);
});

test('a pinned item matches only its printing', () => {
  const item = {card, isPrintingPinned: true};

  expect([card, reprint].map(createWatchLookup([item]))).toEqual([item, null]);
});

test('the same name in another game does not match', () => {
  const findItem = createWatchLookup([{card, isPrintingPinned: false}]);

  expect(findItem({...reprint, gameId: 'magic'})).toBeNull();
});
