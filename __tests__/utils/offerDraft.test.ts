import {
  buildCounterofferDraft,
  buildProposalDraft,
  buildTradeTerms,
  hasSameTerms,
  setItemQuantity,
} from '../../src/utils/offerDraft';
import {
  buildListing,
  buildSafeZone,
  buildTrade,
  buildTradeItem,
  COUNTERPARTY_ID,
  USER_ID,
} from '../support/factories';

const askPrice = {amount: '30.00', currency: 'MXN'};
const listedItem = buildTradeItem({listingId: 'listing'});
const unlistedItem = buildTradeItem();
const ownItem = buildTradeItem({fromUserId: USER_ID, listingId: 'own'});
const trade = buildTrade({items: [listedItem, unlistedItem, ownItem]});
const draft = buildCounterofferDraft(trade);

test.each([
  ['sell', askPrice, {...askPrice, payerId: USER_ID}],
  ['either', askPrice, {...askPrice, payerId: USER_ID}],
  ['trade', askPrice, null],
  ['sell', null, null],
  ['sell', {...askPrice, amount: '0.00'}, null],
])(
  'a %s listing asking %j prefills the cash as %j',
  (mode, price, expected) => {
    const actual = buildProposalDraft(
      buildListing({mode, askPrice: price}),
      USER_ID,
      0,
    );

    expect(actual.cash).toEqual(expected);
  },
);

test("terms name the partner's listings, and every other card by its id", () => {
  const actual = buildTradeTerms(draft, USER_ID);

  expect(actual).toMatchObject({
    requestedItems: [
      {listingId: 'listing', quantity: 1},
      {ownedCardId: unlistedItem.ownedCardId, quantity: 1},
    ],
    offeredItems: [{ownedCardId: ownItem.ownedCardId, quantity: 1}],
  });
});

test('a new quantity keeps the position of its line', () => {
  const actual = setItemQuantity(draft.items, draft.items[0], 4);

  expect(actual.map(item => item.quantity)).toEqual([4, 1, 1]);
});

test('line order and amount notation do not change the terms', () => {
  const reordered = {
    ...draft,
    items: [...draft.items].reverse(),
    cash: {...draft.cash, amount: '20'},
  };

  expect(hasSameTerms(trade, reordered)).toBe(true);
});

test.each([
  ['quantity', {items: setItemQuantity(draft.items, draft.items[0], 2)}],
  ['payer', {cash: {...draft.cash, payerId: COUNTERPARTY_ID}}],
  ['currency', {cash: {...draft.cash, currency: 'USD'}}],
  ['zone', {safeZone: buildSafeZone()}],
  ['time', {meetAt: draft.meetAt + 60_000}],
])('another %s changes the terms', (_name, changes) => {
  expect(hasSameTerms(trade, {...draft, ...changes})).toBe(false);
});
