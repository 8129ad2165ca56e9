import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded} from '../session/sessionActions';
import {socketDisconnected, socketFailed, socketReady} from './socketActions';

interface ConnectionState {
  isNetworkAvailable: boolean;
  /** `failed` needs a failed attempt, so a drop that reconnects at once shows no banner. */
  socketStatus: 'pending' | 'ready' | 'failed';
}

const initialState: ConnectionState = {
  isNetworkAvailable: true,
  socketStatus: 'pending',
};

/** The device regained its network. */
export const connectionRestored = createAction('connection/restored');
/** The app returned from the background. */
export const appForegrounded = createAction('connection/appForegrounded');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isNetworkAvailable = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(socketReady, state => {
        state.socketStatus = 'ready';
      })
      .addCase(socketFailed, state => {
        state.socketStatus = 'failed';
      })
      .addCase(socketDisconnected, state => {
        state.socketStatus = 'pending';
      })
      .addCase(sessionEnded, state => {
        state.socketStatus = 'pending';
      }),
  selectors: {
    selectIsNetworkAvailable: state => state.isNetworkAvailable,
    selectIsOnline: state =>
      state.isNetworkAvailable && state.socketStatus !== 'failed',
    selectIsSocketReady: state => state.socketStatus === 'ready',
  },
});

export const {networkChanged} = connectionSlice.actions;
export const {selectIsNetworkAvailable, selectIsOnline, selectIsSocketReady} =
  connectionSlice.selectors;
