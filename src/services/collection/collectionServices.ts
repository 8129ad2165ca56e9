import type {KeyValueStorage} from '../../types/platformServices';
import type {RequestError} from '../apiError';
import {
  createCollectionStorage,
  type CollectionStorage,
} from './collectionStorage';
import {createCoalescingTaskQueue} from './taskQueue';

/** `error` is null once the queue is sent and the server's rows are current. */
export interface SyncResult {
  error: RequestError | null;
}

export interface CollectionServices {
  storage: CollectionStorage;
  /** Keeps syncs from overlapping. */
  scheduleSync(sync: () => Promise<SyncResult>): Promise<SyncResult>;
}

export function createCollectionServices(
  keyValueStorage: KeyValueStorage,
): CollectionServices {
  return {
    storage: createCollectionStorage(keyValueStorage),
    scheduleSync: createCoalescingTaskQueue<SyncResult>(),
  };
}
