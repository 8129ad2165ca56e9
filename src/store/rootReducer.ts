import {combineReducers, type UnknownAction} from '@reduxjs/toolkit';
import {baseApi} from '../services/baseApi';
import {chatSlice} from './chat/chatSlice';
import {collectionSlice} from './collection/collectionSlice';
import {recentCardsSlice} from './collection/recentCardsSlice';
import {connectionSlice} from './connection/connectionSlice';
import {purchaseSlice} from './pro/purchaseSlice';
import {sessionEnded} from './session/sessionActions';
import {sessionSlice} from './session/sessionSlice';
import {settingsSlice} from './settings/settingsSlice';

const combinedReducer = combineReducers({
  api: baseApi.reducer,
  chat: chatSlice.reducer,
  collection: collectionSlice.reducer,
  connection: connectionSlice.reducer,
  purchase: purchaseSlice.reducer,
  recentCards: recentCardsSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

/** A slice is per-user, and reset when the session ends, unless it is named here. */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state !== undefined && sessionEnded.match(action)) {
    // A session listener resets `api`, since that must also abort its requests.
    const {api, connection, settings} = state;
    return combinedReducer({api, connection, settings}, action);
  }
  return combinedReducer(state, action);
}
