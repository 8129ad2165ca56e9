import Big from 'big.js';
import type {CollectionItem} from '../services/collection/types';
import type {Listing, Money, Offer, TradeItem} from '../services/generatedApi';
import {getDefaultMeetingTime} from './meetingSlots';
import {
  buildListedItem,
  buildOwnedItem,
  type DraftItem,
  type OfferDraft,
} from './offerDraft';

export interface RepeatedOfferContext {
  userId: string;
  /** The user's collection by owned card id. */
  ownedCards: ReadonlyMap<string, CollectionItem>;
  partnerListings: Listing[];
  serverTime: number;
}

export interface RepeatedOffer {
  draft: OfferDraft;
  /** The first listing that `draft` requests. Null when it requests none, so it cannot be proposed. */
  listingId: string | null;
  /** The original lines that have no available copy. */
  droppedItems: TradeItem[];
  /** The lines of `draft` with fewer copies, another grading or another asking price. */
  changedItems: DraftItem[];
}

function findCurrentItem(
  {fromUserId, ownedCardId}: TradeItem,
  {userId, ownedCards, partnerListings}: RepeatedOfferContext,
): DraftItem | undefined {
  if (fromUserId === userId) {
    const ownedCard = ownedCards.get(ownedCardId);
    return ownedCard && buildOwnedItem(ownedCard, userId);
  }
  const listing = partnerListings.find(
    candidate => candidate.ownedCardId === ownedCardId,
  );
  return listing && buildListedItem(listing);
}

function serializePrice(price: Money | null) {
  return price && `${new Big(price.amount).toFixed()} ${price.currency}`;
}

function hasItemChanged(original: TradeItem, current: DraftItem): boolean {
  const hasPriceChanged =
    current.listingId !== null &&
    serializePrice(current.askPrice) !== serializePrice(original.askPrice);
  return (
    hasPriceChanged ||
    current.quantity !== original.quantity ||
    current.condition !== original.condition ||
    current.finish !== original.finish ||
    current.language !== original.language
  );
}

/** The terms of `offer` as a new proposal, which can request only cards that the partner lists. */
export function buildRepeatedOffer(
  offer: Offer,
  context: RepeatedOfferContext,
): RepeatedOffer {
  const items: DraftItem[] = [];
  const droppedItems: TradeItem[] = [];
  const changedItems: DraftItem[] = [];

  for (const original of offer.items) {
    const current = findCurrentItem(original, context);
    if (current === undefined || current.availableQuantity === 0) {
      droppedItems.push(original);
      continue;
    }
    const quantity = Math.min(original.quantity, current.availableQuantity);
    const item = {...current, quantity};
    items.push(item);
    if (hasItemChanged(original, item)) {
      changedItems.push(item);
    }
  }

  return {
    draft: {
      items,
      cash: offer.cash,
      isCashSuggested: false,
      safeZone: offer.safeZone,
      meetAt: getDefaultMeetingTime(context.serverTime),
    },
    listingId: items.find(item => item.listingId !== null)?.listingId ?? null,
    droppedItems,
    changedItems,
  };
}
