import {getOfferSides, getTradeActions} from '../../src/utils/tradeRules';
import {
  COUNTERPARTY_ID,
  USER_ID,
  buildTrade,
  buildTradeItem,
  getTimeFromNow,
} from '../support/factories';

describe('getOfferSides', () => {
  test('assigns each item to the party that gives it', () => {
    const ownItem = buildTradeItem({fromUserId: USER_ID});
    const partnerItem = buildTradeItem({fromUserId: COUNTERPARTY_ID});

    const actual = getOfferSides(
      {items: [ownItem, partnerItem], cash: null},
      USER_ID,
    );

    expect(actual).toEqual({
      given: {items: [ownItem], cash: null},
      received: {items: [partnerItem], cash: null},
    });
  });

  test('assigns cash to the received side when the partner pays', () => {
    const trade = buildTrade();

    const actual = getOfferSides(trade, COUNTERPARTY_ID);

    expect([actual.given.cash, actual.received.cash]).toEqual([
      null,
      trade.cash,
    ]);
  });
});

describe('getTradeActions', () => {
  test.each([
    ['the author cannot accept', {}, USER_ID, ['counter', 'cancel']],
    [
      'the owner can accept or decline',
      {},
      COUNTERPARTY_ID,
      ['accept', 'counter', 'decline'],
    ],
    [
      'the proposer cancels a counteroffer instead of declining it',
      {state: 'countered', offerAuthorId: COUNTERPARTY_ID},
      USER_ID,
      ['accept', 'counter', 'cancel'],
    ],
    [
      'an offer with a past meeting time cannot be accepted',
      {meetAt: getTimeFromNow(-1)},
      COUNTERPARTY_ID,
      ['counter', 'decline'],
    ],
    [
      'an accepted trade can only be cancelled',
      {state: 'accepted'},
      COUNTERPARTY_ID,
      ['cancel'],
    ],
    [
      'a trade can be cancelled after the first check-in',
      {state: 'checking_in'},
      USER_ID,
      ['cancel'],
    ],
  ])('%s', (_, overrides, userId, expected) => {
    const actual = getTradeActions(buildTrade(overrides), userId, Date.now());

    expect(actual).toEqual(expected);
  });

  test.each(['completed', 'cancelled', 'declined', 'expired'])(
    'a %s trade has no actions',
    state => {
      const actual = getTradeActions(buildTrade({state}), USER_ID, Date.now());

      expect(actual).toEqual([]);
    },
  );
});
