import type {Region} from 'react-native-maps';
import type {GeoCircle} from '../types/platformServices';
import {
  getMetersPerLongitudeDegree,
  METERS_PER_DEGREE,
} from '../utils/viewport';

export function toMapRegion({lat, lng, radiusMeters}: GeoCircle): Region {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: (2 * radiusMeters) / METERS_PER_DEGREE,
    longitudeDelta: (2 * radiusMeters) / getMetersPerLongitudeDegree(lat),
  };
}

export function toViewport(region: Region): GeoCircle {
  // `longitudeDelta` is negative across the antimeridian.
  const longitudeSpan = (region.longitudeDelta + 360) % 360;
  const widthMeters =
    longitudeSpan * getMetersPerLongitudeDegree(region.latitude);
  const heightMeters = region.latitudeDelta * METERS_PER_DEGREE;
  return {
    lat: region.latitude,
    lng: region.longitude,
    radiusMeters: Math.min(widthMeters, heightMeters) / 2,
  };
}
