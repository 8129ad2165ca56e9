import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentPlace} from '../../hooks/useCurrentPlace';
import {usePlatform} from '../../hooks/usePlatform';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {RADIUS_OPTIONS_KM, type Place} from '../../utils/region';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import FormField from '../shared/FormField';
import IconTile from '../shared/IconTile';
import SegmentedControl from '../shared/SegmentedControl';
import CityList from './CityList';

interface RegionEditorProps {
  placeName: string | undefined;
  radiusKm: number;
  error?: string;
  onPlaceChange: (place: Place) => void;
  onRadiusChange: (radiusKm: number) => void;
}

/** Picks a region's centre, from the device's location or the city list, and its radius. */
function RegionEditor({
  placeName,
  radiusKm,
  error,
  onPlaceChange,
  onRadiusChange,
}: RegionEditorProps) {
  const {t} = useTranslation('settings');
  const styles = useThemedStyles(createStyles);
  const {location} = usePlatform();
  const {locatePlace, failure, clearFailure} = useCurrentPlace();
  const [isCityListVisible, setIsCityListVisible] = useState(false);
  const radiusOptions = [...new Set([...RADIUS_OPTIONS_KM, radiusKm])]
    .sort((first, second) => first - second)
    .map(option => ({value: String(option), label: String(option)}));

  async function selectCurrentPlace() {
    const place = await locatePlace();
    if (place !== null) {
      onPlaceChange(place);
    }
  }

  function selectCity(city: Place) {
    setIsCityListVisible(false);
    clearFailure();
    onPlaceChange(city);
  }

  return (
    <View style={styles.editor}>
      <FormField label={t('region.place')} error={error}>
        <View style={styles.place}>
          <IconTile
            icon={placeName ? 'map-marker-check' : 'map-marker-outline'}
            tone={placeName ? 'success' : 'neutral'}
          />
          <View style={styles.placeText}>
            <AppText aria-live="polite" variant="bodyStrong">
              {placeName ?? t('region.noPlace')}
            </AppText>
            <AppText variant="metadata" color="secondary">
              {t('region.privacy')}
            </AppText>
          </View>
        </View>
        <View style={styles.actions}>
          <Button
            variant="tinted"
            size="compact"
            icon="crosshairs-gps"
            label={t('region.useLocation')}
            style={styles.action}
            onPress={selectCurrentPlace}
          />
          <Button
            variant="tinted"
            size="compact"
            icon="magnify"
            label={t('region.chooseCity')}
            style={styles.action}
            onPress={() => setIsCityListVisible(true)}
          />
        </View>
        {failure !== null && (
          <Banner
            message={t(`region.failure.${failure}`)}
            action={
              failure === 'denied'
                ? {
                    label: t('region.openSettings'),
                    onPress: () => location.openSettings(),
                  }
                : undefined
            }
          />
        )}
      </FormField>
      <FormField label={t('region.radius')} hint={t('region.radiusHint')}>
        <SegmentedControl
          label={t('region.radius')}
          options={radiusOptions}
          value={String(radiusKm)}
          onChange={value => onRadiusChange(Number(value))}
        />
      </FormField>
      <BottomSheet
        layout="fill"
        title={t('city.title')}
        isVisible={isCityListVisible}
        onClose={() => setIsCityListVisible(false)}>
        <CityList onSelect={selectCity} />
      </BottomSheet>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    editor: {gap: spacing.lg},
    place: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    placeText: {flex: 1},
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    action: {flexGrow: 1},
  });

export default RegionEditor;
