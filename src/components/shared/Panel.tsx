import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import Touchable from './Touchable';

interface PanelProps {
  /** `none` suits a panel of `ListRow` children. */
  padding?: 'regular' | 'none';
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Panel({
  padding = 'regular',
  onPress,
  accessibilityLabel,
  style,
  children,
}: PanelProps) {
  const styles = useThemedStyles(createStyles);
  const panelStyle = [
    styles.panel,
    padding === 'regular' && styles.padded,
    style,
  ];

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={panelStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={panelStyle}>{children}</View>
  );
}

const createStyles = ({colors, radii, shadows, spacing}: Theme) =>
  StyleSheet.create({
    panel: {
      borderRadius: radii.row,
      backgroundColor: colors.surface,
      boxShadow: shadows.raised,
    },
    padded: {padding: spacing.md},
  });

export default Panel;
