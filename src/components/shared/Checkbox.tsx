import {StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function Checkbox({label, isChecked, onChange}: CheckboxProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'accent' : 'secondary'}
      />
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    label: {flex: 1},
  });

export default Checkbox;
