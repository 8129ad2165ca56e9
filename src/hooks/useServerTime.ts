import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useAppServices} from './useAppServices';

const DEFAULT_INTERVAL_MS = 30_000;

/** The server's time in milliseconds since the epoch, updated every `intervalMs`. */
export function useServerTime(intervalMs = DEFAULT_INTERVAL_MS): number {
  const {serverClock} = useAppServices();
  const [time, setTime] = useState(serverClock.getTime);

  useEffect(() => {
    const updateTime = () => setTime(serverClock.getTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribeFromClock = serverClock.subscribe(updateTime);
    // Timers are suspended in the background.
    const appStateSubscription = AppState.addEventListener(
      'change',
      updateTime,
    );
    return () => {
      clearInterval(timer);
      unsubscribeFromClock();
      appStateSubscription.remove();
    };
  }, [serverClock, intervalMs]);

  return time;
}
