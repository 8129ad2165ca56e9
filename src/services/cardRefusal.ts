import {isRequestError} from './apiError';
import type {CatalogCard, ErrorCode, TradeItem} from './generatedApi';

const CARD_REFUSAL_CODES = [
  'insufficient_quantity',
  'listing_unavailable',
  'card_changed',
  'cash_required',
  'cards_required',
] as const satisfies ErrorCode[];

export interface CardRefusal {
  code: (typeof CARD_REFUSAL_CODES)[number];
  card: CatalogCard;
}

/** Returns null unless `error` refuses one of `items`. */
export function findCardRefusal(
  error: unknown,
  items: TradeItem[],
): CardRefusal | null {
  if (!isRequestError(error) || !('ownedCardId' in error)) {
    return null;
  }
  const code = CARD_REFUSAL_CODES.find(candidate => candidate === error.code);
  const item = items.find(({ownedCardId}) => ownedCardId === error.ownedCardId);
  return code && item ? {code, card: item.card} : null;
}
