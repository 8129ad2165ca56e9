import Big from 'big.js';
import type {CollectionItem} from '../services/collection/types';
import type {
  Cash,
  Listing,
  ListingMode,
  Money,
  Offer,
  SafeZone,
  TradeItem,
  TradeTerms,
} from '../services/generatedApi';
import {getDefaultMeetingTime} from './meetingSlots';
import {getAvailableQuantity} from './ownedCardRules';
import {getOfferSides} from './tradeRules';

export interface DraftItem extends TradeItem {
  /** The copies known to be available when the item entered the draft. */
  availableQuantity: number;
  /** Null when the item has no listing, or its listing has not been loaded. */
  listingMode: ListingMode | null;
}

export interface OfferDraft {
  items: DraftItem[];
  cash: Cash | null;
  /** `cash` was prefilled, and follows the cards until the user sets it. */
  isCashSuggested: boolean;
  /** Null selects the fairest zone. */
  safeZone: SafeZone | null;
  /** Milliseconds since the epoch. */
  meetAt: number;
}

type ComparableOffer = Pick<Offer, 'items' | 'cash'> & {
  safeZone: SafeZone | null;
  meetAt: string | number;
};

export function buildListedItem(listing: Listing): DraftItem {
  return {
    ownedCardId: listing.ownedCardId,
    listingId: listing.id,
    fromUserId: listing.userId,
    quantity: 1,
    card: listing.card,
    condition: listing.condition,
    finish: listing.finish,
    language: listing.language,
    askPrice: listing.askPrice,
    availableQuantity: listing.availableQty,
    listingMode: listing.mode,
  };
}

export function buildOwnedItem(
  item: CollectionItem,
  userId: string,
): DraftItem {
  return {
    ownedCardId: item.id,
    listingId: null,
    fromUserId: userId,
    quantity: 1,
    card: item.card,
    condition: item.condition,
    finish: item.finish,
    language: item.language,
    askPrice: null,
    availableQuantity: getAvailableQuantity(item),
    listingMode: null,
  };
}

/** An item of a stored offer, of which only the offered copies are known to exist. */
export function buildOfferedItem(item: TradeItem): DraftItem {
  return {...item, availableQuantity: item.quantity, listingMode: null};
}

export function hasSalePrice(
  listing: Listing,
): listing is Listing & {askPrice: Money} {
  const {askPrice, mode} = listing;
  return (
    mode !== 'trade' && askPrice !== null && new Big(askPrice.amount).gt(0)
  );
}

/** Requests one copy, for its asking price unless the listing is for trade only. */
export function buildProposalDraft(
  listing: Listing,
  userId: string,
  serverTime: number,
): OfferDraft {
  const isForSale = hasSalePrice(listing);
  return {
    items: [buildListedItem(listing)],
    cash: isForSale ? {...listing.askPrice, payerId: userId} : null,
    isCashSuggested: isForSale,
    safeZone: null,
    meetAt: getDefaultMeetingTime(serverTime),
  };
}

export function buildCounterofferDraft(offer: Offer): OfferDraft {
  return {
    items: offer.items.map(buildOfferedItem),
    cash: offer.cash,
    isCashSuggested: false,
    safeZone: offer.safeZone,
    meetAt: Date.parse(offer.meetAt),
  };
}

/** Adds or replaces the line of `item`. A `quantity` of 0 removes it. */
export function setItemQuantity(
  items: DraftItem[],
  item: DraftItem,
  quantity: number,
): DraftItem[] {
  const isSameCard = (other: DraftItem) =>
    other.ownedCardId === item.ownedCardId;
  if (quantity === 0) {
    return items.filter(other => !isSameCard(other));
  }
  const nextItem = {...item, quantity};
  return items.some(isSameCard)
    ? items.map(other => (isSameCard(other) ? nextItem : other))
    : [...items, nextItem];
}

/** The selected copies by owned card id. */
export function getQuantities(items: TradeItem[]): Record<string, number> {
  return Object.fromEntries(
    items.map(item => [item.ownedCardId, item.quantity]),
  );
}

function serializeTerms({items, cash, safeZone, meetAt}: ComparableOffer) {
  return JSON.stringify([
    items.map(item => `${item.ownedCardId} ${item.quantity}`).sort(),
    cash && [new Big(cash.amount).toFixed(), cash.currency, cash.payerId],
    safeZone?.id,
    new Date(meetAt).getTime(),
  ]);
}

/** Ignores the order of the lines and the notation of the amount and the time. */
export function hasSameTerms(first: ComparableOffer, second: ComparableOffer) {
  return serializeTerms(first) === serializeTerms(second);
}

export function buildTradeTerms(
  draft: OfferDraft & {safeZone: SafeZone},
  userId: string,
): TradeTerms {
  const {given, received} = getOfferSides(draft, userId);
  return {
    requestedItems: received.items.map(({listingId, ownedCardId, quantity}) =>
      listingId === null ? {ownedCardId, quantity} : {listingId, quantity},
    ),
    offeredItems: given.items.map(({ownedCardId, quantity}) => ({
      ownedCardId,
      quantity,
    })),
    cash: draft.cash,
    safeZoneId: draft.safeZone.id,
    meetAt: new Date(draft.meetAt).toISOString(),
  };
}
