import type {Coordinates, GeoCircle} from '../../../src/types/platformServices';
import {
  clampLatitude,
  getMetersPerLongitudeDegree,
  METERS_PER_DEGREE,
  wrapLongitude,
} from '../../../src/utils/viewport';

export interface Size {
  width: number;
  height: number;
}

export type Projection = ReturnType<typeof createProjection>;

/** An equirectangular projection, true to scale at the viewport's center. */
export function createProjection(viewport: GeoCircle, {width, height}: Size) {
  const pixelsPerMeter = Math.min(width, height) / 2 / viewport.radiusMeters;
  const pixelsPerLat = pixelsPerMeter * METERS_PER_DEGREE;
  const pixelsPerLng =
    pixelsPerMeter * getMetersPerLongitudeDegree(viewport.lat);

  return {
    pixelsPerMeter,
    toPoint: ({lat, lng}: Coordinates) => ({
      x: width / 2 + wrapLongitude(lng - viewport.lng) * pixelsPerLng,
      y: height / 2 - (lat - viewport.lat) * pixelsPerLat,
    }),
    panViewport: (dx: number, dy: number): GeoCircle => ({
      ...viewport,
      lat: clampLatitude(viewport.lat + dy / pixelsPerLat),
      lng: wrapLongitude(viewport.lng - dx / pixelsPerLng),
    }),
  };
}
