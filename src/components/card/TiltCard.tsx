import {useMemo} from 'react';
import {PanResponder, StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type {Finish} from '../../services/generatedApi';
import {cardFace} from '../../theme/cardArtwork';
import {getTiltFraction} from '../../utils/tilt';
import CardImage, {type CardImageData} from './CardImage';
import FoilSheen from './FoilSheen';

const MAX_ANGLE_DEGREES = 18;
const PERSPECTIVE = 1000;
const HELD_SCALE = 1.04;
/** The distance that the glare moves at full tilt, as a fraction of `width`. */
const GLARE_TRAVEL = 0.2;
const SPRING_CONFIG = {duration: 450, dampingRatio: 0.6};

interface TiltCardProps {
  card: CardImageData;
  finish?: Finish;
  width: number;
}

/** Rotates in perspective while it is dragged, and levels on release. */
function TiltCard({card, finish, width}: TiltCardProps) {
  const tiltX = useSharedValue(0);
  const tiltY = useSharedValue(0);
  const scale = useSharedValue(1);

  const panResponder = useMemo(() => {
    function resetTilt() {
      tiltX.set(withSpring(0, SPRING_CONFIG));
      tiltY.set(withSpring(0, SPRING_CONFIG));
      scale.set(withSpring(1, SPRING_CONFIG));
    }
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderGrant: () =>
        scale.set(withSpring(HELD_SCALE, SPRING_CONFIG)),
      onPanResponderMove(_event, {dx, dy}) {
        tiltX.set(getTiltFraction(dx));
        tiltY.set(getTiltFraction(dy));
      },
      onPanResponderRelease: resetTilt,
      onPanResponderTerminate: resetTilt,
    });
  }, [tiltX, tiltY, scale]);

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      {perspective: PERSPECTIVE},
      {rotateX: `${-tiltY.get() * MAX_ANGLE_DEGREES}deg`},
      {rotateY: `${tiltX.get() * MAX_ANGLE_DEGREES}deg`},
      {scale: scale.get()},
    ],
  }));
  const glareStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.hypot(tiltX.get(), tiltY.get())),
    transform: [{translateX: -tiltX.get() * GLARE_TRAVEL * width}],
  }));

  return (
    <Animated.View
      {...panResponder.panHandlers}
      style={[
        styles.card,
        {borderRadius: (cardFace.radius * width) / cardFace.width},
        cardStyle,
      ]}>
      <CardImage card={card} finish={finish} width={width} isAnimated />
      <Animated.View style={[styles.glare, glareStyle]}>
        <FoilSheen />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden', userSelect: 'none'},
  // Wider than the card, so that its edges stay hidden while it moves.
  glare: {
    ...StyleSheet.absoluteFill,
    left: `${-GLARE_TRAVEL * 100}%`,
    right: `${-GLARE_TRAVEL * 100}%`,
  },
});

export default TiltCard;
