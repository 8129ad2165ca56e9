import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it undefined for a chip that acts and has no selected state. */
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  /** A theme colour value for a leading dot. */
  dotColor?: string;
  /** Adds the chevron of a chip that opens a picker. */
  hasMenu?: boolean;
  accessibilityLabel?: string;
}

function Chip({
  label,
  onPress,
  isSelected,
  isDisabled = false,
  icon,
  dotColor,
  hasMenu = false,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'onAccent' : 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      // VoiceOver and TalkBack have selected buttons; ARIA has none.
      accessibilityState={{selected: isSelected}}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotColor !== undefined && (
          <View style={[styles.dot, {backgroundColor: dotColor}]} />
        )}
        {icon && (
          <Icon
            name={icon}
            size="sm"
            color={isSelected ? 'onAccent' : 'accent'}
          />
        )}
        <AppText
          variant="chip"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size="sm" color={color} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({colors, opacity, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      flexShrink: 1,
      justifyContent: 'center',
    },
    chip: {
      minHeight: sizes.chip,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
      borderWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: {backgroundColor: colors.accent, borderColor: colors.accent},
    disabled: {opacity: opacity.disabled},
    dot: {
      width: sizes.dot,
      height: sizes.dot,
      marginRight: spacing.xxs,
      borderRadius: radii.pill,
    },
    label: {flexShrink: 1},
  });

export default Chip;
