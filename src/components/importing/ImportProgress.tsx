import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import ProgressBar from '../shared/ProgressBar';

interface ImportProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

function ImportProgress({label, progress}: ImportProgressProps) {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText
          aria-live="polite"
          variant="secondaryStrong"
          style={styles.label}>
          {label}
        </AppText>
      </View>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    container: {gap: spacing.md, paddingVertical: spacing.sm},
    status: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    label: {flex: 1},
  });

export default ImportProgress;
