import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useMeasuredToastClearance} from '../../hooks/useToastClearance';
import type {Theme} from '../../theme/theme';
import Button from './Button';
import type {IconName} from './Icon';

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Set it on screens without a tab bar. */
  hasBottomInset?: boolean;
}

/** The list below needs `sizes.floatingClearance` of bottom padding. */
function FloatingButton({
  label,
  icon,
  onPress,
  hasBottomInset = false,
}: FloatingButtonProps) {
  const {sizes, spacing} = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const measureClearance = useMeasuredToastClearance(
    insets.bottom + (hasBottomInset ? 0 : sizes.tabBar) + spacing.lg,
  );

  return (
    <View
      onLayout={measureClearance}
      style={[
        styles.container,
        hasBottomInset && {marginBottom: insets.bottom},
      ]}>
      <Button
        label={label}
        icon={icon}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const createStyles = ({colors, radii, shadows, spacing}: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.lg,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    button: {borderRadius: radii.pill},
  });

export default FloatingButton;
