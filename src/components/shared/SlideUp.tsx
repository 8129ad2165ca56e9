import {type ReactNode, useEffect} from 'react';
import {type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../../hooks/useTheme';
import {useMeasuredToastClearance} from '../../hooks/useToastClearance';

interface SlideUpProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Slides into position on mount. `withTiming` skips it under reduced motion. */
function SlideUp({style, children}: SlideUpProps) {
  const {durations, spacing} = useTheme();
  const measureClearance = useMeasuredToastClearance();
  const offset = useSharedValue(spacing.xxxl);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  useEffect(() => {
    offset.set(
      withTiming(0, {
        duration: durations.medium,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [offset, durations]);

  return (
    <Animated.View onLayout={measureClearance} style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

export default SlideUp;
