import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useTheme} from '../../hooks/useTheme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and the pressed state of the app. */
function Touchable({
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps) {
  const {opacity} = useTheme();

  return (
    <Pressable
      role={role}
      style={({pressed}) => [style, pressed && {opacity: opacity.pressed}]}
      {...pressableProps}
    />
  );
}

export default Touchable;
