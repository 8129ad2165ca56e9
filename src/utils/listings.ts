import Big from 'big.js';
import type {Money} from '../services/generatedApi';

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
