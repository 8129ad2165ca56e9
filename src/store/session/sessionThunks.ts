import {generatedApi} from '../../services/generatedApi';
import type {AppThunk} from '../types';
import {sessionEnded, type SessionEndReason} from './sessionActions';
import {
  credentialsReceived,
  selectCredentials,
  sessionRestored,
} from './sessionSlice';
import {isRenewalDue, parseToken} from './sessionToken';
import {readCachedUser} from './userCache';

/** Makes no request, so the app starts offline, even with an expired token. */
export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {platform}) => {
    const token = await platform.tokenStorage.getToken();
    const credentials = token === null ? null : parseToken(token);
    const user =
      credentials &&
      (await readCachedUser(platform.keyValueStorage, credentials.userId));
    dispatch(sessionRestored({credentials, user}));
  };

export const acceptToken =
  (token: string): AppThunk =>
  dispatch => {
    const credentials = parseToken(token);
    if (credentials === null) {
      throw new Error('token is not a JWT with the claims sub and exp');
    }
    dispatch(credentialsReceived(credentials));
  };

export const renewTokenIfDue =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {serverClock}) => {
    const credentials = selectCredentials(getState());
    if (
      credentials === null ||
      !isRenewalDue(credentials, serverClock.getTime())
    ) {
      return;
    }
    const {data} = await dispatch(
      generatedApi.endpoints.renewSession.initiate(),
    );
    // The user can sign out while the request is pending.
    if (data !== undefined && selectCredentials(getState()) === credentials) {
      dispatch(acceptToken(data.token));
    }
  };

export const endSession =
  (reason: SessionEndReason): AppThunk =>
  (dispatch, getState) => {
    const credentials = selectCredentials(getState());
    if (credentials !== null) {
      dispatch(sessionEnded({userId: credentials.userId, reason}));
    }
  };

/**
 * Ends the session at once, then waits for the server to revoke it. The request
 * bypasses RTK Query, whose pending requests are aborted when a session ends.
 */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {httpClient}) => {
    const revocation = httpClient.sendRequest({
      url: '/auth/sign-out',
      method: 'POST',
    });
    dispatch(endSession('signedOut'));
    await revocation;
  };
