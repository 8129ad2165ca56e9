import type {TFunction} from 'i18next';
import * as v from 'valibot';
import {
  CARD_LANGUAGES,
  CONDITIONS,
  findReferencePrice,
  FINISHES,
} from '../../utils/cardAttributes';
import {MAX_QUANTITY} from '../../utils/ownedCardRules';
import {createAmountSchema} from '../../utils/validation';
import type {CatalogCard, Currency, Finish} from '../generatedApi';
import type {CardFields} from './types';

export type CardFormValues = Omit<CardFields, 'estPrice'> & {estPrice: string};

interface CardSchemaOptions {
  currency: Currency;
  reservedQty: number;
  belowReservedMessage: string;
  t: TFunction<'common'>;
}

/** Parses `CardFormValues` to `CardFields`. */
export function createCardSchema(options: CardSchemaOptions) {
  const {currency, reservedQty, belowReservedMessage, t} = options;
  return v.object({
    folderId: v.nullable(v.string()),
    condition: v.picklist(CONDITIONS),
    finish: v.picklist(FINISHES),
    language: v.picklist(CARD_LANGUAGES),
    quantity: v.pipe(
      v.number(),
      v.minValue(Math.max(1, reservedQty), belowReservedMessage),
      v.maxValue(MAX_QUANTITY),
    ),
    estPrice: v.pipe(
      createAmountSchema(currency, t),
      v.transform(amount => (amount === null ? null : {amount, currency})),
    ),
  });
}

/** A printing with a price only in foil exists only in foil. */
export function getDefaultFinish(card: CatalogCard): Finish {
  return findReferencePrice(card, 'foil') && !findReferencePrice(card, 'normal')
    ? 'foil'
    : 'normal';
}

/** One near-mint copy in the language of the app. */
export function getDefaultFields(
  card: CatalogCard,
  folderId: string | null,
  appLanguage: string,
): CardFields {
  return {
    folderId,
    condition: 'NM',
    finish: getDefaultFinish(card),
    language: appLanguage === 'es' ? 'es' : 'en',
    quantity: 1,
    estPrice: null,
  };
}

/** The fields whose form value differs from the initial one. */
export function getChangedFields(
  initialValues: CardFormValues,
  values: CardFormValues,
  fields: CardFields,
): Partial<CardFields> {
  const names = Object.keys(fields) as (keyof CardFields)[];
  return Object.fromEntries(
    names
      .filter(name => values[name] !== initialValues[name])
      .map(name => [name, fields[name]]),
  );
}
