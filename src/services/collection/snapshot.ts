import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import type {
  CatalogCard,
  CollectionDelta,
  CollectionPrices,
} from '../generatedApi';
import type {CollectionSnapshot, Table} from './types';

export const EMPTY_SNAPSHOT: CollectionSnapshot = {
  version: null,
  folders: {},
  cards: {},
  catalogCards: {},
  exchangeRates: [],
  pricesFetchedAt: null,
};

export function removeRows({
  exchangeRates,
  pricesFetchedAt,
}: CollectionSnapshot): CollectionSnapshot {
  return {...EMPTY_SNAPSHOT, exchangeRates, pricesFetchedAt};
}

/** A row that arrives unchanged keeps its identity, so it is not rendered or stored again. */
function upsertRows<Row extends {id: string}>(table: Table<Row>, rows: Row[]) {
  for (const row of rows) {
    table[row.id] = copyWithStructuralSharing(table[row.id], row);
  }
}

function removeUnownedCatalogCards({cards, catalogCards}: CollectionSnapshot) {
  const ownedIds = new Set(Object.values(cards).map(row => row.catalogCardId));
  for (const id of Object.keys(catalogCards)) {
    if (!ownedIds.has(id)) {
      delete catalogCards[id];
    }
  }
}

/** Applies every page of one delta, in order. `snapshot` is not modified. */
export function applyDelta(
  snapshot: CollectionSnapshot,
  pages: CollectionDelta[],
): CollectionSnapshot {
  if (pages.every(page => page.version === snapshot.version)) {
    return snapshot;
  }
  const nextSnapshot = {
    ...snapshot,
    folders: {...snapshot.folders},
    cards: {...snapshot.cards},
    catalogCards: {...snapshot.catalogCards},
  };
  for (const page of pages) {
    upsertRows(nextSnapshot.folders, page.folders);
    upsertRows(nextSnapshot.cards, page.cards);
    upsertRows(nextSnapshot.catalogCards, page.catalogCards);
    for (const id of page.deletedIds) {
      delete nextSnapshot.folders[id];
      delete nextSnapshot.cards[id];
    }
    nextSnapshot.version = page.version;
  }
  removeUnownedCatalogCards(nextSnapshot);
  return nextSnapshot;
}

/** A card or finish that `prices` omits keeps its last price. */
export function applyPrices(
  snapshot: CollectionSnapshot,
  {prices, exchangeRates}: CollectionPrices,
  fetchedAt: number,
): CollectionSnapshot {
  const catalogCards: Table<CatalogCard> = {...snapshot.catalogCards};
  for (const price of prices) {
    const card = catalogCards[price.catalogCardId];
    if (card !== undefined) {
      const isKnownFinish = card.prices.some(
        ({finish}) => finish === price.finish,
      );
      const cardPrices = isKnownFinish
        ? card.prices.map(oldPrice =>
            oldPrice.finish === price.finish ? price : oldPrice,
          )
        : [...card.prices, price];
      upsertRows(catalogCards, [{...card, prices: cardPrices}]);
    }
  }
  return {...snapshot, catalogCards, exchangeRates, pricesFetchedAt: fetchedAt};
}
