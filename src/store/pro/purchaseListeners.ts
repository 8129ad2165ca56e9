import {isAnyOf} from '@reduxjs/toolkit';
import {
  appForegrounded,
  connectionRestored,
} from '../connection/connectionSlice';
import {socketReady} from '../connection/socketActions';
import {sessionStarted} from '../session/sessionActions';
import type {AppStartListening} from '../types';
import {loadUnfinishedPurchase} from './purchaseStorage';
import {finishPurchase} from './purchaseThunks';

export function registerPurchaseListeners(startListening: AppStartListening) {
  startListening({
    actionCreator: sessionStarted,
    effect: async ({payload}, {dispatch}) => {
      await dispatch(loadUnfinishedPurchase(payload.userId));
      await dispatch(finishPurchase());
    },
  });

  // `socketReady` also signals that the server is back after an outage.
  startListening({
    matcher: isAnyOf(appForegrounded, connectionRestored, socketReady),
    effect: async (_action, {dispatch}) => {
      await dispatch(finishPurchase());
    },
  });
}
