import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {ColorName} from '../../theme/colors';
import type {Theme} from '../../theme/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
}

function ProgressBar({
  label,
  progress,
  color = 'accent',
  trackColor = 'border',
}: ProgressBarProps) {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: colors[trackColor]}]}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const createStyles = ({radii, sizes}: Theme) =>
  StyleSheet.create({
    track: {
      height: sizes.progressBar,
      overflow: 'hidden',
      borderRadius: radii.pill,
    },
    fill: {height: '100%'},
  });

export default ProgressBar;
