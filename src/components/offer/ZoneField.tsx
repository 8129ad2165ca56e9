import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SafeZoneList} from '../../hooks/useSafeZones';
import {useTheme} from '../../hooks/useTheme';
import {useZoneText} from '../../hooks/useZoneText';
import type {SafeZone} from '../../services/generatedApi';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import Skeleton from '../shared/Skeleton';
import SkeletonGroup from '../shared/SkeletonGroup';
import ZonePickerSheet from '../zone/ZonePickerSheet';
import ZoneSuggestionSheet from '../zone/ZoneSuggestionSheet';
import TermRow from './TermRow';

interface ZoneFieldProps {
  value: SafeZone | null;
  safeZones: SafeZoneList;
  partnerName: string;
  onChange: (zone: SafeZone) => void;
}

type SheetName = 'picker' | 'suggestion';

function ZoneField({value, safeZones, partnerName, onChange}: ZoneFieldProps) {
  const {t} = useTranslation(['offer', 'zones', 'common', 'errors']);
  const {sizes} = useTheme();
  const {describeZone} = useZoneText(partnerName);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  // The zone of a counteroffer need not be near the user.
  const [initialZone] = useState(value);
  const {zones, errorCode, refetch} = safeZones;
  const options = [...(zones ?? []), initialZone, value]
    .filter(zone => zone !== null)
    .filter(
      (zone, index, all) => all.findIndex(({id}) => id === zone.id) === index,
    );
  const selectedZone = options.find(({id}) => id === value?.id);
  const closeSheet = () => setOpenSheet(null);
  const openSuggestionSheet = () => setOpenSheet('suggestion');

  return (
    <>
      {selectedZone && (
        <TermRow
          icon="shield-check"
          title={selectedZone.name}
          subtitle={describeZone(selectedZone)}
          onPress={() => setOpenSheet('picker')}>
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
        <>
          <Banner
            icon="map-marker-off-outline"
            message={t('zone.noneNearby')}
          />
          <Button
            label={t('zones:suggestion.open')}
            icon="map-marker-plus-outline"
            variant="tinted"
            onPress={openSuggestionSheet}
          />
        </>
      )}
      {!zones && errorCode !== null && (
        <Banner
          tone="error"
          message={t('zone.loadFailed', {cause: t(`errors:${errorCode}`)})}
          action={{label: t('common:actions.retry'), onPress: refetch}}
        />
      )}
      {selectedZone && (
        <ZonePickerSheet
          isVisible={openSheet === 'picker'}
          zones={options}
          selectedZone={selectedZone}
          describeZone={describeZone}
          onSelect={zone => {
            closeSheet();
            onChange(zone);
          }}
          onSuggest={openSuggestionSheet}
          onClose={closeSheet}
        />
      )}
      <ZoneSuggestionSheet
        isVisible={openSheet === 'suggestion'}
        onClose={closeSheet}
      />
    </>
  );
}

export default ZoneField;
