import type {Cash, Currency, Listing, Match} from '../services/generatedApi';
import {getDefaultMeetingTime} from './meetingSlots';
import {
  buildListedItem,
  type DraftItem,
  hasSalePrice,
  type OfferDraft,
} from './offerDraft';
import {getBalancingCash} from './offerSuggestions';
import type {OfferValue} from './offerValue';

interface MatchDraftContext {
  userId: string;
  serverTime: number;
  currency: Currency;
  getOfferValue: (offer: {items: DraftItem[]; cash: Cash | null}) => OfferValue;
}

/** A proposal offers owned cards, so the terms of the user's own listing do not apply. */
function buildOfferedItem(listing: Listing): DraftItem {
  return {
    ...buildListedItem(listing),
    listingId: null,
    askPrice: null,
    listingMode: null,
  };
}

/** One copy of each listing. */
export function buildMatchItems({theirListings, myListings}: Match) {
  return {
    received: theirListings.map(buildListedItem),
    given: myListings.map(buildOfferedItem),
  };
}

/** When a requested card has a sale price, the user's cash covers what their cards leave unpaid. */
export function buildMatchDraft(
  match: Match,
  {userId, serverTime, currency, getOfferValue}: MatchDraftContext,
): OfferDraft {
  const {received, given} = buildMatchItems(match);
  const items = [...received, ...given];
  const isCashSuggested = match.theirListings.some(hasSalePrice);
  const cash = getBalancingCash(getOfferValue({items, cash: null}), currency, {
    userId,
    partnerId: match.user.id,
  });
  return {
    items,
    cash: isCashSuggested && cash?.payerId === userId ? cash : null,
    isCashSuggested,
    safeZone: null,
    meetAt: getDefaultMeetingTime(serverTime),
  };
}
