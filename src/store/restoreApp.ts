import {sessionRestored} from './session/sessionSlice';
import {restoreSession} from './session/sessionThunks';
import {restoreSettings} from './settings/settingsStorage';
import type {AppThunk} from './types';

/** Loads the stored state. If storage is unreadable, the app starts signed out and deletes nothing. */
export const restoreApp =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {platform, serverClock}) => {
    try {
      await Promise.all([
        dispatch(restoreSettings()),
        serverClock.restoreOffset(),
      ]);
      await dispatch(restoreSession());
    } catch (error) {
      platform.crashReporter.reportError(error);
      dispatch(sessionRestored({credentials: null, user: null}));
    }
  };
