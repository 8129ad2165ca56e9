const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;

/** Exponential backoff. `jitter`, from 0 to 1, shortens the delay by up to half. */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = INITIAL_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_DELAY_MS) * (1 - jitter / 2);
}
