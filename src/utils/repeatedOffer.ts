import Big from 'big.js';
import type {CollectionItem} from '../services/collection/types';
import type {Listing, Money, Offer, TradeItem} from '../services/generatedApi';
import {getDefaultMeetingTime} from './meetingSlots';
import {
  buildListedItem,
  buildOfferedItem,
  buildOwnedItem,
  type DraftItem,
  type OfferDraft,
} from './offerDraft';

export interface RepeatedOfferContext {
  userId: string;
  /** The user's collection by owned card id. */
  ownedCards: ReadonlyMap<string, CollectionItem>;
  /** The active listings of either party that hold a card of the offer. */
  listings: Listing[];
  serverTime: number;
}

export interface RepeatedOffer {
  draft: OfferDraft;
  /** The original lines that have no available copy. */
  droppedItems: TradeItem[];
  /** The lines of `draft` with fewer copies, another grading or another asking price. */
  changedItems: DraftItem[];
}

function findCurrentItem(
  original: TradeItem,
  {userId, ownedCards, listings}: RepeatedOfferContext,
): DraftItem | undefined {
  const listing = listings.find(
    candidate => candidate.ownedCardId === original.ownedCardId,
  );
  if (original.fromUserId !== userId) {
    if (listing !== undefined) {
      return buildListedItem(listing);
    }
    // The partner's collection is private, so only the server can check an unlisted card.
    return original.listingId === null ? buildOfferedItem(original) : undefined;
  }
  if (
    listing?.id === original.listingId &&
    listing.availableQty >= original.quantity
  ) {
    return buildListedItem(listing);
  }
  const ownedCard = ownedCards.get(original.ownedCardId);
  return ownedCard && buildOwnedItem(ownedCard, userId);
}

function serializePrice(price: Money | null) {
  return price && `${new Big(price.amount).toFixed()} ${price.currency}`;
}

function hasItemChanged(original: TradeItem, current: DraftItem): boolean {
  const hasPriceChanged =
    serializePrice(current.askPrice) !== serializePrice(original.askPrice);
  return (
    hasPriceChanged ||
    current.quantity !== original.quantity ||
    current.condition !== original.condition ||
    current.finish !== original.finish ||
    current.language !== original.language
  );
}

/** The terms of `offer` as a new proposal, adjusted to the cards that are available now. */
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
    droppedItems,
    changedItems,
  };
}
