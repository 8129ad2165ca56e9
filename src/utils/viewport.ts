import type {Coordinates, GeoCircle} from '../types/platformServices';
import {getDistanceMeters} from './distance';

export const METERS_PER_DEGREE = 111_195;

const MIN_RADIUS_METERS = 100;
const MAX_RADIUS_METERS = 2_000_000;
/** The limit of the Web Mercator projection. */
const MAX_LATITUDE = 85;
/** Keeps what a viewport frames clear of the map's edges. */
const FIT_MARGIN = 1.25;

export function clampLatitude(lat: number): number {
  return Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
}

export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** A `factor` below 1 zooms in. */
export function scaleViewport(viewport: GeoCircle, factor: number): GeoCircle {
  const radiusMeters = Math.max(
    MIN_RADIUS_METERS,
    Math.min(MAX_RADIUS_METERS, viewport.radiusMeters * factor),
  );
  return {...viewport, radiusMeters};
}

export function fitCircle(circle: GeoCircle): GeoCircle {
  return scaleViewport(circle, FIT_MARGIN);
}

/** Returns a viewport that shows all `positions`, which must not be empty. */
export function fitPositions(
  positions: Coordinates[],
  minRadiusMeters: number,
): GeoCircle {
  const lats = positions.map(({lat}) => lat);
  const lngs = positions.map(({lng}) => lng);
  const center = {
    lat: (Math.min(...lats) + Math.max(...lats)) / 2,
    lng: (Math.min(...lngs) + Math.max(...lngs)) / 2,
  };
  const distances = positions.map(position =>
    getDistanceMeters(center, position),
  );
  return fitCircle({
    ...center,
    radiusMeters: Math.max(minRadiusMeters, ...distances),
  });
}

/** Returns the bounding box of `circle`. Across the antimeridian, `west` exceeds `east`. */
export function getBounds({lat, lng, radiusMeters}: GeoCircle) {
  const latOffset = radiusMeters / METERS_PER_DEGREE;
  const lngOffset = radiusMeters / getMetersPerLongitudeDegree(lat);
  const spansAllLongitudes = lngOffset >= 180;
  return {
    south: clampLatitude(lat - latOffset),
    north: clampLatitude(lat + latOffset),
    west: spansAllLongitudes ? -180 : wrapLongitude(lng - lngOffset),
    east: spansAllLongitudes ? 180 : wrapLongitude(lng + lngOffset),
  };
}
