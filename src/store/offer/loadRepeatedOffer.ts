import {
  generatedApi,
  type Listing,
  type Trade,
  type TradeItem,
} from '../../services/generatedApi';
import {
  buildRepeatedOffer,
  type RepeatedOffer,
} from '../../utils/repeatedOffer';
import {getOfferSides} from '../../utils/tradeRules';
import {selectItemsById} from '../collection/selectors';
import {syncCollection} from '../collection/syncCollection';
import type {AppThunk} from '../types';

/** Has `data` on success, and `error` otherwise. */
export interface LoadResult<Data> {
  data?: Data;
  error?: unknown;
}

/** Pages through the listings of `ownerId` until each of `items` is found or the list ends. */
const findListings =
  (
    ownerId: string,
    items: TradeItem[],
  ): AppThunk<Promise<LoadResult<Listing[]>>> =>
  async dispatch => {
    if (items.length === 0) {
      return {data: []};
    }
    const ownedCardIds = new Set(items.map(item => item.ownedCardId));
    const listings = new Map<string, Listing>();
    let cursor: string | undefined;
    do {
      const {data: page, error} = await dispatch(
        generatedApi.endpoints.listUserListings.initiate(
          {id: ownerId, cursor},
          {subscribe: false, forceRefetch: true},
        ),
      );
      if (error !== undefined || page === undefined) {
        return {error};
      }
      page.items
        .filter(listing => ownedCardIds.has(listing.ownedCardId))
        .forEach(listing => listings.set(listing.ownedCardId, listing));
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined && listings.size < ownedCardIds.size);
    return {data: [...listings.values()]};
  };

export const loadRepeatedOffer =
  (
    trade: Trade,
    userId: string,
  ): AppThunk<Promise<LoadResult<RepeatedOffer>>> =>
  async (dispatch, getState, {serverClock}) => {
    const {given, received} = getOfferSides(trade, userId);
    const ownListedItems = given.items.filter(item => item.listingId !== null);
    const [partnerListings, ownListings, sync] = await Promise.all([
      dispatch(findListings(trade.counterparty.id, received.items)),
      dispatch(findListings(userId, ownListedItems)),
      // The cached collection can still hold the reservations of `trade`.
      dispatch(syncCollection()),
    ]);
    if (!partnerListings.data || !ownListings.data || sync.error !== null) {
      return {error: partnerListings.error ?? ownListings.error ?? sync.error};
    }
    return {
      data: buildRepeatedOffer(trade, {
        userId,
        ownedCards: selectItemsById(getState()),
        listings: [...partnerListings.data, ...ownListings.data],
        serverTime: serverClock.getTime(),
      }),
    };
  };
