import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            {option.icon && <Icon name={option.icon} size="sm" color={color} />}
            <AppText
              variant="secondaryStrong"
              color={color}
              align="center"
              style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: radii.control,
      borderWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    segment: {
      flex: 1,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xxs,
    },
    selected: {backgroundColor: colors.accent},
    label: {flexShrink: 1},
  });

export default SegmentedControl;
