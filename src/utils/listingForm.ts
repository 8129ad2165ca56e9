import type {TFunction} from 'i18next';
import * as v from 'valibot';
import type {
  Currency,
  Listing,
  ListingMode,
  ListingTerms,
} from '../services/generatedApi';
import {formatAmountInput} from './money';
import {createAmountSchema, maxCodePoints} from './validation';

export const MAX_NOTE_LENGTH = 300;
export const LISTING_MODES = [
  'trade',
  'sell',
  'either',
] as const satisfies ListingMode[];

export interface ListingFormValues {
  mode: ListingMode;
  quantity: number;
  askPrice: string;
  note: string;
  boostRequested: boolean;
}

export interface QuantityRange {
  min: number;
  max: number;
}

/** A listing's quantity includes its reserved copies, which `availableQuantity` does not. */
export function getListingQuantityRange(
  availableQuantity: number,
  listing: Listing | undefined,
): QuantityRange {
  const reservedQty = listing?.reservedQty ?? 0;
  return {min: Math.max(1, reservedQty), max: reservedQty + availableQuantity};
}

export function getInitialListingValues(
  listing: Listing | undefined,
  locale: string,
): ListingFormValues {
  return {
    mode: listing?.mode ?? 'either',
    quantity: listing?.quantity ?? 1,
    askPrice: listing?.askPrice
      ? formatAmountInput(listing.askPrice.amount, locale)
      : '',
    note: listing?.note ?? '',
    // After a lapse the switch is off, whatever was requested before.
    boostRequested: listing?.boosted ?? false,
  };
}

/** Parses `ListingFormValues` to the terms that the server takes. */
export function createListingSchema(
  currency: Currency,
  range: QuantityRange,
  t: TFunction<'common'>,
): v.GenericSchema<ListingFormValues, ListingTerms> {
  return v.object({
    mode: v.picklist(LISTING_MODES),
    quantity: v.pipe(
      v.number(),
      v.minValue(range.min, t('card_reserved', {ns: 'errors'})),
      v.maxValue(range.max, t('insufficient_quantity', {ns: 'errors'})),
    ),
    askPrice: v.pipe(
      createAmountSchema(currency, t),
      v.transform(amount => (amount === null ? null : {amount, currency})),
    ),
    boostRequested: v.boolean(),
    note: v.pipe(
      v.string(),
      v.trim(),
      maxCodePoints(
        MAX_NOTE_LENGTH,
        t('validation.tooLong', {max: MAX_NOTE_LENGTH}),
      ),
    ),
  });
}
