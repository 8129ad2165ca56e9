import Big from 'big.js';
import {getOfferValue} from '../../src/utils/offerValue';
import {COUNTERPARTY_ID, USER_ID, buildTradeItem} from '../support/factories';

const ONE_MONTH_MS = 30 * 24 * 60 * 60 * 1000;
const EUROS_PER_UNIT = {EUR: '1', USD: '0.9'};

function convertToEuros({amount, currency}) {
  return currency in EUROS_PER_UNIT
    ? new Big(amount).times(EUROS_PER_UNIT[currency])
    : null;
}

function getValue(items, cash = null, serverTime = Date.now()) {
  return getOfferValue({items, cash}, USER_ID, convertToEuros, serverTime);
}

test('values a listed card at its asking price', () => {
  const item = buildTradeItem({
    quantity: 3,
    askPrice: {amount: '0.10', currency: 'EUR'},
  });

  const actual = getValue([item]);

  expect(actual.received.total.toString()).toBe('0.3');
});

test('values any other card at the converted reference price', () => {
  const actual = getValue([buildTradeItem({fromUserId: USER_ID, quantity: 2})]);

  expect(actual.given.total.toString()).toBe('18');
});

test('counts copies without a price for their finish separately', () => {
  const actual = getValue([
    buildTradeItem(),
    buildTradeItem({finish: 'foil', quantity: 2}),
  ]);

  expect(actual.received.total.toString()).toBe('9');
  expect(actual.received.unpricedCount).toBe(2);
});

test('counts only copies valued at a stale reference price as stale', () => {
  const items = [
    buildTradeItem({quantity: 2}),
    buildTradeItem({askPrice: {amount: '5.00', currency: 'EUR'}}),
  ];

  const actual = getValue(items, null, Date.now() + ONE_MONTH_MS);

  expect(actual.received.staleCount).toBe(2);
});

test.each([
  [USER_ID, '4'],
  [COUNTERPARTY_ID, '14'],
])("adds cash to the payer's side (%#)", (payerId, expected) => {
  const actual = getValue([buildTradeItem()], {
    amount: '5.00',
    currency: 'EUR',
    payerId,
  });

  expect(actual.difference.toString()).toBe(expected);
});

test('reports cash without an exchange rate', () => {
  const actual = getValue([], {
    amount: '5000',
    currency: 'COP',
    payerId: USER_ID,
  });

  expect(actual.given.hasUnconvertedCash).toBe(true);
});
