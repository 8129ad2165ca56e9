import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {MAX_FONT_SCALE} from '../../theme/typography';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A `TextInput` with themed text and no frame. */
function BareInput({style, ...inputProps}: BareInputProps) {
  const {colors, isDark} = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const createStyles = ({colors, sizes, typography}: Theme) =>
  StyleSheet.create({
    input: {
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: 0,
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: colors.text,
      fontSize: typography.body.fontSize,
    },
  });

export default BareInput;
