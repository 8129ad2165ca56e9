import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';
import Button from './Button';
import type {IconName} from './Icon';

interface SectionLabelProps {
  label: string;
  action?: {label: string; icon?: IconName; onPress: () => void};
}

function SectionLabel({label, action}: SectionLabelProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="label"
        color="secondary"
        style={styles.label}>
        {label}
      </AppText>
      {action && <Button variant="text" size="compact" {...action} />}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    label: {flex: 1},
  });

export default SectionLabel;
