import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useMapPins, type ExploreFilters} from '../../hooks/useMapPins';
import {useRadiusWidening} from '../../hooks/useRadiusWidening';
import type {Region} from '../../services/generatedApi';
import type {MapMarker} from '../../types/platformServices';
import {getPositionKey, type PinCluster} from '../../utils/pinClusters';
import {getRegionCircle} from '../../utils/region';
import {fitCircle, fitPositions} from '../../utils/viewport';
import AppMap from '../map/AppMap';
import MapNotice from '../map/MapNotice';
import MapPin from '../map/MapPin';
import IconButton from '../shared/IconButton';
import PinPreview from './PinPreview';

/** Near enough to separate neighbouring rounded positions. */
const MIN_CLUSTER_ZOOM_METERS = 900;

interface ExploreMapProps {
  filters: ExploreFilters;
  /** The region that the map frames at first. */
  focusedRegion: Region;
  regions: Region[];
  /** Undefined when no filter is set. */
  onClearFilters: (() => void) | undefined;
}

function ExploreMap({
  filters,
  focusedRegion,
  regions,
  onClearFilters,
}: ExploreMapProps) {
  const {t} = useTranslation(['map', 'market', 'common']);
  const getErrorMessage = useErrorMessage();
  const widening = useRadiusWidening(focusedRegion);
  const regionViewport = fitCircle(
    getRegionCircle(focusedRegion, focusedRegion.radiusKm),
  );
  const [viewport, setViewport] = useState(regionViewport);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const {clusters, error, isFetching, refetch} = useMapPins(filters, viewport);
  const selectedPin = clusters
    .flatMap(cluster => cluster.pins)
    .find(pin => getPositionKey(pin) === selectedKey);

  function buildMarker(cluster: PinCluster): MapMarker {
    const {lat, lng, count, pins} = cluster;
    const id = getPositionKey(cluster);
    if (pins.length > 1) {
      return {
        id,
        lat,
        lng,
        label: t('cluster', {count}),
        content: <MapPin isFilled text={String(count)} />,
        onPress: () => setViewport(fitPositions(pins, MIN_CLUSTER_ZOOM_METERS)),
      };
    }
    const isSelected = id === selectedKey;
    return {
      id,
      lat,
      lng,
      isSelected,
      label: t('pin', {count}),
      content: (
        <MapPin icon="cards" text={String(count)} isFilled={isSelected} />
      ),
      onPress: () => setSelectedKey(id),
    };
  }

  function renderNotice() {
    if (isFetching) {
      return <MapNotice isLoading message={t('searching')} />;
    }
    if (error !== undefined) {
      return (
        <MapNotice
          message={getErrorMessage(error)}
          action={{label: t('common:actions.retry'), onPress: refetch}}
        />
      );
    }
    if (clusters.length > 0) {
      return null;
    }
    return onClearFilters ? (
      <MapNotice
        message={t('market:explore.noMatchTitle')}
        action={{
          label: t('market:explore.clearFilters'),
          onPress: onClearFilters,
        }}
      />
    ) : (
      <MapNotice message={t('empty')} action={widening} />
    );
  }

  return (
    <>
      <AppMap
        viewport={viewport}
        onViewportChange={setViewport}
        markers={clusters.map(buildMarker)}
        circles={regions.map(region =>
          getRegionCircle(region, region.radiusKm),
        )}
        onPress={() => setSelectedKey(null)}
        controls={
          <IconButton
            icon="image-filter-center-focus"
            label={t('recenter')}
            onPress={() => setViewport(regionViewport)}
          />
        }>
        {renderNotice()}
      </AppMap>
      {selectedPin && (
        <PinPreview
          key={selectedKey}
          pin={selectedPin}
          filters={filters}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </>
  );
}

export default ExploreMap;
