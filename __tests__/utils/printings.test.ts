import {filterByCard} from '../../src/utils/printings';
import {buildCatalogCard} from '../support/factories';

test.each([
  ['Gengar', 'Gengar (5)', 1],
  ['Charizard ex', 'Charizard ex (Prerelease) [Staff]', 1],
  ['Charizard', 'Charizard ex', 0],
  ['Elsa - Snow Queen', 'Elsa - Spirit of Winter', 0],
])('filterByCard for %s in [%s] returns %d rows', (name, rowName, expected) => {
  const rows = [{card: buildCatalogCard({name: rowName})}];

  const actual = filterByCard(rows, buildCatalogCard({name}));

  expect(actual).toHaveLength(expected);
});

test('filterByCard omits a card of another game with the same name', () => {
  const rows = [{card: buildCatalogCard({gameId: 'magic'})}];

  expect(filterByCard(rows, buildCatalogCard())).toEqual([]);
});
