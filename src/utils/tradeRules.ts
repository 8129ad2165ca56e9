import type {Cash, Trade, TradeState} from '../services/generatedApi';

export interface OfferSide<Item> {
  items: Item[];
  cash: Cash | null;
}

export interface OfferSides<Item> {
  given: OfferSide<Item>;
  received: OfferSide<Item>;
}

export type ClosedTradeState = Extract<
  TradeState,
  'completed' | 'cancelled' | 'declined' | 'expired'
>;

export type TradeAction = 'accept' | 'counter' | 'decline' | 'cancel';

export const TRADE_STEPS = ['offer', 'accepted', 'checkIn', 'rating'] as const;

export type TradeStep = (typeof TRADE_STEPS)[number];

const STEP_BY_STATE: Partial<Record<TradeState, TradeStep>> = {
  proposed: 'offer',
  countered: 'offer',
  accepted: 'accepted',
  checking_in: 'checkIn',
  completed: 'rating',
};

/** Splits an offer into what `userId` gives and what they receive. */
export function getOfferSides<Item extends {fromUserId: string}>(
  {items, cash}: {items: Item[]; cash: Cash | null},
  userId: string,
): OfferSides<Item> {
  const isPayer = cash?.payerId === userId;
  return {
    given: {
      items: items.filter(item => item.fromUserId === userId),
      cash: isPayer ? cash : null,
    },
    received: {
      items: items.filter(item => item.fromUserId !== userId),
      cash: isPayer ? null : cash,
    },
  };
}

export function countCopies(items: {quantity: number}[]): number {
  return items.reduce((total, item) => total + item.quantity, 0);
}

export function isNegotiating(state: TradeState): boolean {
  return state === 'proposed' || state === 'countered';
}

export function isAwaitingMeetup(state: TradeState): boolean {
  return state === 'accepted' || state === 'checking_in';
}

export function isTradeClosed(state: TradeState): state is ClosedTradeState {
  return !isNegotiating(state) && !isAwaitingMeetup(state);
}

export function isUsersTurn(trade: Trade, userId: string): boolean {
  return isNegotiating(trade.state) && trade.offerAuthorId !== userId;
}

export function hasMeetingTimePassed(
  trade: Trade,
  serverTime: number,
): boolean {
  return Date.parse(trade.meetAt) <= serverTime;
}

export function getTradeActions(
  trade: Trade,
  userId: string,
  serverTime: number,
): TradeAction[] {
  if (!isNegotiating(trade.state)) {
    return isAwaitingMeetup(trade.state) ? ['cancel'] : [];
  }
  // Only the listing's owner can decline; the proposer withdraws by cancelling.
  const closingAction = trade.ownerId === userId ? 'decline' : 'cancel';
  const canAccept =
    isUsersTurn(trade, userId) && !hasMeetingTimePassed(trade, serverTime);
  return canAccept
    ? ['accept', 'counter', closingAction]
    : ['counter', closingAction];
}

/** Returns null for a trade that closed without completing. */
export function getCurrentStep(state: TradeState): TradeStep | null {
  return STEP_BY_STATE[state] ?? null;
}
