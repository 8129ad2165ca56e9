import {getErrorCode} from '../services/apiError';
import {useListSafeZonesQuery} from '../services/generatedApi';
import {useHomeRegion} from './useHomeRegion';

/** The zones near the user's home region, fairest to both parties first. `zones` is undefined until they load. */
export function useSafeZones(partnerId: string) {
  const {region} = useHomeRegion();
  const {currentData, error, isFetching, refetch} = useListSafeZonesQuery({
    lat: region.lat,
    lng: region.lng,
    counterpartyId: partnerId,
  });

  return {
    zones: currentData?.items,
    errorCode: error === undefined || isFetching ? null : getErrorCode(error),
    refetch,
  };
}

export type SafeZoneList = ReturnType<typeof useSafeZones>;
