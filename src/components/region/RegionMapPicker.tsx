import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlaceLookup} from '../../hooks/usePlaceLookup';
import {usePlatform} from '../../hooks/usePlatform';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import type {Coordinates} from '../../types/platformServices';
import {findLargestCity, loadCities} from '../../utils/cities';
import {getRegionCircle, type Place} from '../../utils/region';
import {fitCircle} from '../../utils/viewport';
import PositionPicker from '../map/PositionPicker';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import RadiusField from './RadiusField';

interface RegionMapPickerProps {
  /** Defaults to the largest city of the device's country. */
  initialPosition: Coordinates | null;
  initialRadiusKm: number;
  onConfirm: (place: Place, radiusKm: number) => void;
}

function RegionMapPicker({
  initialPosition,
  initialRadiusKm,
  onConfirm,
}: RegionMapPickerProps) {
  const {t} = useTranslation('map');
  const styles = useThemedStyles(createStyles);
  const {locale} = usePlatform();
  const findPlace = usePlaceLookup();
  const [radiusKm, setRadiusKm] = useState(initialRadiusKm);
  const [viewport, setViewport] = useState(() => {
    const center =
      initialPosition ??
      findLargestCity(loadCities(), locale.getLocale().countryCode);
    return fitCircle(getRegionCircle(center, radiusKm));
  });
  const place = findPlace(viewport);

  function changeRadius(nextRadiusKm: number) {
    setRadiusKm(nextRadiusKm);
    setViewport(fitCircle(getRegionCircle(viewport, nextRadiusKm)));
  }

  return (
    <>
      <PositionPicker
        viewport={viewport}
        onViewportChange={setViewport}
        circleRadiusMeters={getRegionCircle(viewport, radiusKm).radiusMeters}
      />
      <View style={styles.form}>
        <View>
          <AppText aria-live="polite" variant="bodyStrong" numberOfLines={1}>
            {place.name}
          </AppText>
          <AppText variant="metadata" color="secondary">
            {t('pickerHint')}
          </AppText>
        </View>
        <RadiusField radiusKm={radiusKm} onChange={changeRadius} />
        <Button
          label={t('regions.confirmPosition')}
          onPress={() => onConfirm(place, radiusKm)}
        />
      </View>
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    form: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });

export default RegionMapPicker;
