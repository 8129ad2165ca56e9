import {useTranslation} from 'react-i18next';
import {useHomeRegion} from '../../hooks/useHomeRegion';
import {RADIUS_OPTIONS_KM} from '../../utils/region';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';

interface ExploreEmptyStateProps {
  hasFilters: boolean;
  onClearFilters: () => void;
}

function ExploreEmptyState({
  hasFilters,
  onClearFilters,
}: ExploreEmptyStateProps) {
  const {t} = useTranslation('market');
  const {region, saveRadius} = useHomeRegion();
  const widerRadiusKm = RADIUS_OPTIONS_KM.find(
    radiusKm => radiusKm > region.radiusKm,
  );

  return (
    <EmptyState
      icon={hasFilters ? 'magnify' : 'map-marker-radius-outline'}
      title={t(hasFilters ? 'explore.noMatchTitle' : 'explore.emptyTitle')}
      message={t(
        hasFilters ? 'explore.noMatchMessage' : 'explore.emptyMessage',
        {radiusKm: region.radiusKm, region: region.name},
      )}>
      {widerRadiusKm !== undefined && (
        <Button
          label={t('explore.widenRadius', {radiusKm: widerRadiusKm})}
          icon="arrow-expand-all"
          onPress={() => saveRadius(widerRadiusKm)}
        />
      )}
      {hasFilters && (
        <Button
          label={t('explore.clearFilters')}
          variant="text"
          onPress={onClearFilters}
        />
      )}
    </EmptyState>
  );
}

export default ExploreEmptyState;
