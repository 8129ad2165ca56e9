import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';

interface LabeledDividerProps {
  label: string;
}

function LabeledDivider({label}: LabeledDividerProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <AppText variant="metadata" color="secondary">
        {label}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const createStyles = ({colors, sizes, spacing}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    line: {flex: 1, height: sizes.border, backgroundColor: colors.border},
  });

export default LabeledDivider;
