import {v4 as createUuid} from 'uuid';
import type {QueuedEdit} from '../../services/collection/types';
import type {
  CatalogCard,
  CollectionEdit,
  OwnedCard,
} from '../../services/generatedApi';
import type {AppThunk} from '../types';
import {editsQueued} from './collectionSlice';

export interface EditDraft extends Pick<
  CollectionEdit,
  'type' | 'card' | 'folder'
> {
  viewedVersion: string | null;
  isNewRow?: boolean;
  catalogCard?: CatalogCard;
  restoredRow?: OwnedCard;
}

/**
 * Queues `drafts` in one store update and one storage write. Each edit is
 * stamped later than the one before it, even if the clock moves back.
 */
export const queueEdits =
  (drafts: EditDraft[]): AppThunk =>
  (dispatch, getState, {serverClock}) => {
    const {userId, lastEditTime} = getState().collection;
    if (userId === null) {
      throw new Error('cannot queue edits before the collection is restored');
    }
    if (drafts.length === 0) {
      return;
    }
    const firstEditTime = Math.max(serverClock.getTime(), lastEditTime + 1);
    const entries = drafts.map(
      (
        {viewedVersion, isNewRow, catalogCard, restoredRow, ...change},
        index,
      ): QueuedEdit => ({
        edit: {
          ...change,
          id: createUuid(),
          editedAt: new Date(firstEditTime + index).toISOString(),
          baseVersion: isNewRow ? undefined : (viewedVersion ?? undefined),
        },
        viewedVersion,
        catalogCard: catalogCard ?? null,
        restoredRow,
        isAcknowledged: false,
      }),
    );
    dispatch(editsQueued(entries));
  };

/** Queues an edit that is made on the current snapshot. */
export const queueEdit =
  (draft: Omit<EditDraft, 'viewedVersion'>): AppThunk =>
  (dispatch, getState) => {
    const viewedVersion = getState().collection.snapshot.version;
    dispatch(queueEdits([{...draft, viewedVersion}]));
  };
