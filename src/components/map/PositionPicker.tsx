import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import type {GeoCircle} from '../../types/platformServices';
import Icon from '../shared/Icon';
import AppMap from './AppMap';

interface PositionPickerProps {
  /** Its center is the picked position, unrounded. */
  viewport: GeoCircle;
  onViewportChange: (viewport: GeoCircle) => void;
  /** Draws a circle around the position. */
  circleRadiusMeters?: number;
  style?: StyleProp<ViewStyle>;
}

/** The user moves the map under a fixed pin. Keep it out of scroll views, which take its drags. */
function PositionPicker({
  circleRadiusMeters,
  ...mapProps
}: PositionPickerProps) {
  const styles = useThemedStyles(createStyles);
  const circles =
    circleRadiusMeters === undefined
      ? []
      : [{...mapProps.viewport, radiusMeters: circleRadiusMeters}];

  return (
    <AppMap {...mapProps} circles={circles}>
      <View style={styles.pin}>
        <Icon name="map-marker" size="xxl" color="accent" />
      </View>
    </AppMap>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    pin: {
      position: 'absolute',
      bottom: '50%',
      alignSelf: 'center',
      // The glyph's tip is above the bottom of its box.
      marginBottom: -spacing.xs,
      height: sizes.icon.xxl,
      pointerEvents: 'none',
    },
  });

export default PositionPicker;
