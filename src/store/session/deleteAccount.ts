import type {RequestError} from '../../services/apiError';
import type {AppThunk} from '../types';
import {sessionEnded} from './sessionActions';
import {selectCredentials} from './sessionSlice';

/**
 * Resolves with the request's error, or null once the account is deleted. The
 * request bypasses RTK Query: a concurrent request can get a 401 first, which
 * ends the session and would abort it.
 */
export const deleteAccount =
  (userId: string): AppThunk<Promise<RequestError | null>> =>
  async (dispatch, getState, {httpClient, platform, eraseUserKeys}) => {
    const result = await httpClient.sendRequest({url: '/me', method: 'DELETE'});
    if ('error' in result) {
      return result.error;
    }
    const erasure = eraseUserKeys(userId).catch(error =>
      platform.crashReporter.reportError(error),
    );
    const credentials = selectCredentials(getState());
    if (credentials === null || credentials.userId === userId) {
      dispatch(sessionEnded({userId, reason: 'accountDeleted'}));
    }
    await erasure;
    return null;
  };
