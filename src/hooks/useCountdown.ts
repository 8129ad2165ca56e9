import {useEffect, useState} from 'react';

const SECOND_MS = 1000;

/** Counts down from mount or the last `restart`. Time in the background counts. */
export function useCountdown(durationSeconds: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.max(0, Math.floor((now - startedAt) / SECOND_MS));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  return {remainingSeconds, restart: () => setStartedAt(Date.now())};
}
