import {useTranslation} from 'react-i18next';
import type {NearbySafeZone, SafeZone} from '../services/generatedApi';
import {joinDetails} from '../utils/text';
import {useFormatters} from './useFormatters';

const METERS_PER_KILOMETER = 1000;
const OWN_DISTANCE_STEP_METERS = 100;

/** A region's centre is approximate, so a finer distance would be false precision. */
function roundOwnDistance(meters: number): number {
  const stepCount = Math.round(meters / OWN_DISTANCE_STEP_METERS);
  return Math.max(stepCount, 1) * OWN_DISTANCE_STEP_METERS;
}

export function useZoneText(partnerName: string) {
  const {t} = useTranslation('offer');
  const {formatDistance} = useFormatters();

  function describeZone({
    category,
    distanceMeters,
    counterpartyDistanceKm,
  }: SafeZone & Partial<NearbySafeZone>): string {
    return joinDetails([
      t(`zone.categories.${category}`),
      distanceMeters !== undefined &&
        t('zone.ownDistance', {
          distance: formatDistance(roundOwnDistance(distanceMeters)),
        }),
      counterpartyDistanceKm !== undefined &&
        t('zone.partnerDistance', {
          name: partnerName,
          // The server rounds to whole kilometers, so 0 means "within 1 km".
          distance: formatDistance(
            Math.max(counterpartyDistanceKm, 1) * METERS_PER_KILOMETER,
          ),
        }),
    ]);
  }

  return {describeZone};
}
