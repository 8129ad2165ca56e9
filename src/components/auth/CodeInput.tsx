import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {
  extractSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '../../utils/accountSchemas';
import AppText from '../shared/AppText';
import BareInput from '../shared/BareInput';

const DIGIT_INDEXES = Array.from(
  {length: SIGN_IN_CODE_LENGTH},
  (_, index) => index,
);

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Boxes under one transparent input, so autofill, pasting and screen readers see a single field. */
function CodeInput({label, value, isInvalid, onChange}: CodeInputProps) {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {DIGIT_INDEXES.map(index => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              isFocused && index === value.length && styles.active,
            ]}>
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <BareInput
        aria-label={label}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        selectionColor={colors.transparent}
        style={[StyleSheet.absoluteFill, styles.input]}
        value={value}
        onChangeText={text => onChange(extractSignInCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    boxes: {flexDirection: 'row', gap: spacing.sm},
    box: {
      flex: 1,
      minHeight: sizes.input + spacing.md,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.row,
      borderWidth: sizes.border,
      borderColor: colors.outline,
      backgroundColor: colors.input,
    },
    active: {borderWidth: sizes.borderThick, borderColor: colors.accent},
    invalid: {borderColor: colors.error},
    input: {color: colors.transparent},
  });

export default CodeInput;
