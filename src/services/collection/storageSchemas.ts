import * as v from 'valibot';
import {
  CARD_LANGUAGES,
  CONDITIONS,
  FINISHES,
  GAME_IDS,
} from '../../utils/cardAttributes';
import {CURRENCIES} from '../../utils/currencies';

const decimalSchema = v.pipe(v.string(), v.decimal());
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const currencySchema = v.picklist(CURRENCIES);
const finishSchema = v.picklist(FINISHES);

export const metadataSchema = v.object({
  version: v.nullable(v.string()),
  exchangeRates: v.array(
    v.object({
      currency: currencySchema,
      unitsPerUsd: decimalSchema,
      fetchedAt: timestampSchema,
    }),
  ),
  pricesFetchedAt: v.nullable(v.number()),
  lastEditTime: v.number(),
});

export const folderSchema = v.object({
  id: v.string(),
  name: v.string(),
  sortOrder: v.number(),
});

const editableCardFields = {
  catalogCardId: v.string(),
  folderId: v.nullable(v.string()),
  condition: v.picklist(CONDITIONS),
  finish: finishSchema,
  language: v.picklist(CARD_LANGUAGES),
  quantity: v.number(),
  estPrice: v.nullable(
    v.object({amount: decimalSchema, currency: currencySchema}),
  ),
};

export const ownedCardSchema = v.object({
  id: v.string(),
  ...editableCardFields,
  reservedQty: v.number(),
  createdAt: timestampSchema,
});

export const catalogCardSchema = v.object({
  id: v.string(),
  gameId: v.picklist(GAME_IDS),
  setCode: v.string(),
  setName: v.string(),
  number: v.string(),
  name: v.string(),
  nameEs: v.nullable(v.string()),
  imageUrl: v.nullable(v.string()),
  rarity: v.string(),
  prices: v.array(
    v.object({
      catalogCardId: v.string(),
      finish: finishSchema,
      priceUsd: decimalSchema,
      source: v.string(),
      fetchedAt: timestampSchema,
    }),
  ),
});

export const queuedEditSchema = v.object({
  edit: v.object({
    id: v.string(),
    editedAt: timestampSchema,
    baseVersion: v.optional(v.string()),
    type: v.picklist(['saveCard', 'deleteCard', 'saveFolder', 'deleteFolder']),
    card: v.optional(
      v.object({
        id: v.string(),
        ...v.partial(v.object(editableCardFields)).entries,
      }),
    ),
    folder: v.optional(v.partial(folderSchema, ['name', 'sortOrder'])),
  }),
  viewedVersion: v.nullable(v.string()),
  catalogCard: v.nullable(catalogCardSchema),
  restoredRow: v.optional(ownedCardSchema),
  isAcknowledged: v.boolean(),
});
