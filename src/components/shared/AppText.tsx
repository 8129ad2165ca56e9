import {StyleSheet, Text, type TextProps} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {ColorName} from '../../theme/colors';
import type {Theme} from '../../theme/theme';
import {
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const colorStyles = useThemedStyles(createColorStyles);

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && alignmentStyles[align],
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const alignmentStyles = StyleSheet.create({
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});

const createColorStyles = ({colors}: Theme) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, {color}]),
    ),
  );

export default AppText;
