import {Text, type TextProps} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import type {ColorName} from '../../theme/colors';
import {MAX_FONT_SCALE, type TextVariant} from '../../theme/typography';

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
  const {colors, typography} = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}

export default AppText;
