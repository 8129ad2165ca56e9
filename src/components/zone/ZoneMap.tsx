import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {getDistanceMeters} from '../../utils/distance';
import {fitPositions} from '../../utils/viewport';
import AppMap from '../map/AppMap';
import MapPin from '../map/MapPin';
import Button from '../shared/Button';
import IconTile from '../shared/IconTile';
import ListRow from '../shared/ListRow';
import {CATEGORY_ICONS} from './categoryIcons';
import type {ZoneOptionsProps} from './ZoneList';

const MIN_VIEWPORT_RADIUS_METERS = 1000;
const INITIAL_ZONE_COUNT = 6;

/** Opens on `selectedZone` and its nearest neighbours. A pin previews its zone, and the button selects it. */
function ZoneMap({
  zones,
  selectedZone,
  describeZone,
  onSelect,
}: ZoneOptionsProps) {
  const {t} = useTranslation('zones');
  const styles = useThemedStyles(createStyles);
  const [previewedZone, setPreviewedZone] = useState(selectedZone);
  const [viewport, setViewport] = useState(() => {
    const nearestZones = [...zones]
      .sort(
        (first, second) =>
          getDistanceMeters(selectedZone, first) -
          getDistanceMeters(selectedZone, second),
      )
      .slice(0, INITIAL_ZONE_COUNT);
    return fitPositions(nearestZones, MIN_VIEWPORT_RADIUS_METERS);
  });

  const markers = zones.map(zone => {
    const isSelected = zone.id === previewedZone.id;
    return {
      id: zone.id,
      lat: zone.lat,
      lng: zone.lng,
      label: zone.name,
      content: (
        <MapPin
          icon={CATEGORY_ICONS[zone.category]}
          color="success"
          isFilled={isSelected}
        />
      ),
      isSelected,
      onPress: () => setPreviewedZone(zone),
    };
  });

  return (
    <>
      <AppMap
        viewport={viewport}
        onViewportChange={setViewport}
        markers={markers}
        style={styles.map}
      />
      <ListRow
        title={previewedZone.name}
        subtitle={describeZone(previewedZone)}
        leading={
          <IconTile
            icon={CATEGORY_ICONS[previewedZone.category]}
            tone="success"
          />
        }
      />
      <Button
        label={t('picker.select')}
        onPress={() => onSelect(previewedZone)}
        style={styles.button}
      />
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    map: {flex: 1, marginTop: spacing.sm, marginBottom: spacing.xs},
    button: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
  });

export default ZoneMap;
