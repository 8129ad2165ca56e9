import {isAnyOf} from '@reduxjs/toolkit';
import {generatedApi} from '../../services/generatedApi';
import {sessionEnded, sessionStarted} from '../session/sessionActions';
import {selectSignedInUserId} from '../session/sessionSlice';
import type {AppStartListening} from '../types';
import {
  appForegrounded,
  networkChanged,
  selectIsNetworkAvailable,
} from './connectionSlice';
import {
  messageReceived,
  socketReady,
  socketRejected,
  tradeStateChanged,
} from './socketActions';

const {invalidateTags} = generatedApi.util;

export function registerConnectionListeners(startListening: AppStartListening) {
  startListening({
    matcher: isAnyOf(
      sessionStarted,
      sessionEnded,
      networkChanged,
      appForegrounded,
    ),
    effect: (_action, {getState, extra: {socket}}) => {
      const state = getState();
      if (
        selectSignedInUserId(state) !== null &&
        selectIsNetworkAvailable(state)
      ) {
        socket.connect();
      } else {
        socket.disconnect();
      }
    },
  });

  startListening({
    matcher: isAnyOf(socketReady, tradeStateChanged),
    effect: (_action, {dispatch}) => {
      dispatch(
        invalidateTags(['Trades', 'Me', 'Listings', 'Explore', 'Profiles']),
      );
    },
  });

  startListening({
    actionCreator: messageReceived,
    effect: (_action, {dispatch}) => {
      dispatch(invalidateTags(['Trades']));
    },
  });

  // If the session is gone, `GET /me` answers 401, which signs the user out.
  startListening({
    actionCreator: socketRejected,
    effect: (_action, {dispatch}) => {
      dispatch(invalidateTags(['Me']));
    },
  });
}
