import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';
import type {Unsubscribe} from '../../types/platformServices';
import type {AppThunk} from '../types';
import {
  appForegrounded,
  connectionRestored,
  networkChanged,
  selectIsNetworkAvailable,
} from './connectionSlice';

/** Reports network and foreground changes to the store. Unsubscribing also closes the socket. */
export const watchDevice =
  (): AppThunk<Unsubscribe> =>
  (dispatch, getState, {platform, socket}) =>
    setupListeners(dispatch, (_dispatch, queryActions) => {
      const unsubscribeFromNetwork = platform.connectivity.subscribe(
        isConnected => {
          if (isConnected === selectIsNetworkAvailable(getState())) {
            return;
          }
          dispatch(networkChanged(isConnected));
          if (isConnected) {
            dispatch(queryActions.onOnline());
            dispatch(connectionRestored());
          } else {
            dispatch(queryActions.onOffline());
          }
        },
      );

      const appStateSubscription = AppState.addEventListener(
        'change',
        status => {
          if (status === 'active') {
            dispatch(queryActions.onFocus());
            dispatch(appForegrounded());
          } else {
            dispatch(queryActions.onFocusLost());
          }
        },
      );

      return () => {
        unsubscribeFromNetwork();
        appStateSubscription.remove();
        socket.disconnect();
      };
    });
