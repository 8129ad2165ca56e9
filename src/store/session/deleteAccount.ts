import type {RequestError} from '../../services/apiError';
import type {AppThunk} from '../types';
import {sessionEnded} from './sessionActions';
import {selectCredentials} from './sessionSlice';
import {endSession} from './sessionThunks';

const eraseDeletedUser =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {platform, eraseUserKeys}) => {
    const erasure = eraseUserKeys(userId).catch(error =>
      platform.crashReporter.reportError(error),
    );
    const credentials = selectCredentials(getState());
    if (credentials === null || credentials.userId === userId) {
      dispatch(sessionEnded({userId, reason: 'accountDeleted'}));
    }
    await erasure;
  };

/** Handles a 401. The account can have been deleted elsewhere, or by a request whose response was lost. */
export const endRefusedSession =
  (isAccountDeleted: boolean): AppThunk =>
  (dispatch, getState) => {
    const credentials = selectCredentials(getState());
    if (credentials !== null && isAccountDeleted) {
      dispatch(eraseDeletedUser(credentials.userId));
    } else {
      dispatch(endSession('unauthorized'));
    }
  };

/**
 * Resolves with the request's error, or null once the account is deleted. The
 * request bypasses RTK Query: a concurrent request can get a 401 first, which
 * ends the session and would abort it.
 */
export const deleteAccount =
  (userId: string): AppThunk<Promise<RequestError | null>> =>
  async (dispatch, _getState, {httpClient}) => {
    const result = await httpClient.sendRequest({url: '/me', method: 'DELETE'});
    if ('error' in result) {
      return result.error;
    }
    await dispatch(eraseDeletedUser(userId));
    return null;
  };
