import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useMeasuredToastClearance} from '../../hooks/useToastClearance';
import type {Theme} from '../../theme/theme';

interface ActionBarProps {
  direction?: 'column' | 'row';
  children: ReactNode;
}

/** The last child of a `Screen`. It stays above the keyboard and the home bar. */
function ActionBar({direction = 'column', children}: ActionBarProps) {
  const {spacing} = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const measureClearance = useMeasuredToastClearance();

  return (
    <View
      onLayout={measureClearance}
      style={[
        styles.bar,
        {flexDirection: direction, paddingBottom: insets.bottom + spacing.md},
      ]}>
      {children}
    </View>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    bar: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
    },
  });

export default ActionBar;
