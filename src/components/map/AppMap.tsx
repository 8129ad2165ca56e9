import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {usePlatform} from '../../hooks/usePlatform';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import type {MapViewProps} from '../../types/platformServices';
import {scaleViewport} from '../../utils/viewport';
import IconButton from '../shared/IconButton';

const ZOOM_FACTOR = 2;

interface AppMapProps extends MapViewProps {
  /** Icon buttons below the zoom buttons. */
  controls?: ReactNode;
  /** Replaces the default `flex: 1`. */
  style?: StyleProp<ViewStyle>;
  /** Absolutely positioned overlays. */
  children?: ReactNode;
}

/** The platform's map with zoom buttons. */
function AppMap({controls, style, children, ...mapProps}: AppMapProps) {
  const {t} = useTranslation('map');
  const styles = useThemedStyles(createStyles);
  const {MapView} = usePlatform();
  const {viewport, onViewportChange} = mapProps;

  return (
    <View style={[styles.frame, style ?? styles.fill]}>
      <MapView {...mapProps} />
      <View style={styles.controls}>
        <IconButton
          icon="plus"
          color="text"
          label={t('zoomIn')}
          onPress={() =>
            onViewportChange(scaleViewport(viewport, 1 / ZOOM_FACTOR))
          }
        />
        <IconButton
          icon="minus"
          color="text"
          label={t('zoomOut')}
          onPress={() => onViewportChange(scaleViewport(viewport, ZOOM_FACTOR))}
        />
        {controls}
      </View>
      {children}
    </View>
  );
}

const createStyles = ({colors, radii, shadows, spacing}: Theme) =>
  StyleSheet.create({
    frame: {overflow: 'hidden', backgroundColor: colors.mapLand},
    fill: {flex: 1},
    controls: {
      position: 'absolute',
      top: spacing.md,
      right: spacing.md,
      borderRadius: radii.row,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
  });

export default AppMap;
