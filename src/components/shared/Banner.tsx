import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {tones} from '../../theme/tones';
import AppText from './AppText';
import Button from './Button';
import Icon, {type IconName} from './Icon';

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface BannerProps {
  message: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  /** `strip` runs edge to edge below a header. */
  variant?: 'inset' | 'strip';
  action?: {label: string; onPress: () => unknown};
}

function Banner({
  message,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  variant = 'inset',
  action,
}: BannerProps) {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {foreground, background} = tones[tone];

  return (
    <View
      style={[
        styles.banner,
        styles[variant],
        {backgroundColor: colors[background], borderColor: colors[foreground]},
      ]}>
      <Icon name={icon} size="md" color={foreground} />
      <AppText
        role="alert"
        variant="chip"
        color={foreground}
        style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" size="compact" {...action} />}
    </View>
  );
}

const createStyles = ({radii, spacing}: Theme) =>
  StyleSheet.create({
    banner: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    inset: {
      paddingHorizontal: spacing.md,
      borderRadius: radii.row,
      borderWidth: StyleSheet.hairlineWidth,
    },
    strip: {paddingHorizontal: spacing.lg},
    message: {flex: 1, paddingVertical: spacing.sm},
  });

export default Banner;
