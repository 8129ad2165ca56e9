import type {CollectionItem} from '../services/collection/types';
import type {Amount, Cash, Currency} from '../services/generatedApi';
import {findReferencePrice} from './cardAttributes';
import {getFractionDigits} from './money';
import {hasKnownValue, type OfferValue} from './offerValue';
import {getAvailableQuantity} from './ownedCardRules';

const SUGGESTION_COUNT = 3;

/**
 * The cash that evens out `cardsValue`, the value of an offer without its cash.
 * Null when the cards are even, and undefined when a side's value is unknown.
 */
export function getBalancingCash(
  cardsValue: OfferValue,
  currency: Currency,
  {userId, partnerId}: {userId: string; partnerId: string},
): Cash | null | undefined {
  if (!hasKnownValue(cardsValue.given) || !hasKnownValue(cardsValue.received)) {
    return undefined;
  }
  const difference = cardsValue.difference.round(getFractionDigits(currency));
  if (difference.eq(0)) {
    return null;
  }
  return {
    amount: difference.abs().toFixed(2),
    currency,
    payerId: difference.gt(0) ? userId : partnerId,
  };
}

/** The available cards whose reference price is closest to `targetUsd`; unpriced cards come last. */
export function findClosestCards(
  items: readonly CollectionItem[],
  targetUsd: Amount,
): CollectionItem[] {
  // The distances only rank the cards, so floating point is exact enough.
  const getPriceDistance = ({card, finish}: CollectionItem) => {
    const reference = findReferencePrice(card, finish);
    return reference
      ? Math.abs(Number(reference.priceUsd) - Number(targetUsd))
      : Number.MAX_VALUE;
  };
  return items
    .filter(item => getAvailableQuantity(item) > 0)
    .map(item => ({item, distance: getPriceDistance(item)}))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, SUGGESTION_COUNT)
    .map(({item}) => item);
}
