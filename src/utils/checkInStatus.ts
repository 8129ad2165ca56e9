import type {Trade} from '../services/generatedApi';
import type {
  Coordinates,
  LocationFix,
  LocationResult,
} from '../types/platformServices';
import {getDistanceMeters} from './distance';

export const CHECK_IN_RADIUS_METERS = 200;
const MAX_ACCURACY_METERS = 200;
const MAX_FIX_AGE_MS = 60_000;
const MINUTE_MS = 60_000;
const WINDOW_MS = 120 * MINUTE_MS;
const CHECK_IN_LIFETIME_MS = 30 * MINUTE_MS;

export type CheckInWindow = 'early' | 'open' | 'late';

export type LocationProblem =
  'denied' | 'unavailable' | 'timeout' | 'inaccurate' | 'stale';

export type Proximity =
  | {status: 'locating' | LocationProblem}
  | {status: 'outside'; distanceMeters: number}
  | {status: 'inside'; distanceMeters: number; fix: LocationFix};

export interface CheckInMinutes {
  /** Minutes until the user's check-in lapses; 0 once it has, and null without one. */
  own: number | null;
  partner: number | null;
}

export function getCheckInWindow(
  meetAt: string,
  serverTime: number,
): CheckInWindow {
  const offset = serverTime - Date.parse(meetAt);
  if (Math.abs(offset) <= WINDOW_MS) {
    return 'open';
  }
  return offset < 0 ? 'early' : 'late';
}

/** `deviceTime` is on the clock that stamped the fix, which can differ from the server's. */
export function getProximity(
  result: LocationResult | null,
  zone: Coordinates,
  deviceTime: number,
): Proximity {
  if (result === null) {
    return {status: 'locating'};
  }
  if (result.status !== 'located') {
    return {status: result.status};
  }
  const {fix} = result;
  // Accuracy comes first: with Precise Location off, iOS fixes are also minutes old.
  if (fix.accuracyMeters > MAX_ACCURACY_METERS) {
    return {status: 'inaccurate'};
  }
  if (deviceTime - fix.timestamp > MAX_FIX_AGE_MS) {
    return {status: 'stale'};
  }
  const distanceMeters = getDistanceMeters(fix, zone);
  return distanceMeters <= CHECK_IN_RADIUS_METERS
    ? {status: 'inside', distanceMeters, fix}
    : {status: 'outside', distanceMeters};
}

/** Two check-ins complete a trade only within 30 minutes of each other, and inside the window. */
export function getCheckInMinutes(
  trade: Trade,
  userId: string,
  serverTime: number,
): CheckInMinutes {
  const windowEnd = Date.parse(trade.meetAt) + WINDOW_MS;
  const getMinutesLeft = (checkedInAt: string | null) => {
    if (checkedInAt === null) {
      return null;
    }
    const lapsesAt = Date.parse(checkedInAt) + CHECK_IN_LIFETIME_MS;
    const remainingMs = Math.min(
      Math.min(lapsesAt, windowEnd) - serverTime,
      // `serverTime` is sampled periodically, so it can precede `checkedInAt`.
      CHECK_IN_LIFETIME_MS,
    );
    return Math.max(0, Math.ceil(remainingMs / MINUTE_MS));
  };
  const proposer = getMinutesLeft(trade.proposerCheckInAt);
  const owner = getMinutesLeft(trade.ownerCheckInAt);
  return trade.proposerId === userId
    ? {own: proposer, partner: owner}
    : {own: owner, partner: proposer};
}
