import {useMemo} from 'react';
import {
  useGetExploreMapQuery,
  type ExploreListingsApiArg,
} from '../services/generatedApi';
import type {GeoCircle} from '../types/platformServices';
import {clusterPins} from '../utils/pinClusters';
import {getBounds} from '../utils/viewport';

/** The viewport's circle spans the map's width; this covers the height of a tall phone. */
const QUERY_RADIUS_FACTOR = 2.5;

export type ExploreFilters = Pick<
  ExploreListingsApiArg,
  'game' | 'q' | 'condition' | 'finish' | 'set' | 'regionId'
>;

/** The previous pins stay while a request is pending, and go if it fails. */
export function useMapPins(filters: ExploreFilters, viewport: GeoCircle) {
  const {radiusMeters} = viewport;
  const bounds = getBounds({
    ...viewport,
    radiusMeters: radiusMeters * QUERY_RADIUS_FACTOR,
  });
  const {data, currentData, error, isFetching, refetch} = useGetExploreMapQuery(
    {...filters, ...bounds},
    {refetchOnMountOrArgChange: true},
  );
  const page = error === undefined ? data : currentData;
  const clusters = useMemo(
    () => clusterPins(page?.items ?? [], radiusMeters),
    [page, radiusMeters],
  );

  return {clusters, error, isFetching, refetch};
}
