import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Region} from '../../services/generatedApi';
import {joinDetails} from '../../utils/text';
import RegionListSheet from '../region/RegionListSheet';
import Chip from '../shared/Chip';

interface RegionChipProps {
  /** Undefined while Explore shows several regions. */
  region: Region | undefined;
  onSelect: (regionId: string | null) => void;
}

function RegionChip({region, onSelect}: RegionChipProps) {
  const {t} = useTranslation('map');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = region
    ? joinDetails([
        region.name,
        t('regions.radius', {radiusKm: region.radiusKm}),
      ])
    : t('regions.title');

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('regions.change', {region: label})}
        icon={region ? 'map-marker' : 'map-marker-multiple'}
        hasMenu
        onPress={() => setIsSheetVisible(true)}
      />
      <RegionListSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        selectedRegionId={region?.id ?? null}
        onSelect={onSelect}
      />
    </>
  );
}

export default RegionChip;
