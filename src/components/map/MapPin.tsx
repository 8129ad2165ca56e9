import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {ColorName} from '../../theme/colors';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Icon, {type IconName} from '../shared/Icon';

interface MapPinProps {
  icon?: IconName;
  text?: string;
  color?: 'accent' | 'success' | 'secondary';
  /** Draws `color` as the background instead of the foreground. */
  isFilled?: boolean;
}

/** The `content` of a map marker. */
function MapPin({icon, text, color = 'accent', isFilled = false}: MapPinProps) {
  const styles = useThemedStyles(createStyles);
  const foreground: ColorName = isFilled ? 'onAccent' : color;

  return (
    // A flattened view would give the native marker no size.
    <View collapsable={false} style={styles.touchTarget}>
      <View style={[styles.pin, isFilled && styles[color]]}>
        {icon && <Icon name={icon} size="md" color={foreground} />}
        {text !== undefined && (
          <AppText variant="secondaryStrong" color={foreground}>
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

const createStyles = ({colors, radii, shadows, sizes, spacing}: Theme) =>
  StyleSheet.create({
    touchTarget: {padding: (sizes.touchTarget - sizes.mapPin) / 2},
    pin: {
      minWidth: sizes.mapPin,
      minHeight: sizes.mapPin,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      paddingHorizontal: spacing.xs + spacing.xxs,
      borderRadius: radii.pill,
      borderWidth: sizes.borderThick,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    accent: {backgroundColor: colors.accent},
    success: {backgroundColor: colors.success},
    secondary: {backgroundColor: colors.secondary},
  });

export default MapPin;
