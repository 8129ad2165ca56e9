import type {MapPin} from '../services/generatedApi';
import type {Coordinates} from '../types/platformServices';
import {getDistanceMeters} from './distance';

/** About 60 points on a phone, as a fraction of the viewport's radius. */
const CLUSTER_DISTANCE_RATIO = 0.32;

/** Located at its largest pin. */
export interface PinCluster extends MapPin {
  pins: MapPin[];
}

export function getPositionKey({lat, lng}: Coordinates): string {
  return `${lat},${lng}`;
}

/** Merges the pins that would overlap in a viewport of `viewportRadiusMeters`. */
export function clusterPins(
  pins: MapPin[],
  viewportRadiusMeters: number,
): PinCluster[] {
  // Half zoom levels keep the clusters stable while panning alters the radius slightly.
  const steppedRadiusMeters =
    2 ** (Math.round(2 * Math.log2(viewportRadiusMeters)) / 2);
  const maxMeters = steppedRadiusMeters * CLUSTER_DISTANCE_RATIO;
  const sortedPins = [...pins].sort(
    (first, second) =>
      second.count - first.count ||
      first.lat - second.lat ||
      first.lng - second.lng,
  );
  const clusters: PinCluster[] = [];
  for (const pin of sortedPins) {
    const cluster = clusters.find(
      candidate => getDistanceMeters(candidate, pin) < maxMeters,
    );
    if (cluster === undefined) {
      clusters.push({...pin, pins: [pin]});
    } else {
      cluster.count += pin.count;
      cluster.pins.push(pin);
    }
  }
  return clusters;
}
