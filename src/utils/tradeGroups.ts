import type {Trade} from '../services/generatedApi';
import {isAwaitingMeetup, isNegotiating, isUsersTurn} from './tradeRules';

const GROUP_ORDER = [
  'yourTurn',
  'upcoming',
  'awaitingAnswer',
  'toRate',
] as const;

export type TradeGroupName = (typeof GROUP_ORDER)[number];

export interface TradeGroup {
  name: TradeGroupName;
  trades: Trade[];
}

function getGroupName(trade: Trade, userId: string): TradeGroupName | null {
  if (isNegotiating(trade.state)) {
    return isUsersTurn(trade, userId) ? 'yourTurn' : 'awaitingAnswer';
  }
  if (isAwaitingMeetup(trade.state)) {
    return 'upcoming';
  }
  return trade.canRate ? 'toRate' : null;
}

function compareMeetingTimes(first: Trade, second: Trade): number {
  return Date.parse(first.meetAt) - Date.parse(second.meetAt);
}

/** Omits empty groups and trades that need nothing more. Meetups sort soonest first. */
export function groupTrades(trades: Trade[], userId: string): TradeGroup[] {
  return GROUP_ORDER.map(name => {
    const members = trades.filter(
      trade => getGroupName(trade, userId) === name,
    );
    return {
      name,
      trades: name === 'upcoming' ? members.sort(compareMeetingTimes) : members,
    };
  }).filter(group => group.trades.length > 0);
}
