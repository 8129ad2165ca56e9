import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentPlace} from '../../hooks/useCurrentPlace';
import {usePlatform} from '../../hooks/usePlatform';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import type {NamedPosition, Place} from '../../utils/region';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import FormField from '../shared/FormField';
import IconTile from '../shared/IconTile';
import CityList from './CityList';
import RadiusField from './RadiusField';
import RegionMapPicker from './RegionMapPicker';

interface RegionEditorProps {
  place: NamedPosition | null;
  radiusKm: number;
  error?: string;
  onPlaceChange: (place: Place) => void;
  onRadiusChange: (radiusKm: number) => void;
}

/** Picks a region's centre, from the device's location, the city list or the map, and its radius. */
function RegionEditor({
  place,
  radiusKm,
  error,
  onPlaceChange,
  onRadiusChange,
}: RegionEditorProps) {
  const {t} = useTranslation(['settings', 'map']);
  const styles = useThemedStyles(createStyles);
  const {location} = usePlatform();
  const {locatePlace, failure, clearFailure} = useCurrentPlace();
  const [isCityListVisible, setIsCityListVisible] = useState(false);
  const [isMapVisible, setIsMapVisible] = useState(false);

  async function selectCurrentPlace() {
    const currentPlace = await locatePlace();
    if (currentPlace !== null) {
      onPlaceChange(currentPlace);
    }
  }

  function selectCity(city: Place) {
    setIsCityListVisible(false);
    clearFailure();
    onPlaceChange(city);
  }

  function selectMapRegion(mapPlace: Place, mapRadiusKm: number) {
    setIsMapVisible(false);
    clearFailure();
    onPlaceChange(mapPlace);
    onRadiusChange(mapRadiusKm);
  }

  return (
    <View style={styles.editor}>
      <FormField label={t('region.place')} error={error}>
        <View style={styles.place}>
          <IconTile
            icon={place ? 'map-marker-check' : 'map-marker-outline'}
            tone={place ? 'success' : 'neutral'}
          />
          <View style={styles.placeText}>
            <AppText aria-live="polite" variant="bodyStrong">
              {place?.name ?? t('region.noPlace')}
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
          <Button
            variant="tinted"
            size="compact"
            icon="map-outline"
            label={t('map:regions.chooseOnMap')}
            style={styles.action}
            onPress={() => setIsMapVisible(true)}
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
      <RadiusField radiusKm={radiusKm} onChange={onRadiusChange} />
      <BottomSheet
        layout="fill"
        title={t('map:regions.pickerTitle')}
        isVisible={isMapVisible}
        onClose={() => setIsMapVisible(false)}>
        <RegionMapPicker
          initialPosition={place}
          initialRadiusKm={radiusKm}
          onConfirm={selectMapRegion}
        />
      </BottomSheet>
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
