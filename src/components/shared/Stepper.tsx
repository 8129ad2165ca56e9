import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import BareInput from './BareInput';
import IconButton from './IconButton';

interface StepperProps {
  /** The accessible name; it is not drawn. */
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

/** `onChange` only receives integers from `min` to `max`. */
function Stepper({label, value, min = 1, max, onChange}: StepperProps) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  // Text below `min`, such as an emptied field, is shown until the field blurs.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  function commitValue(nextValue: number) {
    setIncompleteText(null);
    onChange(Math.max(min, Math.min(nextValue, max)));
  }

  function handleChangeText(text: string) {
    const digits = text.replace(/\D/g, '');
    if (digits === '' || Number(digits) < min) {
      setIncompleteText(digits);
    } else {
      commitValue(Number(digits));
    }
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus-circle-outline"
        iconSize="xl"
        label={t('stepper.decrease', {label})}
        isDisabled={value <= min}
        onPress={() => commitValue(value - 1)}
      />
      <BareInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={incompleteText ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setIncompleteText(null)}
        style={styles.input}
      />
      <IconButton
        icon="plus-circle"
        iconSize="xl"
        label={t('stepper.increase', {label})}
        isDisabled={value >= max}
        onPress={() => commitValue(value + 1)}
      />
    </View>
  );
}

const createStyles = ({sizes, typography}: Theme) =>
  StyleSheet.create({
    stepper: {flexDirection: 'row', alignItems: 'center'},
    input: {
      width: sizes.input,
      textAlign: 'center',
      fontSize: typography.price.fontSize,
      fontWeight: typography.price.fontWeight,
    },
  });

export default Stepper;
