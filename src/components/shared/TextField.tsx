import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';
import BareInput, {type BareInputProps} from './BareInput';
import FormField from './FormField';
import Icon, {type IconName} from './Icon';

export interface TextFieldProps extends Omit<BareInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  /** Marks the frame when the parent renders the `FieldError` itself. */
  isInvalid?: boolean;
  icon?: IconName;
  suffix?: string;
}

function TextField({
  label,
  hint,
  error,
  isInvalid = error !== undefined,
  icon,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FormField label={label} hint={hint} error={error}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}>
        {icon && <Icon name={icon} size="md" color="secondary" />}
        <BareInput
          aria-label={label}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <AppText variant="secondaryStrong" color="secondary">
            {suffix}
          </AppText>
        )}
      </View>
    </FormField>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    frame: {
      minHeight: sizes.input,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.row,
      borderWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.input,
    },
    focused: {borderColor: colors.accent},
    invalid: {borderColor: colors.error},
    input: {flex: 1},
    multiline: {
      minHeight: sizes.multilineInput,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      textAlignVertical: 'top',
    },
  });

export default TextField;
