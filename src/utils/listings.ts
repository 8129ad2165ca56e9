import Big from 'big.js';
import type {Listing, Money} from '../services/generatedApi';

/**
 * The whole percentage by which `ask` exceeds `reference`; negative when it is
 * lower. Null when the two cannot be compared.
 */
export function getPriceDifferencePercent(
  ask: Money | null,
  reference: Money | null,
): number | null {
  if (
    ask === null ||
    reference === null ||
    ask.currency !== reference.currency ||
    new Big(reference.amount).eq(0)
  ) {
    return null;
  }
  return (
    new Big(ask.amount).div(reference.amount).times(100).round().toNumber() -
    100
  );
}

/** The owner can edit or close only the copies that no accepted trade holds. */
export function canCloseListing({
  state,
  quantity,
  reservedQty,
}: Listing): boolean {
  return state !== 'closed' && quantity > reservedQty;
}

/** `ownerListingCount` includes `listing` itself only while it is active. */
export function countOtherListings({
  ownerListingCount = 0,
  state,
}: Listing): number {
  return Math.max(0, ownerListingCount - (state === 'active' ? 1 : 0));
}
