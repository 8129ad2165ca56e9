import {getOfferChanges} from '../../src/utils/offerChanges';
import {
  COUNTERPARTY_ID,
  USER_ID,
  buildTrade,
  buildTradeItem,
} from '../support/factories';

const item = buildTradeItem({quantity: 1});
const otherItem = buildTradeItem();
const doubledItem = {...item, quantity: 2};
const cash = {amount: '10.00', currency: 'EUR', payerId: USER_ID};
const previousOffer = buildTrade({
  items: [item],
  cash,
  meetAt: '2030-01-01T10:00:00Z',
});

test.each([
  [
    'an added card',
    {items: [item, otherItem]},
    [{type: 'added', item: otherItem}],
  ],
  ['a removed card', {items: []}, [{type: 'removed', item}]],
  [
    'a new quantity',
    {items: [doubledItem]},
    [{type: 'quantity', item: doubledItem, previousQuantity: 1}],
  ],
  ['a new amount', {cash: {...cash, amount: '11.00'}}, [{type: 'cash'}]],
  ['a new currency', {cash: {...cash, currency: 'USD'}}, [{type: 'cash'}]],
  [
    'a new payer',
    {cash: {...cash, payerId: COUNTERPARTY_ID}},
    [{type: 'cash'}],
  ],
  ['removed cash', {cash: null}, [{type: 'cash'}]],
  ['a new zone', {safeZoneId: 'other'}, [{type: 'zone'}]],
  ['a new time', {meetAt: '2030-01-01T11:00:00Z'}, [{type: 'time'}]],
  [
    'nothing for equal values in another format',
    {cash: {...cash, amount: '10'}, meetAt: '2030-01-01T11:00:00+01:00'},
    [],
  ],
])('getOfferChanges reports %s', (_name, overrides, expected) => {
  const actual = getOfferChanges(previousOffer, {
    ...previousOffer,
    ...overrides,
  });

  expect(actual).toEqual(expected);
});
