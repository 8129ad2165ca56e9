import {generatedApi} from '../../services/generatedApi';
import type {AppStartListening} from '../types';
import {sessionEnded, sessionStarted} from './sessionActions';
import {
  credentialsReceived,
  selectCurrentUser,
  selectSignedInUserId,
  userCached,
} from './sessionSlice';
import {renewTokenIfDue} from './sessionThunks';
import {removeCachedUser, writeCachedUser} from './userCache';

export function registerSessionListeners(startListening: AppStartListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      selectSignedInUserId(state) !== selectSignedInUserId(previousState),
    effect: (_action, {dispatch, getState}) => {
      const userId = selectSignedInUserId(getState());
      if (userId !== null) {
        dispatch(sessionStarted({userId}));
      }
    },
  });

  startListening({
    actionCreator: credentialsReceived,
    effect: ({payload}, {extra: {platform}}) =>
      platform.tokenStorage.setToken(payload.token),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectCurrentUser(state) !== selectCurrentUser(previousState),
    effect: (_action, {dispatch, getState, extra: {platform}}) => {
      const user = selectCurrentUser(getState());
      if (user === null) {
        return removeCachedUser(platform.keyValueStorage);
      }
      // A failed write is reported, and must not keep the user out of the app.
      return writeCachedUser(platform.keyValueStorage, user).finally(() =>
        dispatch(userCached()),
      );
    },
  });

  // `GET /me` runs at startup, on reconnection and on each return to the foreground.
  startListening({
    matcher: generatedApi.endpoints.getMe.matchFulfilled,
    effect: async (_action, listenerApi) => {
      listenerApi.unsubscribe();
      try {
        await listenerApi.dispatch(renewTokenIfDue());
      } finally {
        listenerApi.subscribe();
      }
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, {dispatch, extra: {platform}}) => {
      dispatch(generatedApi.util.resetApiState());
      return platform.tokenStorage.removeToken();
    },
  });
}
