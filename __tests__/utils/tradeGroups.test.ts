import {groupTrades} from '../../src/utils/tradeGroups';
import {
  COUNTERPARTY_ID,
  USER_ID,
  buildTrade,
  getTimeFromNow,
} from '../support/factories';

test('groups pending trades in order of urgency', () => {
  const closed = buildTrade({state: 'declined'});
  const unrated = buildTrade({state: 'completed', canRate: true});
  const sent = buildTrade();
  const accepted = buildTrade({state: 'accepted'});
  const incoming = buildTrade({
    state: 'countered',
    offerAuthorId: COUNTERPARTY_ID,
  });

  const actual = groupTrades(
    [closed, unrated, sent, accepted, incoming],
    USER_ID,
  );

  expect(actual).toEqual([
    {name: 'yourTurn', trades: [incoming]},
    {name: 'upcoming', trades: [accepted]},
    {name: 'awaitingAnswer', trades: [sent]},
    {name: 'toRate', trades: [unrated]},
  ]);
});

test('sorts meetups soonest first', () => {
  const later = buildTrade({state: 'accepted', meetAt: getTimeFromNow(600)});
  const sooner = buildTrade({state: 'checking_in', meetAt: getTimeFromNow(5)});

  const actual = groupTrades([later, sooner], USER_ID);

  expect(actual).toEqual([{name: 'upcoming', trades: [sooner, later]}]);
});
