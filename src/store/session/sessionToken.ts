import {jwtDecode} from 'jwt-decode';
import * as v from 'valibot';

const RENEWAL_THRESHOLD_MS = 7 * 24 * 60 * 60 * 1000;

const claimsSchema = v.object({sub: v.string(), exp: v.number()});

export interface Credentials {
  token: string;
  userId: string;
  /** Milliseconds since the epoch. */
  expiresAt: number;
}

/** Returns null unless `token` is a JWT with `sub` and `exp`. An expired token is accepted. */
export function parseToken(token: string): Credentials | null {
  try {
    const {sub, exp} = v.parse(claimsSchema, jwtDecode(token));
    return {token, userId: sub, expiresAt: exp * 1000};
  } catch {
    return null;
  }
}

export function isRenewalDue({expiresAt}: Credentials, now: number): boolean {
  return expiresAt - now < RENEWAL_THRESHOLD_MS;
}
