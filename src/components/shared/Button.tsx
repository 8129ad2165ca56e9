import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {usePendingAction} from '../../hooks/usePendingAction';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {ColorName} from '../../theme/colors';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  tinted: 'accent',
  inverse: 'surface',
  text: 'accent',
  destructive: 'onAccent',
  destructiveText: 'error',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** If it returns a promise, the button shows progress until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For layout only. */
  style?: StyleProp<ViewStyle>;
}

function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {isPending, runAction} = usePendingAction(onPress);
  const isBusy = isLoading || isPending;
  const isCompact = size === 'compact';
  const isFlat = variant === 'text' || variant === 'destructiveText';
  const color = isDisabled ? 'secondary' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlat ? isCompact && styles.flush : styles[variant],
        isDisabled && !isFlat && styles.disabled,
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size="md" color={color} />}
      <AppText
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.row,
    },
    compact: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
    },
    flush: {paddingHorizontal: 0},
    primary: {backgroundColor: colors.accent},
    secondary: {borderWidth: sizes.border, borderColor: colors.accent},
    tinted: {backgroundColor: colors.accentTint},
    inverse: {backgroundColor: colors.text},
    destructive: {backgroundColor: colors.error},
    disabled: {backgroundColor: colors.input, borderColor: colors.input},
    label: {flexShrink: 1},
  });

export default Button;
