import {weakMapMemoize} from '@reduxjs/toolkit';
import type {
  CatalogCard,
  CollectionEdit,
  Folder,
  OwnedCard,
} from '../generatedApi';
import type {
  CollectionItem,
  CollectionSnapshot,
  QueuedEdit,
  Table,
} from './types';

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

function getItem(
  row: OwnedCard,
  card: CatalogCard,
  folderId: string | null,
  isPending: boolean,
): CollectionItem {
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

export function overlayFolders(
  serverFolders: Table<Folder>,
  queue: QueuedEdit[],
): Table<Folder> {
  const folders = {...serverFolders};
  for (const {edit} of queue) {
    if (edit.folder !== undefined) {
      const {id} = edit.folder;
      setRow(folders, id, applyFolderEdit(edit, folders[id]));
    }
  }
  return folders;
}

/** A card whose folder is not in `folders` is unfiled. */
export function overlayCards(
  snapshot: Pick<CollectionSnapshot, 'cards' | 'catalogCards'>,
  folders: Table<Folder>,
  queue: QueuedEdit[],
): CollectionItem[] {
  const rows = {...snapshot.cards};
  const queuedCatalogCards: Table<CatalogCard> = {};
  const pendingIds = new Set<string>();
  for (const {edit, catalogCard, restoredRow, isAcknowledged} of queue) {
    if (edit.card === undefined) {
      continue;
    }
    const {id} = edit.card;
    setRow(rows, id, applyCardEdit(edit, rows[id] ?? restoredRow));
    if (catalogCard !== null) {
      queuedCatalogCards[catalogCard.id] ??= catalogCard;
    }
    if (!isAcknowledged) {
      pendingIds.add(id);
    }
  }

  return Object.values(rows).flatMap(row => {
    const card =
      snapshot.catalogCards[row.catalogCardId] ??
      queuedCatalogCards[row.catalogCardId];
    const folderId =
      row.folderId !== null && row.folderId in folders ? row.folderId : null;
    return card ? getItem(row, card, folderId, pendingIds.has(row.id)) : [];
  });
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
