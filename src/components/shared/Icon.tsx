import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '../../hooks/useTheme';
import type {ColorName} from '../../theme/colors';
import type {Theme} from '../../theme/theme';

export type IconName = MaterialDesignIconsIconName;
export type IconSize = keyof Theme['sizes']['icon'];

interface IconProps {
  name: IconName;
  size?: IconSize;
  color?: ColorName;
}

/** Hidden from screen readers: the enclosing control carries the label. */
function Icon({name, size = 'lg', color = 'text'}: IconProps) {
  const {colors, sizes} = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={sizes.icon[size]}
      color={colors[color]}
    />
  );
}

export default Icon;
