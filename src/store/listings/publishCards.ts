import Big from 'big.js';
import {v4 as createUuid} from 'uuid';
import {getErrorCode, type RequestErrorCode} from '../../services/apiError';
import type {CollectionItem} from '../../services/collection/types';
import {generatedApi, type ListingMode} from '../../services/generatedApi';
import {isPriceStale} from '../../utils/cardAttributes';
import {getAvailableQuantity} from '../../utils/ownedCardRules';
import {selectPricing} from '../collection/selectors';
import {syncCollection} from '../collection/syncCollection';
import type {AppThunk} from '../types';

/** These concern one card. Any other error would also fail the cards after it. */
const CARD_ERROR_CODES: RequestErrorCode[] = [
  'already_listed',
  'card_reserved',
  'insufficient_quantity',
  'invalid_input',
  'not_found',
];

export interface BatchTerms {
  mode: ListingMode;
  priceSource: 'reference' | 'none';
}

export interface PublishReport {
  publishedCount: number;
  skippedCards: {item: CollectionItem; code: RequestErrorCode}[];
  /** Unprocessed because of `stopCode` or a cancellation. */
  remainingItems: CollectionItem[];
  stopCode: RequestErrorCode | null;
}

interface PublishOptions {
  signal: AbortSignal;
  onProgress: (processedCount: number) => void;
}

/** Resolves with the error code, or null on success. */
const publishCard =
  (
    item: CollectionItem,
    {mode, priceSource}: BatchTerms,
  ): AppThunk<Promise<RequestErrorCode | null>> =>
  async (dispatch, getState, {serverClock}) => {
    if (getAvailableQuantity(item) === 0) {
      return 'card_reserved';
    }
    const {money, reference} = selectPricing(getState()).getReferencePrice(
      item.card,
      item.finish,
    );
    // The user does not review each price, so a stale one must not become an asking price.
    const hasAskPrice =
      priceSource === 'reference' &&
      reference !== null &&
      !isPriceStale(reference, serverClock.getTime()) &&
      money !== null &&
      new Big(money.amount).gt(0);
    const newListing = {
      id: createUuid(),
      ownedCardId: item.id,
      mode,
      quantity: 1,
      askPrice: hasAskPrice ? money : null,
    };
    const {error} = await dispatch(
      generatedApi.endpoints.createListing.initiate(
        {newListing},
        {track: false},
      ),
    );
    return error === undefined ? null : getErrorCode(error);
  };

/** Lists one copy of each item, in order. `signal` stops it after the request in flight. */
export const publishCards =
  (
    items: CollectionItem[],
    terms: BatchTerms,
    {signal, onProgress}: PublishOptions,
  ): AppThunk<Promise<PublishReport>> =>
  async dispatch => {
    // A card may exist only in the edit queue.
    const {error} = await dispatch(syncCollection());
    let stopCode = error === null ? null : getErrorCode(error);
    let processedCount = 0;
    const skippedCards: PublishReport['skippedCards'] = [];

    for (const item of items) {
      if (stopCode !== null || signal.aborted) {
        break;
      }
      const code = await dispatch(publishCard(item, terms));
      if (code !== null && !CARD_ERROR_CODES.includes(code)) {
        stopCode = code;
        break;
      }
      if (code !== null) {
        skippedCards.push({item, code});
      }
      processedCount += 1;
      onProgress(processedCount);
    }

    return {
      publishedCount: processedCount - skippedCards.length,
      skippedCards,
      remainingItems: items.slice(processedCount),
      stopCode,
    };
  };
