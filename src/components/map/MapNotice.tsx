import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';

interface MapNoticeProps {
  message: string;
  isLoading?: boolean;
  action?: {label: string; onPress: () => void};
}

/** A status above an `AppMap`, clear of its buttons. */
function MapNotice({message, isLoading = false, action}: MapNoticeProps) {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.area}>
      <View style={styles.notice}>
        <View aria-live="polite" style={styles.status}>
          {isLoading && <ActivityIndicator aria-hidden color={colors.accent} />}
          <AppText variant="secondaryStrong" style={styles.message}>
            {message}
          </AppText>
        </View>
        {action && <Button {...action} variant="tinted" size="compact" />}
      </View>
    </View>
  );
}

const createStyles = ({colors, radii, shadows, sizes, spacing}: Theme) =>
  StyleSheet.create({
    area: {
      position: 'absolute',
      top: spacing.md,
      left: spacing.md,
      right: sizes.touchTarget + spacing.xl,
      alignItems: 'flex-start',
      pointerEvents: 'box-none',
    },
    notice: {
      maxWidth: '100%',
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.row,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    status: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    message: {flexShrink: 1},
  });

export default MapNotice;
