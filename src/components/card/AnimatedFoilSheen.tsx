import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../../hooks/useTheme';
import FoilSheen from './FoilSheen';

const SWEEP_COUNT = 3;

interface AnimatedFoilSheenProps {
  width: number;
}

/** Sweeps across the card `SWEEP_COUNT` times and rests at the centre. */
function AnimatedFoilSheen({width}: AnimatedFoilSheenProps) {
  const {durations} = useTheme();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const halfSweep = {duration: durations.foilSweep / 2};
    const sweep = withSequence(
      withDelay(durations.foilPause, withTiming(width, halfSweep)),
      withTiming(-width, {duration: 0}),
      withTiming(0, halfSweep),
    );
    offset.set(withRepeat(sweep, SWEEP_COUNT));
  }, [offset, width, isMotionReduced, durations]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <FoilSheen />
    </Animated.View>
  );
}

export default AnimatedFoilSheen;
