import {sortItems} from '../../../src/services/collection/browsing';
import {
  countActiveFilters,
  EMPTY_FILTERS,
  filterItems,
} from '../../../src/services/collection/filters';
import {createPricing} from '../../../src/utils/pricing';
import {buildCatalogCard, buildOwnedCard} from '../../support/factories';

const options = {pricing: createPricing('USD', []), language: 'es'};

function buildItem(overrides = {}, cardOverrides = {}) {
  return {
    ...buildOwnedCard(overrides),
    card: buildCatalogCard(cardOverrides),
    isPending: false,
  };
}

test('collector numbers sort numerically within their set', () => {
  const expected = [
    ...['9', '10', '10a', '100', 'TG2', 'TG11'].map(number =>
      buildItem({}, {setName: 'Alpha', number}),
    ),
    buildItem({}, {setName: 'Beta', number: '1'}),
  ];

  const actual = sortItems([...expected].reverse(), 'number', options);

  expect(actual).toEqual(expected);
});

test('set names sort naturally in the number order', () => {
  const expected = ['Éxodo', 'series 2', 'Series 10'].map(setName =>
    buildItem({}, {setName}),
  );

  const actual = sortItems([...expected].reverse(), 'number', options);

  expect(actual).toEqual(expected);
});

test('an unpriced card stays last in reversed price order', () => {
  const expected = [
    buildItem({estPrice: {amount: '2.00', currency: 'USD'}}),
    buildItem({estPrice: {amount: '10.00', currency: 'USD'}}),
    buildItem({}, {prices: []}),
  ];

  const actual = sortItems([...expected].reverse(), 'price', {
    ...options,
    isReversed: true,
  });

  expect(actual).toEqual(expected);
});

test('the largest quantity sorts first', () => {
  const expected = [buildItem({quantity: 10}), buildItem({quantity: 2})];

  const actual = sortItems([...expected].reverse(), 'quantity', options);

  expect(actual).toEqual(expected);
});

test.each([
  {gameIds: ['lorcana']},
  {setKey: 'lorcana:a1'},
  {conditions: ['LP', 'MP']},
  {finishes: ['foil']},
  {languages: ['ja']},
  {isDuplicatesOnly: true},
])('the filter %j keeps only the matching card', filters => {
  const expected = buildItem(
    {condition: 'LP', finish: 'foil', language: 'ja'},
    {id: 'elsa', gameId: 'lorcana', setCode: 'a1'},
  );
  const items = [buildItem({}, {id: 'pikachu', setCode: 'a1'}), expected];
  const ownedCounts = new Map([
    ['elsa', 2],
    ['pikachu', 1],
  ]);

  const actual = filterItems(
    items,
    {...EMPTY_FILTERS, ...filters},
    ownedCounts,
  );

  expect(actual).toEqual([expected]);
});

test('each chosen value counts as one active filter', () => {
  const filters = {
    ...EMPTY_FILTERS,
    conditions: ['NM', 'LP'],
    isDuplicatesOnly: true,
  };

  expect(countActiveFilters(filters)).toBe(3);
});
