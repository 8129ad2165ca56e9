import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {ALL_CARDS_KEY} from '../../services/collection/browsing';
import {createFolderGrouper} from '../../services/collection/folderGroups';
import {
  buildEditedItems,
  buildServerItems,
  getQueuedQuantityVersions,
  overlayCards,
  overlayFolders,
} from '../../services/collection/overlay';
import {
  mergeSummaries,
  summarizeItems,
} from '../../services/collection/summary';
import type {CollectionItem} from '../../services/collection/types';
import {createPricing} from '../../utils/pricing';
import {selectCurrentUser} from '../session/sessionSlice';
import type {RootState} from '../types';

const selectQueue = (state: RootState) => state.collection.queue;
const selectSnapshot = (state: RootState) => state.collection.snapshot;

export const selectSyncError = (state: RootState) => state.collection.syncError;
export const selectFailureCount = (state: RootState) =>
  state.collection.failureCount;
export const selectSyncNotice = (state: RootState) => state.collection.notice;

/** `ready` once there is something to show, even if later syncs fail. */
export function selectCollectionStatus(state: RootState) {
  const {snapshot, queue, syncError} = state.collection;
  if (snapshot.version !== null || queue.length > 0) {
    return 'ready';
  }
  return syncError === null ? 'loading' : 'error';
}

export const selectUnsentEdits = createSelector([selectQueue], queue =>
  queue.filter(entry => !entry.isAcknowledged).map(entry => entry.edit),
);

export const selectUnsentEditCount = (state: RootState) =>
  selectUnsentEdits(state).length;

export const selectFoldersById = createSelector(
  [(state: RootState) => selectSnapshot(state).folders, selectQueue],
  overlayFolders,
);

export const selectFolders = createSelector([selectFoldersById], folders =>
  Object.values(folders).sort(
    (first, second) =>
      first.sortOrder - second.sortOrder || first.id.localeCompare(second.id),
  ),
);

export function selectIsFolderLimitReached(state: RootState): boolean {
  const user = selectCurrentUser(state);
  return (
    user !== null &&
    !user.isPro &&
    selectFolders(state).length >= user.limits.folders
  );
}

const selectCards = (state: RootState) => selectSnapshot(state).cards;
const selectCatalogCards = (state: RootState) =>
  selectSnapshot(state).catalogCards;

const selectServerItems = createSelector(
  [selectCards, selectCatalogCards, selectFoldersById],
  buildServerItems,
);

const selectEditedItems = createSelector(
  [selectCards, selectCatalogCards, selectFoldersById, selectQueue],
  buildEditedItems,
);

/** Every owned card, in no particular order. */
export const selectItems = createSelector(
  [selectServerItems, selectEditedItems],
  overlayCards,
);

function indexItems(items: CollectionItem[]) {
  return new Map(items.map(item => [item.id, item]));
}

export const selectItemsById = createSelector([selectItems], indexItems);

const selectServerItemsById = createSelector([selectServerItems], indexItems);

/** Avoids `selectItemsById`, which each edit rebuilds. */
export function selectItem(
  state: RootState,
  ownedCardId: string,
): CollectionItem | undefined {
  const editedItems = selectEditedItems(state);
  return editedItems.has(ownedCardId)
    ? editedItems.get(ownedCardId)
    : selectServerItemsById(state).get(ownedCardId);
}

/** The number of owned copies by catalog card id. */
export const selectOwnedCounts = createSelector([selectItems], items => {
  const counts = new Map<string, number>();
  for (const {catalogCardId, quantity} of items) {
    counts.set(catalogCardId, (counts.get(catalogCardId) ?? 0) + quantity);
  }
  return counts;
});

const selectQueuedQuantityVersions = createSelector(
  [selectQueue],
  getQueuedQuantityVersions,
);

/** The version that the displayed quantity of `ownedCardId` derives from. */
export function selectViewedVersion(state: RootState, ownedCardId: string) {
  const version = selectQueuedQuantityVersions(state).get(ownedCardId);
  return version === undefined ? selectSnapshot(state).version : version;
}

export const selectPricing = createSelector(
  [
    (state: RootState) => selectCurrentUser(state)?.currency ?? 'USD',
    (state: RootState) => selectSnapshot(state).exchangeRates,
  ],
  createPricing,
);

const NO_ITEMS: CollectionItem[] = [];

/** A folder that an edit does not touch keeps its array, so its summary is not computed again. */
const selectItemsByFolder = createSelector(
  [selectItems],
  createFolderGrouper(),
);

export function selectFolderItems(state: RootState, folderKey: string) {
  return folderKey === ALL_CARDS_KEY
    ? selectItems(state)
    : (selectItemsByFolder(state).get(folderKey) ?? NO_ITEMS);
}

const summarizeFolder = weakMapMemoize(summarizeItems);

const selectCollectionSummary = createSelector(
  [selectItemsByFolder, selectPricing],
  (itemsByFolder, pricing) =>
    mergeSummaries(
      [...itemsByFolder.values()].map(items => summarizeFolder(items, pricing)),
      pricing,
    ),
);

export function selectFolderSummary(state: RootState, folderKey: string) {
  return folderKey === ALL_CARDS_KEY
    ? selectCollectionSummary(state)
    : summarizeFolder(
        selectFolderItems(state, folderKey),
        selectPricing(state),
      );
}
