import * as v from 'valibot';
import {ownedCardSchema} from '../../services/collection/storageSchemas';
import type {CollectionItem} from '../../services/collection/types';
import type {AppThunk, RootState} from '../types';
import {queueEdits, type EditDraft} from './queueEdits';
import {selectItem, selectViewedVersion} from './selectors';

export interface CardPlacement {
  id: string;
  /** Null for Unfiled. */
  folderId: string | null;
}

export interface DeletedCard {
  item: CollectionItem;
  viewedVersion: string | null;
}

function getExistingItems(state: RootState, ids: readonly string[]) {
  return [...new Set(ids)].flatMap(id => selectItem(state, id) ?? []);
}

/** Puts each card in its own `folderId`. Rows that no longer exist are skipped. */
export const placeCards =
  (placements: readonly CardPlacement[]): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const drafts = placements
      .filter(({id}) => selectItem(state, id) !== undefined)
      .map(({id, folderId}): EditDraft => ({
        type: 'saveCard',
        card: {id, folderId},
        viewedVersion: selectViewedVersion(state, id),
      }));
    dispatch(queueEdits(drafts));
  };

/** Returns the previous placement of each moved card; pass them to `placeCards` to undo. */
export const moveCards =
  (
    ids: readonly string[],
    folderId: string | null,
  ): AppThunk<CardPlacement[]> =>
  (dispatch, getState) => {
    const items = getExistingItems(getState(), ids).filter(
      item => item.folderId !== folderId,
    );
    dispatch(placeCards(items.map(({id}) => ({id, folderId}))));
    return items.map(item => ({id: item.id, folderId: item.folderId}));
  };

/** Skips rows with reserved copies. Returns the deleted cards; pass them to `restoreCards` to undo. */
export const deleteCards =
  (ids: readonly string[]): AppThunk<DeletedCard[]> =>
  (dispatch, getState) => {
    const state = getState();
    const deletedCards = getExistingItems(state, ids)
      .filter(item => item.reservedQty === 0)
      .map(item => ({
        item,
        viewedVersion: selectViewedVersion(state, item.id),
      }));
    const drafts = deletedCards.map(({item, viewedVersion}): EditDraft => ({
      type: 'deleteCard',
      card: {id: item.id},
      viewedVersion,
    }));
    dispatch(queueEdits(drafts));
    return deletedCards;
  };

/**
 * Sends only the quantity, on the version of the deletion: the server's
 * tombstone holds the other fields, and later trades still count. A listing
 * that the deletion closed stays closed.
 */
export const restoreCards = (deletedCards: readonly DeletedCard[]): AppThunk =>
  queueEdits(
    deletedCards.map(({item, viewedVersion}) => ({
      type: 'saveCard',
      card: {id: item.id, quantity: item.quantity},
      viewedVersion,
      catalogCard: item.card,
      // Parsing drops the fields that an item adds to its row.
      restoredRow: v.parse(ownedCardSchema, item),
    })),
  );
