import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import type {
  CatalogCard,
  CollectionDelta,
  CollectionPrices,
  OwnedCard,
} from '../generatedApi';
import type {CollectionSnapshot, Table} from './types';

export const EMPTY_SNAPSHOT: CollectionSnapshot = {
  version: null,
  folders: {},
  cards: {},
  catalogCards: {},
  exchangeRates: [],
  pricesFetchedAt: null,
  lastEditTime: 0,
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

/** Returns `table` itself when nothing changes, which spares copying and comparing all of its rows. */
function updateTable<Row extends {id: string}>(
  table: Table<Row>,
  rows: Row[],
  deletedIds: string[],
): Table<Row> {
  const isChanged =
    deletedIds.some(id => id in table) ||
    rows.some(
      row => copyWithStructuralSharing(table[row.id], row) !== table[row.id],
    );
  if (!isChanged) {
    return table;
  }
  const nextTable = {...table};
  upsertRows(nextTable, rows);
  for (const id of deletedIds) {
    delete nextTable[id];
  }
  return nextTable;
}

/** The catalog cards of the rows that `page` replaced or deleted, unless a row of `cards` has them. */
function findUnownedCatalogCardIds(
  previousCards: Table<OwnedCard>,
  cards: Table<OwnedCard>,
  page: CollectionDelta,
): string[] {
  const candidateIds = new Set<string>();
  for (const id of [...page.deletedIds, ...page.cards.map(row => row.id)]) {
    const previousId = previousCards[id]?.catalogCardId;
    if (previousId !== undefined && previousId !== cards[id]?.catalogCardId) {
      candidateIds.add(previousId);
    }
  }
  if (candidateIds.size > 0) {
    Object.values(cards).forEach(row => candidateIds.delete(row.catalogCardId));
  }
  return [...candidateIds];
}

function applyPage(
  snapshot: CollectionSnapshot,
  page: CollectionDelta,
): CollectionSnapshot {
  const cards = updateTable(snapshot.cards, page.cards, page.deletedIds);
  return {
    ...snapshot,
    version: page.version,
    folders: updateTable(snapshot.folders, page.folders, page.deletedIds),
    cards,
    catalogCards: updateTable(
      snapshot.catalogCards,
      page.catalogCards,
      findUnownedCatalogCardIds(snapshot.cards, cards, page),
    ),
  };
}

/** Applies every page of one delta, in order. `snapshot` is not modified. */
export function applyDelta(
  snapshot: CollectionSnapshot,
  pages: CollectionDelta[],
): CollectionSnapshot {
  return pages.every(page => page.version === snapshot.version)
    ? snapshot
    : pages.reduce(applyPage, snapshot);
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
