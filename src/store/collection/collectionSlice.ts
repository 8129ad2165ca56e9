import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {RequestError} from '../../services/apiError';
import {EMPTY_SNAPSHOT} from '../../services/collection/snapshot';
import type {
  CollectionSnapshot,
  LocalCollection,
  QueuedEdit,
} from '../../services/collection/types';
import type {
  CollectionEditResult,
  ErrorCode,
} from '../../services/generatedApi';

/** A failure that the user has yet to be told about. */
export type SyncNotice =
  | {
      type: 'editsRejected';
      count: number;
      /** Of the first rejected edit. `rowName` is null when its row is gone. */
      code: ErrorCode;
      rowName: string | null;
    }
  | {type: 'storageFailed'};

export interface CollectionState extends LocalCollection {
  /** Null until the user's stored collection has been read. */
  userId: string | null;
  /** The latest `editedAt`, in milliseconds since the epoch. */
  lastEditTime: number;
  syncError: RequestError | null;
  /** Consecutive failed syncs. */
  failureCount: number;
  notice: SyncNotice | null;
}

const initialState: CollectionState = {
  userId: null,
  snapshot: EMPTY_SNAPSHOT,
  queue: [],
  lastEditTime: 0,
  syncError: null,
  failureCount: 0,
  notice: null,
};

function getLastEditTime(queue: QueuedEdit[]): number {
  const lastEntry = queue[queue.length - 1];
  return lastEntry ? Date.parse(lastEntry.edit.editedAt) : 0;
}

/** Reads the queue without creating an Immer draft for each entry. */
function getQueue(draft: CollectionState): QueuedEdit[] {
  return (original(draft) ?? draft).queue;
}

/** Immer skips a frozen object. Otherwise it walks every row to freeze it, at each delta. */
function freezeSnapshot(snapshot: CollectionSnapshot): CollectionSnapshot {
  return freeze(snapshot, false);
}

export const collectionSlice = createSlice({
  name: 'collection',
  initialState,
  reducers: {
    collectionRestored: (
      _state,
      {payload}: PayloadAction<LocalCollection & {userId: string}>,
    ) => ({
      ...initialState,
      ...payload,
      snapshot: freezeSnapshot(payload.snapshot),
      lastEditTime: Math.max(
        payload.snapshot.lastEditTime,
        getLastEditTime(payload.queue),
      ),
    }),
    editsQueued(state, {payload}: PayloadAction<QueuedEdit[]>) {
      state.queue = getQueue(state).concat(payload);
      state.lastEditTime = Math.max(
        state.lastEditTime,
        getLastEditTime(payload),
      );
    },
    /** Dropping a rejected edit is its rollback: the server's row shows again. */
    resultsReceived(state, {payload}: PayloadAction<CollectionEditResult[]>) {
      const statusById = new Map(payload.map(({id, status}) => [id, status]));
      state.queue = getQueue(state)
        .filter(({edit}) => statusById.get(edit.id) !== 'rejected')
        .map(entry =>
          statusById.has(entry.edit.id)
            ? {...entry, isAcknowledged: true}
            : entry,
        );
    },
    /** The snapshot replaces the acknowledged edits in one step, so no row flickers. */
    deltaApplied(state, {payload}: PayloadAction<CollectionSnapshot>) {
      const queue = getQueue(state);
      state.snapshot = freezeSnapshot(payload);
      if (queue.some(entry => entry.isAcknowledged)) {
        state.queue = queue.filter(entry => !entry.isAcknowledged);
      }
    },
    pricesApplied(state, {payload}: PayloadAction<CollectionSnapshot>) {
      state.snapshot = freezeSnapshot(payload);
    },
    syncFinished(state, {payload}: PayloadAction<RequestError | null>) {
      state.syncError = payload;
      state.failureCount = payload === null ? 0 : state.failureCount + 1;
    },
    noticeChanged(state, {payload}: PayloadAction<SyncNotice | null>) {
      state.notice = payload;
    },
  },
});

export const {
  collectionRestored,
  editsQueued,
  resultsReceived,
  deltaApplied,
  pricesApplied,
  syncFinished,
  noticeChanged,
} = collectionSlice.actions;
