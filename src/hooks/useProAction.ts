import {useNavigation} from '@react-navigation/native';
import {addListener} from '@reduxjs/toolkit';
import {useEffect, useRef} from 'react';
import type {LimitName} from '../services/generatedApi';
import {goProClosed} from '../store/pro/proRequired';
import {selectCurrentUser} from '../store/session/sessionSlice';
import {useAppDispatch} from './useAppDispatch';
import {useAppSelector} from './useAppSelector';

/**
 * Defers `action` until Go Pro closes: it runs if the user became Pro there, and is
 * discarded otherwise. The calling component must stay mounted meanwhile.
 */
export function useProAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  limit?: LimitName,
) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isPro = useAppSelector(state => selectCurrentUser(state)?.isPro);
  const latestAction = useRef(action);
  const removeListener = useRef<(() => void) | null>(null);

  useEffect(() => {
    latestAction.current = action;
  });
  useEffect(() => () => removeListener.current?.(), []);

  /** For a request that failed with a Pro error, which has already opened Go Pro. */
  function resumeAfterPurchase(...args: Args) {
    removeListener.current?.();
    removeListener.current = dispatch(
      addListener({
        actionCreator: goProClosed,
        effect: async ({payload}, {unsubscribe}) => {
          unsubscribe();
          if (payload.hasUpgraded) {
            await latestAction.current(...args);
          }
        },
      }),
    );
  }

  function openGoPro(...args: Args) {
    resumeAfterPurchase(...args);
    navigation.navigate('GoPro', {limit});
  }

  /** Runs `action` at once for a Pro user, and opens Go Pro for any other. */
  function runWithPro(...args: Args) {
    return isPro ? action(...args) : openGoPro(...args);
  }

  return {runWithPro, openGoPro, resumeAfterPurchase};
}
