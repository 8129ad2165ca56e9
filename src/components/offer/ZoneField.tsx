import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SafeZoneList} from '../../hooks/useSafeZones';
import {useTheme} from '../../hooks/useTheme';
import {useZoneText} from '../../hooks/useZoneText';
import type {SafeZone, SafeZoneCategory} from '../../services/generatedApi';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import type {IconName} from '../shared/Icon';
import PickerSheet from '../shared/PickerSheet';
import Skeleton from '../shared/Skeleton';
import SkeletonGroup from '../shared/SkeletonGroup';
import TermRow from './TermRow';

const CATEGORY_ICONS: Record<SafeZoneCategory, IconName> = {
  store: 'storefront-outline',
  mall: 'shopping-outline',
  police: 'police-badge-outline',
  library: 'book-open-variant',
};

interface ZoneFieldProps {
  value: SafeZone | null;
  safeZones: SafeZoneList;
  partnerName: string;
  onChange: (zone: SafeZone) => void;
}

function ZoneField({value, safeZones, partnerName, onChange}: ZoneFieldProps) {
  const {t} = useTranslation(['offer', 'common', 'errors']);
  const {sizes} = useTheme();
  const {describeZone} = useZoneText(partnerName);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // The zone of a counteroffer need not be near the user.
  const [initialZone] = useState(value);
  const {zones, errorCode, refetch} = safeZones;
  const options = [...(zones ?? []), initialZone, value]
    .filter(zone => zone !== null)
    .filter(
      (zone, index, all) => all.findIndex(({id}) => id === zone.id) === index,
    );
  const selectedZone = options.find(({id}) => id === value?.id);

  return (
    <>
      {selectedZone && (
        <TermRow
          icon="shield-check"
          title={selectedZone.name}
          subtitle={describeZone(selectedZone)}
          onPress={() => setIsPickerVisible(true)}>
          <AppText variant="secondaryStrong" color="accent">
            {t('common:actions.change')}
          </AppText>
        </TermRow>
      )}
      {!selectedZone && !zones && errorCode === null && (
        <SkeletonGroup>
          <Skeleton height={sizes.touchTarget} />
        </SkeletonGroup>
      )}
      {!selectedZone && zones && (
        <Banner icon="map-marker-off-outline" message={t('zone.noneNearby')} />
      )}
      {!zones && errorCode !== null && (
        <Banner
          tone="error"
          message={t('zone.loadFailed', {cause: t(`errors:${errorCode}`)})}
          action={{label: t('common:actions.retry'), onPress: refetch}}
        />
      )}
      <PickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('zone.title')}
        searchPlaceholder={t('zone.search')}
        options={options.map(zone => ({
          value: zone.id,
          label: zone.name,
          description: describeZone(zone),
          icon: CATEGORY_ICONS[zone.category],
        }))}
        value={value?.id ?? null}
        onSelect={zoneId => {
          const zone = options.find(({id}) => id === zoneId);
          if (zone) {
            onChange(zone);
          }
        }}
      />
    </>
  );
}

export default ZoneField;
