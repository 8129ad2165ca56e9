import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {generatedApi, type User} from '../../services/generatedApi';
import {sessionEnded, type SessionEndReason} from './sessionActions';
import type {Credentials} from './sessionToken';

export type SessionStatus =
  'restoring' | 'signedOut' | 'loadingUser' | 'onboarding' | 'signedIn';

interface SessionState {
  isRestored: boolean;
  credentials: Credentials | null;
  user: User | null;
  /** The screens wait for this, so that an app that was seen signed in can restart offline. */
  isUserCached: boolean;
  /** Why the last session ended, until the next one starts. */
  endReason: SessionEndReason | null;
}

const initialState: SessionState = {
  isRestored: false,
  credentials: null,
  user: null,
  isUserCached: false,
  endReason: null,
};

const {
  getMe,
  updateMe,
  completeOnboarding,
  saveRegion,
  deleteRegion,
  submitPurchase,
  setAvatar,
  deleteAvatar,
} = generatedApi.endpoints;

const isUserResponse = isAnyOf(
  getMe.matchFulfilled,
  updateMe.matchFulfilled,
  completeOnboarding.matchFulfilled,
  saveRegion.matchFulfilled,
  deleteRegion.matchFulfilled,
  submitPurchase.matchFulfilled,
  setAvatar.matchFulfilled,
  deleteAvatar.matchFulfilled,
);

function getSessionStatus({
  isRestored,
  credentials,
  user,
  isUserCached,
}: SessionState): SessionStatus {
  if (credentials === null) {
    return isRestored ? 'signedOut' : 'restoring';
  }
  if (user === null || !isUserCached) {
    return 'loadingUser';
  }
  return user.isOnboarded ? 'signedIn' : 'onboarding';
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (
      _state,
      action: PayloadAction<Pick<SessionState, 'credentials' | 'user'>>,
    ) => ({
      ...action.payload,
      isUserCached: action.payload.user !== null,
      isRestored: true,
      endReason: null,
    }),
    userCached(state) {
      state.isUserCached = state.user !== null;
    },
    proExpired(state) {
      if (state.user !== null) {
        state.user.isPro = false;
      }
    },
    credentialsReceived(state, action: PayloadAction<Credentials>) {
      state.credentials = action.payload;
      state.endReason = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, (_state, action) => ({
        ...initialState,
        isRestored: true,
        endReason: action.payload.reason,
      }))
      .addMatcher(isUserResponse, (state, action) => {
        // A late response can belong to the previous user.
        if (action.payload.id === state.credentials?.userId) {
          state.user = action.payload;
        }
      }),
  selectors: {
    selectSessionStatus: getSessionStatus,
    selectSessionEndReason: state => state.endReason,
    selectCredentials: state => state.credentials,
    selectCurrentUser: state => state.user,
    /** Null until the user is signed in and onboarded. */
    selectSignedInUserId: state =>
      state.user?.isOnboarded ? state.user.id : null,
  },
});

export const {sessionRestored, userCached, proExpired, credentialsReceived} =
  sessionSlice.actions;
export const {
  selectSessionStatus,
  selectSessionEndReason,
  selectCredentials,
  selectCurrentUser,
  selectSignedInUserId,
} = sessionSlice.selectors;
