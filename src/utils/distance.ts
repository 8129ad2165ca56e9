import type {Coordinates} from '../types/platformServices';
import {formatNumber} from './numbers';

const EARTH_RADIUS_METERS = 6_371_008.8;
const NO_BREAK_SPACE = '\u00a0';

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Metres below 1 km, tenths of a kilometre below 10 km, then whole kilometres. */
export function formatDistance(meters: number, locale: string): string {
  if (Math.round(meters) < 1000) {
    return `${Math.round(meters)}${NO_BREAK_SPACE}m`;
  }
  const tenths = Math.round(meters / 100);
  const fractionDigits = tenths < 100 && tenths % 10 !== 0 ? 1 : 0;
  return `${formatNumber(tenths / 10, locale, fractionDigits)}${NO_BREAK_SPACE}km`;
}
