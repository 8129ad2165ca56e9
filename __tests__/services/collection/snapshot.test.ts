import {
  applyDelta,
  EMPTY_SNAPSHOT,
} from '../../../src/services/collection/snapshot';
import {
  buildCatalogCard,
  buildCollectionDelta,
  buildOwnedCard,
} from '../../support/factories';

const catalogCards = [buildCatalogCard()];
const rows = [buildOwnedCard(), buildOwnedCard()];
const snapshot = applyDelta(EMPTY_SNAPSHOT, [
  buildCollectionDelta({version: '1', cards: rows, catalogCards}),
]);
const applyPage = page =>
  applyDelta(snapshot, [buildCollectionDelta({version: '2', ...page})]);

test('a catalog card stays while another row has it', () => {
  const actual = applyPage({deletedIds: [rows[0].id]});

  expect(Object.values(actual.catalogCards)).toEqual(catalogCards);
});

test('a catalog card is removed with its last row', () => {
  const actual = applyPage({deletedIds: rows.map(({id}) => id)});

  expect(actual.catalogCards).toEqual({});
});

test('a table whose rows arrive unchanged keeps its identity', () => {
  const actual = applyPage({
    cards: [{...rows[0], quantity: 9}],
    catalogCards: [buildCatalogCard({prices: catalogCards[0].prices})],
  });

  expect(actual.catalogCards).toBe(snapshot.catalogCards);
});
