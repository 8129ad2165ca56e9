import {weakMapMemoize} from '@reduxjs/toolkit';
import type {
  CatalogCard,
  CollectionEdit,
  Folder,
  OwnedCard,
} from '../generatedApi';
import type {CollectionItem, QueuedEdit, Table} from './types';

// The per-row functions are memoized on the identity of their arguments, so a
// row that an edit does not touch stays the same object.

const applyFolderEdit = weakMapMemoize(
  (edit: CollectionEdit, row: Folder | undefined): Folder | undefined => {
    if (edit.type === 'deleteFolder' || edit.folder === undefined) {
      return undefined;
    }
    const {name, ...fields} = {sortOrder: 0, ...row, ...edit.folder};
    // Renaming a folder that another device deleted does not restore it.
    const isDeleted = row === undefined && edit.baseVersion !== undefined;
    return name === undefined || isDeleted ? undefined : {...fields, name};
  },
);

const applyCardEdit = weakMapMemoize(
  (edit: CollectionEdit, row: OwnedCard | undefined): OwnedCard | undefined => {
    if (edit.type === 'deleteCard' || edit.card === undefined) {
      return undefined;
    }
    const {catalogCardId, condition, finish, language, quantity, ...fields} = {
      folderId: null,
      estPrice: null,
      reservedQty: 0,
      createdAt: edit.editedAt,
      ...row,
      ...edit.card,
    };
    // A partial edit of a row that no longer exists has nothing to show.
    return catalogCardId && condition && finish && language && quantity
      ? {...fields, catalogCardId, condition, finish, language, quantity}
      : undefined;
  },
);

/** One entry per row. `weakMapMemoize` would allocate a map per argument, for each of 50,000 rows. */
const itemsByRow = new WeakMap<OwnedCard, CollectionItem>();

/** A card whose folder is not in `folders` is unfiled. */
function getItem(
  row: OwnedCard,
  card: CatalogCard | undefined,
  folders: Table<Folder>,
  isPending: boolean,
): CollectionItem | undefined {
  if (card === undefined) {
    return undefined;
  }
  const folderId =
    row.folderId !== null && row.folderId in folders ? row.folderId : null;
  const cachedItem = itemsByRow.get(row);
  if (
    cachedItem?.card === card &&
    cachedItem.folderId === folderId &&
    cachedItem.isPending === isPending
  ) {
    return cachedItem;
  }
  const item = {...row, card, folderId, isPending};
  itemsByRow.set(row, item);
  return item;
}

function setRow<Row>(table: Table<Row>, id: string, row: Row | undefined) {
  if (row === undefined) {
    delete table[id];
  } else {
    table[id] = row;
  }
}

/** Returns `serverFolders` itself when no folder is edited, so that editing a card rebuilds no other item. */
export function overlayFolders(
  serverFolders: Table<Folder>,
  queue: QueuedEdit[],
): Table<Folder> {
  if (queue.every(({edit}) => edit.folder === undefined)) {
    return serverFolders;
  }
  const folders = {...serverFolders};
  for (const {edit} of queue) {
    if (edit.folder !== undefined) {
      const {id} = edit.folder;
      setRow(folders, id, applyFolderEdit(edit, folders[id]));
    }
  }
  return folders;
}

/** The server's rows, without the queued card edits. */
export function buildServerItems(
  cards: Table<OwnedCard>,
  catalogCards: Table<CatalogCard>,
  folders: Table<Folder>,
): CollectionItem[] {
  return Object.values(cards)
    .map(row => getItem(row, catalogCards[row.catalogCardId], folders, false))
    .filter(item => item !== undefined);
}

/** Returns the item of each row that `queue` edits, or undefined for a row that it deletes. */
export function buildEditedItems(
  cards: Table<OwnedCard>,
  catalogCards: Table<CatalogCard>,
  folders: Table<Folder>,
  queue: QueuedEdit[],
): Map<string, CollectionItem | undefined> {
  const rows = new Map<string, OwnedCard | undefined>();
  const queuedCatalogCards: Table<CatalogCard> = {};
  const pendingIds = new Set<string>();
  for (const {edit, catalogCard, restoredRow, isAcknowledged} of queue) {
    if (edit.card === undefined) {
      continue;
    }
    const {id} = edit.card;
    const row = rows.has(id) ? rows.get(id) : cards[id];
    rows.set(id, applyCardEdit(edit, row ?? restoredRow));
    if (catalogCard !== null) {
      queuedCatalogCards[catalogCard.id] ??= catalogCard;
    }
    if (!isAcknowledged) {
      pendingIds.add(id);
    }
  }

  const getCard = ({catalogCardId}: OwnedCard) =>
    catalogCards[catalogCardId] ?? queuedCatalogCards[catalogCardId];
  return new Map(
    [...rows].map(([id, row]) => [
      id,
      row && getItem(row, getCard(row), folders, pendingIds.has(id)),
    ]),
  );
}

/** An edited row keeps its index, and new rows come last. */
export function overlayCards(
  serverItems: CollectionItem[],
  editedItems: Map<string, CollectionItem | undefined>,
): CollectionItem[] {
  if (editedItems.size === 0) {
    return serverItems;
  }
  const newItems = new Map(editedItems);
  return serverItems
    .map(item => (newItems.delete(item.id) ? editedItems.get(item.id) : item))
    .concat([...newItems.values()])
    .filter(item => item !== undefined);
}

/**
 * Returns, for each row with a queued quantity, the version that the quantity
 * derives from. A queued quantity hides the trades that later deltas brought, so
 * an edit on top of it keeps its version and the server still adds those trades.
 */
export function getQueuedQuantityVersions(
  queue: QueuedEdit[],
): Map<string, string | null> {
  const versions = new Map<string, string | null>();
  for (const {edit, viewedVersion} of queue) {
    if (edit.card?.quantity !== undefined) {
      versions.set(edit.card.id, viewedVersion);
    }
  }
  return versions;
}
