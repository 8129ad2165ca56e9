import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import type {LocationResult} from '../types/platformServices';
import {usePlatform} from './usePlatform';

/** Watches the location while `isEnabled`. `result` is null until the first report of each watch. */
export function usePreciseLocation(isEnabled: boolean) {
  const {location} = usePlatform();
  const [result, setResult] = useState<LocationResult | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const isInSettings = useRef(false);

  const restartWatch = useCallback(
    () => setAttemptCount(count => count + 1),
    [],
  );

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const unsubscribe = location.watchPreciseLocation(setResult);
    return () => {
      unsubscribe();
      setResult(null);
    };
  }, [location, isEnabled, attemptCount]);

  // Android's permission prompt also changes the app state, so restarting on
  // every return to the foreground would prompt in a loop.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active' && isInSettings.current) {
        isInSettings.current = false;
        restartWatch();
      }
    });
    return () => subscription.remove();
  }, [restartWatch]);

  function openSettings() {
    isInSettings.current = true;
    return location.openSettings();
  }

  return {result, restartWatch, openSettings};
}
