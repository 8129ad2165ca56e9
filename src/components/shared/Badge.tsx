import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {type Tone, tones} from '../../theme/tones';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

function Badge({label, tone = 'neutral', icon}: BadgeProps) {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {foreground, background} = tones[tone];

  return (
    <View
      style={[
        styles.badge,
        tone === 'solid' && styles.counter,
        {backgroundColor: colors[background]},
      ]}>
      {icon && <Icon name={icon} size="xs" color={foreground} />}
      <AppText variant="badge" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    badge: {
      minHeight: sizes.badge,
      minWidth: sizes.badge,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      paddingHorizontal: spacing.xs + spacing.xxs,
      borderRadius: radii.badge,
    },
    counter: {borderRadius: radii.pill},
  });

export default Badge;
