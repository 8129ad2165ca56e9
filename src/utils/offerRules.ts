import type {CollectionItem} from '../services/collection/types';
import type {ListingMode} from '../services/generatedApi';
import type {DraftItem, OfferDraft} from './offerDraft';
import {getAvailableQuantity} from './ownedCardRules';
import {getOfferSides, type OfferSide} from './tradeRules';

export const MAX_LINES_PER_SIDE = 100;
const MAX_MEETING_DELAY_MS = 365 * 24 * 60 * 60 * 1000;

export type OfferProblem =
  | 'nothingReceived'
  | 'nothingGiven'
  | 'cashRequired'
  | 'cardsRequired'
  | 'tooManyLines'
  | 'insufficientQuantity'
  | 'zoneMissing'
  | 'meetingTimePassed'
  | 'meetingTooDistant';

export interface OfferContext {
  userId: string;
  /** The user's collection by owned card id. Null until it has loaded. */
  ownedCards: ReadonlyMap<string, CollectionItem> | null;
  serverTime: number;
}

/** The user's own cards follow their collection, which can change while they edit. */
export function getMaxQuantity(
  item: DraftItem,
  {userId, ownedCards}: OfferContext,
): number {
  if (item.fromUserId !== userId || ownedCards === null) {
    return item.availableQuantity;
  }
  const ownedCard = ownedCards.get(item.ownedCardId);
  return ownedCard ? getAvailableQuantity(ownedCard) : 0;
}

function isSideEmpty({items, cash}: OfferSide<DraftItem>): boolean {
  return items.length === 0 && cash === null;
}

/** Returns the first rule that `draft` breaks, or null when it can be sent. */
export function findOfferProblem(
  draft: OfferDraft,
  context: OfferContext,
): OfferProblem | null {
  const {given, received} = getOfferSides(draft, context.userId);
  const meetingDelayMs = draft.meetAt - context.serverTime;
  const isModeRequested = (mode: ListingMode) =>
    received.items.some(item => item.listingMode === mode);

  if (isSideEmpty(received)) {
    return 'nothingReceived';
  }
  if (isModeRequested('sell') && given.cash === null) {
    return 'cashRequired';
  }
  if (isModeRequested('trade') && given.items.length === 0) {
    return 'cardsRequired';
  }
  if (isSideEmpty(given)) {
    return 'nothingGiven';
  }
  if (
    Math.max(given.items.length, received.items.length) > MAX_LINES_PER_SIDE
  ) {
    return 'tooManyLines';
  }
  if (draft.items.some(item => item.quantity > getMaxQuantity(item, context))) {
    return 'insufficientQuantity';
  }
  if (draft.safeZone === null) {
    return 'zoneMissing';
  }
  if (meetingDelayMs <= 0) {
    return 'meetingTimePassed';
  }
  return meetingDelayMs > MAX_MEETING_DELAY_MS ? 'meetingTooDistant' : null;
}
