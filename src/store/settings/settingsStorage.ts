import {readStoredJson} from '../../services/storedJson';
import type {AppStartListening, AppThunk} from '../types';
import {
  settingsChanged,
  settingsRestored,
  settingsSchema,
} from './settingsSlice';

const STORAGE_KEY = 'settings';

export const restoreSettings =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {platform}) => {
    const settings = await readStoredJson(
      platform.keyValueStorage,
      STORAGE_KEY,
      settingsSchema,
    );
    if (settings !== null) {
      dispatch(settingsRestored(settings));
    }
  };

export function registerSettingsListeners(startListening: AppStartListening) {
  startListening({
    actionCreator: settingsChanged,
    effect: (_action, {getState, extra: {platform}}) =>
      platform.keyValueStorage.setItem(
        STORAGE_KEY,
        JSON.stringify(getState().settings),
      ),
  });
}
