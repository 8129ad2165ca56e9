import type {OwnedCard} from '../services/generatedApi';

export const MAX_QUANTITY = 999;
export const MAX_FOLDER_NAME_LENGTH = 40;

/** The copies that no accepted trade has reserved. */
export function getAvailableQuantity({
  quantity,
  reservedQty,
}: Pick<OwnedCard, 'quantity' | 'reservedQty'>): number {
  return Math.max(0, quantity - reservedQty);
}
