import {createAction, isRejectedWithValue} from '@reduxjs/toolkit';
import {isProError} from '../../services/apiError';
import type {LimitName} from '../../services/generatedApi';
import type {AppStartListening} from '../types';
import {expirePro} from './expirePro';

/** Opens Go Pro. `limit` names the free limit that was reached, if any. */
export const proRequired = createAction<{limit?: LimitName}>('pro/required');

/** Resumes or discards the actions that `useProAction` deferred. */
export const goProClosed = createAction<{hasUpgraded: boolean}>('pro/closed');

export function registerProListeners(startListening: AppStartListening) {
  startListening({
    matcher: isRejectedWithValue(),
    effect: (action, {dispatch}) => {
      if ('payload' in action && isProError(action.payload)) {
        // A refund can end Pro before `proExpiresAt`.
        dispatch(expirePro());
        dispatch(proRequired({limit: action.payload.limit}));
      }
    },
  });
}
