import Big from 'big.js';
import {
  findClosestCards,
  getBalancingCash,
} from '../../src/utils/offerSuggestions';
import {
  buildCatalogCard,
  buildOwnedCard,
  buildReferencePrice,
} from '../support/factories';

const parties = {userId: 'user', partnerId: 'partner'};

function buildValue(givenTotal, receivedTotal, unpricedCount = 0) {
  return {
    given: {total: new Big(givenTotal), unpricedCount: 0},
    received: {total: new Big(receivedTotal), unpricedCount},
    difference: new Big(receivedTotal).minus(givenTotal),
  };
}

function buildItem(priceUsd, overrides = {}) {
  const prices = priceUsd === null ? [] : [buildReferencePrice({priceUsd})];
  return {...buildOwnedCard(overrides), card: buildCatalogCard({prices})};
}

test.each([
  ['10.10', '30.30', 'user'],
  ['30.30', '10.10', 'partner'],
])(
  'giving %s for %s makes the %s pay the difference',
  (given, received, payerId) => {
    const actual = getBalancingCash(
      buildValue(given, received),
      'EUR',
      parties,
    );

    expect(actual).toEqual({amount: '20.20', currency: 'EUR', payerId});
  },
);

test('even cards need no cash', () => {
  expect(getBalancingCash(buildValue(5, 5), 'EUR', parties)).toBeNull();
});

test('a side without any price cannot be balanced', () => {
  expect(getBalancingCash(buildValue(5, 0, 1), 'EUR', parties)).toBeUndefined();
});

test('the three cards closest in price are suggested', () => {
  const items = [null, '1.00', '55.00', '900.00', '48.00'].map(price =>
    buildItem(price),
  );

  const actual = findClosestCards(items, '50.00');

  expect(actual).toEqual([items[4], items[2], items[1]]);
});

test('a fully reserved card is not suggested', () => {
  expect(
    findClosestCards([buildItem('5.00', {reservedQty: 1})], '5.00'),
  ).toEqual([]);
});
