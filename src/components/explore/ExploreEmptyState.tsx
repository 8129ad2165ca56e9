import {useTranslation} from 'react-i18next';
import {useRadiusWidening} from '../../hooks/useRadiusWidening';
import type {Region} from '../../services/generatedApi';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';

interface ExploreEmptyStateProps {
  /** The region to describe and to widen. */
  region: Region;
  hasFilters: boolean;
  onClearFilters: () => void;
  onPublish: () => void;
}

function ExploreEmptyState({
  region,
  hasFilters,
  onClearFilters,
  onPublish,
}: ExploreEmptyStateProps) {
  const {t} = useTranslation('market');
  const widening = useRadiusWidening(region);

  return (
    <EmptyState
      icon={hasFilters ? 'magnify' : 'map-marker-radius-outline'}
      title={t(hasFilters ? 'explore.noMatchTitle' : 'explore.emptyTitle')}
      message={t(
        hasFilters ? 'explore.noMatchMessage' : 'explore.emptyMessage',
        {radiusKm: region.radiusKm, region: region.name},
      )}>
      {widening && <Button {...widening} icon="arrow-expand-all" />}
      {hasFilters ? (
        <Button
          label={t('explore.clearFilters')}
          variant="text"
          onPress={onClearFilters}
        />
      ) : (
        <Button
          label={t('explore.publish')}
          variant="text"
          icon="plus"
          onPress={onPublish}
        />
      )}
    </EmptyState>
  );
}

export default ExploreEmptyState;
