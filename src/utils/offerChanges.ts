import Big from 'big.js';
import type {Cash, Offer, TradeItem} from '../services/generatedApi';

export type ItemChange =
  | {type: 'added' | 'removed'; item: TradeItem}
  | {type: 'quantity'; item: TradeItem; previousQuantity: number};

export type TermChange = {type: 'cash' | 'zone' | 'time'};

export type OfferChange = ItemChange | TermChange;

function isSameCash(first: Cash | null, second: Cash | null): boolean {
  if (first === null || second === null) {
    return first === second;
  }
  return (
    first.payerId === second.payerId &&
    first.currency === second.currency &&
    new Big(first.amount).eq(second.amount)
  );
}

function findItem({items}: Offer, {ownedCardId}: TradeItem) {
  return items.find(item => item.ownedCardId === ownedCardId);
}

/** Returns the changes to cards first, then to the other terms. */
export function getOfferChanges(
  previousOffer: Offer | null,
  offer: Offer,
): OfferChange[] {
  if (previousOffer === null) {
    return [];
  }
  const changes: OfferChange[] = [];
  for (const item of offer.items) {
    const previousQuantity = findItem(previousOffer, item)?.quantity;
    if (previousQuantity === undefined) {
      changes.push({type: 'added', item});
    } else if (previousQuantity !== item.quantity) {
      changes.push({type: 'quantity', item, previousQuantity});
    }
  }
  for (const item of previousOffer.items) {
    if (findItem(offer, item) === undefined) {
      changes.push({type: 'removed', item});
    }
  }
  if (!isSameCash(previousOffer.cash, offer.cash)) {
    changes.push({type: 'cash'});
  }
  if (previousOffer.safeZoneId !== offer.safeZoneId) {
    changes.push({type: 'zone'});
  }
  if (Date.parse(previousOffer.meetAt) !== Date.parse(offer.meetAt)) {
    changes.push({type: 'time'});
  }
  return changes;
}
