import * as v from 'valibot';
import type {PlatformServices, Unsubscribe} from '../types/platformServices';
import {readStoredJson} from './storedJson';

const STORAGE_KEY = 'serverClockOffsetMs';
const TOLERANCE_MS = 1000;

/** Milliseconds since the epoch. `sentAt` and `receivedAt` are device times. */
export interface ClockSample {
  serverTime: number;
  sentAt: number;
  receivedAt: number;
}

export interface ServerClock {
  /** The server's current time, in milliseconds since the epoch. */
  getTime(): number;
  /** Ignores a sample whose `serverTime` is NaN. */
  recordSample(sample: ClockSample): void;
  restoreOffset(): Promise<void>;
  /** Calls `listener` when the offset changes. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createServerClock({
  keyValueStorage,
  crashReporter,
}: Pick<PlatformServices, 'keyValueStorage' | 'crashReporter'>): ServerClock {
  const listeners = new Set<() => void>();
  let offsetMs = 0;

  return {
    getTime: () => Date.now() + offsetMs,

    recordSample({serverTime, sentAt, receivedAt}) {
      // The server stamped the response between `sentAt` and `receivedAt`. An
      // offset that agrees with that is kept, so a slow response adds no jitter.
      const minOffsetMs = serverTime - receivedAt - TOLERANCE_MS;
      const maxOffsetMs = serverTime - sentAt + TOLERANCE_MS;
      if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
        offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
        listeners.forEach(listener => listener());
        keyValueStorage
          .setItem(STORAGE_KEY, JSON.stringify(offsetMs))
          .catch(error => crashReporter.reportError(error));
      }
    },

    async restoreOffset() {
      offsetMs =
        (await readStoredJson(keyValueStorage, STORAGE_KEY, v.number())) ?? 0;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
