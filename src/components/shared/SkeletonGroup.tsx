import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../../hooks/useTheme';

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function SkeletonGroup({style, children}: SkeletonGroupProps) {
  const {t} = useTranslation();
  const {durations, opacity} = useTheme();
  const isMotionReduced = useReducedMotion();
  const groupOpacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({opacity: groupOpacity.get()}));

  useEffect(() => {
    if (!isMotionReduced) {
      groupOpacity.set(
        withRepeat(
          withTiming(opacity.pressed, {duration: durations.pulse}),
          -1,
          true,
        ),
      );
    }
  }, [groupOpacity, isMotionReduced, durations, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

export default SkeletonGroup;
