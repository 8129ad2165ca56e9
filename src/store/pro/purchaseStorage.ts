import * as v from 'valibot';
import {readStoredJson} from '../../services/storedJson';
import {selectSignedInUserId} from '../session/sessionSlice';
import type {AppThunk} from '../types';
import {
  type UnfinishedPurchase,
  unfinishedPurchaseChanged,
} from './purchaseSlice';

const purchaseSchema: v.GenericSchema<unknown, UnfinishedPurchase> = v.variant(
  'status',
  [
    v.object({status: v.literal('pending'), requestedAt: v.number()}),
    v.object({
      status: v.literal('paid'),
      receipt: v.object({
        store: v.picklist(['app_store', 'google_play']),
        receipt: v.string(),
      }),
    }),
  ],
);

function getStorageKey(userId: string): string {
  return `unfinishedPurchase:${userId}`;
}

export const loadUnfinishedPurchase =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {platform}) => {
    const purchase = await readStoredJson(
      platform.keyValueStorage,
      getStorageKey(userId),
      purchaseSchema,
    );
    if (purchase !== null && selectSignedInUserId(getState()) === userId) {
      dispatch(unfinishedPurchaseChanged(purchase));
    }
  };

/** The stored value outlives the session. A failed write is reported and must not block the receipt's submission. */
export const saveUnfinishedPurchase =
  (
    userId: string,
    purchase: UnfinishedPurchase | null,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState, {platform: {keyValueStorage, crashReporter}}) => {
    if (selectSignedInUserId(getState()) === userId) {
      dispatch(unfinishedPurchaseChanged(purchase));
    }
    const key = getStorageKey(userId);
    const write =
      purchase === null
        ? keyValueStorage.removeItem(key)
        : keyValueStorage.setItem(key, JSON.stringify(purchase));
    return write.catch(error => crashReporter.reportError(error));
  };
