import {type StyleProp, View, type ViewStyle} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import type {Theme} from '../../theme/theme';

interface SkeletonProps {
  width?: ViewStyle['width'];
  height?: ViewStyle['height'];
  radius?: keyof Theme['radii'];
  style?: StyleProp<ViewStyle>;
}

/** One block of a `SkeletonGroup`. Without `height`, it is as tall as a line of text. */
function Skeleton({
  width = '100%',
  height,
  radius = 'badge',
  style,
}: SkeletonProps) {
  const {colors, radii, spacing} = useTheme();

  return (
    <View
      style={[
        {
          width,
          height,
          minHeight: spacing.md,
          borderRadius: radii[radius],
          backgroundColor: colors.skeleton,
        },
        style,
      ]}
    />
  );
}

export default Skeleton;
