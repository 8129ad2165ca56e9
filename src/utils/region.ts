import type {Region, RegionInput, User} from '../services/generatedApi';
import type {Coordinates, GeoCircle} from '../types/platformServices';

export const DEFAULT_RADIUS_KM = 25;
export const RADIUS_OPTIONS_KM = [5, 10, 25, 50, 100];

const STEPS_PER_DEGREE = 100;

export interface NamedPosition extends Coordinates {
  name: string;
}

export interface Place extends NamedPosition {
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
}

/** Rounds to 0.01°, about 1 km, so that the exact position never leaves the device. */
export function roundCoordinates({lat, lng}: Coordinates): Coordinates {
  return {
    lat: Math.round(lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    lng: Math.round(lng * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
  };
}

export function buildRegionInput(
  position: NamedPosition,
  radiusKm: number,
): RegionInput {
  return {name: position.name, ...roundCoordinates(position), radiusKm};
}

export function findHomeRegion({
  regions,
  homeRegionId,
}: User): Region | undefined {
  return regions.find(region => region.id === homeRegionId);
}

export function getRegionCircle(
  {lat, lng}: Coordinates,
  radiusKm: number,
): GeoCircle {
  return {lat, lng, radiusMeters: radiusKm * 1000};
}
