import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useHomeRegion} from '../../hooks/useHomeRegion';
import {RADIUS_OPTIONS_KM} from '../../utils/region';
import {joinDetails} from '../../utils/text';
import Chip from '../shared/Chip';
import PickerSheet from '../shared/PickerSheet';

function RegionChip() {
  const {t} = useTranslation('market');
  const {region, saveRadius} = useHomeRegion();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = joinDetails([
    region.name,
    t('radius.option', {radiusKm: region.radiusKm}),
  ]);

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('radius.change', {region: label})}
        icon="map-marker"
        hasMenu
        onPress={() => setIsPickerVisible(true)}
      />
      <PickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('radius.title')}
        options={RADIUS_OPTIONS_KM.map(radiusKm => ({
          value: radiusKm,
          label: t('radius.option', {radiusKm}),
        }))}
        value={region.radiusKm}
        onSelect={saveRadius}
      />
    </>
  );
}

export default RegionChip;
