import {createAction} from '@reduxjs/toolkit';

export type SessionEndReason = 'signedOut' | 'unauthorized' | 'accountDeleted';

/** An onboarded user is signed in: at startup (offline too), after sign-in or after onboarding. */
export const sessionStarted = createAction<{userId: string}>('session/started');

/** Resets every per-user slice. Listeners read the old state with `getOriginalState`. */
export const sessionEnded = createAction<{
  userId: string;
  reason: SessionEndReason;
}>('session/ended');
