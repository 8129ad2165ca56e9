import {
  searchItems,
  sortItems,
} from '../../../src/services/collection/browsing';
import {
  countStaleCopies,
  mergeSummaries,
  summarizeItems,
} from '../../../src/services/collection/summary';
import {createPricing} from '../../../src/utils/pricing';
import {
  buildCatalogCard,
  buildCollectionPrices,
  buildOwnedCard,
  buildReferencePrice,
} from '../../support/factories';

const pricing = createPricing('EUR', buildCollectionPrices().exchangeRates);

function buildItem(overrides = {}, cardOverrides = {}) {
  return {
    ...buildOwnedCard(overrides),
    card: buildCatalogCard(cardOverrides),
    isPending: false,
  };
}

test('merged summaries equal the summary of all their items', () => {
  const buildPricedItem = (priceUsd, fetchedAt) =>
    buildItem(
      {quantity: 2},
      {prices: [buildReferencePrice({priceUsd, fetchedAt})]},
    );
  const groups = [
    [
      buildPricedItem('0.33', '2030-01-03T00:00:00Z'),
      buildPricedItem('9.99', '2030-01-01T00:00:00Z'),
    ],
    [
      buildItem({}, {prices: []}),
      buildPricedItem('5.10', '2030-01-01T00:00:00Z'),
      buildPricedItem('20.00', '2030-01-02T00:00:00Z'),
    ],
  ];

  const actual = mergeSummaries(
    groups.map(items => summarizeItems(items, pricing)),
    pricing,
  );

  expect(actual).toEqual(summarizeItems(groups.flat(), pricing));
});

test('countStaleCopies counts the copies whose reference price is over 7 days old', () => {
  const buildPricedItem = (quantity, fetchedAt) =>
    buildItem({quantity}, {prices: [buildReferencePrice({fetchedAt})]});
  const items = [
    buildPricedItem(3, '2030-01-02T23:59:59Z'),
    buildPricedItem(2, '2030-01-03T00:00:00Z'),
  ];

  const actual = countStaleCopies(
    summarizeItems(items, pricing),
    Date.parse('2030-01-10T00:00:00Z'),
  );

  expect(actual).toBe(3);
});

describe('summarizeItems', () => {
  test("multiplies the price of the card's finish by its quantity", () => {
    const prices = [
      buildReferencePrice(),
      buildReferencePrice({finish: 'foil', priceUsd: '0.11'}),
    ];

    const actual = summarizeItems(
      [buildItem({finish: 'foil', quantity: 3}, {prices})],
      pricing,
    );

    expect(actual.value).toEqual({amount: '0.30', currency: 'EUR'});
  });

  test('prefers the estimate, converted from its own currency', () => {
    const item = buildItem({estPrice: {amount: '100.00', currency: 'USD'}});

    expect(summarizeItems([item], pricing).value.amount).toBe('90.00');
  });

  test('counts the copies whose finish has no price', () => {
    const items = [buildItem({finish: 'foil', quantity: 2}), buildItem()];

    expect(summarizeItems(items, pricing)).toMatchObject({
      cardCount: 3,
      unpricedCount: 2,
    });
  });

  test('never adds an estimate whose currency has no rate', () => {
    const item = buildItem({estPrice: {amount: '5000', currency: 'COP'}});

    expect(summarizeItems([item], pricing)).toMatchObject({
      value: {amount: '0.00'},
      unpricedCount: 1,
    });
  });

  test("is in dollars while the user's currency has no rate", () => {
    const actual = summarizeItems([buildItem()], createPricing('EUR', []));

    expect(actual.value).toEqual({amount: '10.00', currency: 'USD'});
  });
});

describe('browsing', () => {
  const bolt = buildItem(
    {createdAt: '2026-01-01T00:00:00Z'},
    {name: 'Lightning Bolt', nameEs: 'Relámpago', number: '149'},
  );
  const unpriced = buildItem(
    {createdAt: '2026-02-01T00:00:00Z'},
    {name: 'Mox', prices: []},
  );

  test.each(['relampago', 'BOLT light', 'bolt 149'])(
    '"%s" finds the card',
    query => {
      expect(searchItems([bolt, unpriced], query)).toEqual([bolt]);
    },
  );

  test.each([
    {order: 'recent', language: 'es', expected: [unpriced, bolt]},
    {order: 'price', language: 'es', expected: [bolt, unpriced]},
    {order: 'name', language: 'es', expected: [unpriced, bolt]},
    {order: 'name', language: 'en', expected: [bolt, unpriced]},
  ])('sorts by $order in $language', ({order, language, expected}) => {
    const actual = sortItems([...expected].reverse(), order, {
      pricing,
      language,
    });

    expect(actual).toEqual(expected);
  });
});
