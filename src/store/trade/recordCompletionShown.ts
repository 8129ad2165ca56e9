import * as v from 'valibot';
import {readStoredJson} from '../../services/storedJson';
import type {AppThunk} from '../types';

const MAX_TRADE_COUNT = 200;

/** Resolves with true only on this device's first call for `userId` and `tradeId`. */
export const recordCompletionShown =
  (userId: string, tradeId: string): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, {platform: {keyValueStorage}}) => {
    const key = `shownCompletions:${userId}`;
    const tradeIds =
      (await readStoredJson(keyValueStorage, key, v.array(v.string()))) ?? [];
    if (tradeIds.includes(tradeId)) {
      return false;
    }
    await keyValueStorage.setItem(
      key,
      JSON.stringify([tradeId, ...tradeIds].slice(0, MAX_TRADE_COUNT)),
    );
    return true;
  };
