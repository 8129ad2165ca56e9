import {isAnyOf} from '@reduxjs/toolkit';
import {generatedApi} from '../../services/generatedApi';
import {
  appForegrounded,
  connectionRestored,
} from '../connection/connectionSlice';
import {
  collectionChanged,
  socketReady,
  tradeStateChanged,
} from '../connection/socketActions';
import {sessionStarted} from '../session/sessionActions';
import type {AppStartListening} from '../types';
import {
  deltaApplied,
  editsQueued,
  noticeChanged,
  pricesApplied,
  resultsReceived,
} from './collectionSlice';
import {syncCollection} from './syncCollection';

export function registerCollectionListeners(startListening: AppStartListening) {
  startListening({
    matcher: isAnyOf(editsQueued, resultsReceived, deltaApplied, pricesApplied),
    effect: async (action, {dispatch, getState, extra}) => {
      const {userId, snapshot, queue} = getState().collection;
      if (userId === null) {
        return;
      }
      try {
        await extra.collection.storage.writeCollection(userId, {
          snapshot,
          queue,
        });
      } catch (error) {
        extra.platform.crashReporter.reportError(error);
        if (editsQueued.match(action)) {
          dispatch(noticeChanged({type: 'storageFailed'}));
        }
      }
    },
  });

  startListening({
    matcher: isAnyOf(
      sessionStarted,
      editsQueued,
      connectionRestored,
      appForegrounded,
      socketReady,
      collectionChanged,
      tradeStateChanged,
    ),
    effect: (_action, {dispatch}) => {
      dispatch(syncCollection());
    },
  });

  startListening({
    matcher: isAnyOf(resultsReceived, collectionChanged, tradeStateChanged),
    effect: (_action, {dispatch}) => {
      dispatch(generatedApi.util.invalidateTags(['Stats']));
    },
  });
}
