import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {useSvgId} from '../../hooks/useSvgId';
import {useTheme} from '../../hooks/useTheme';
import HeroTheme from './HeroTheme';

interface HeroGradientProps {
  /** A theme colour value for a radial glow behind the content. */
  glowColor?: string;
  /** The outer colour of the glow. Defaults to `glowColor`. */
  glowEdgeColor?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function HeroGradient({
  glowColor,
  glowEdgeColor = glowColor,
  style,
  children,
}: HeroGradientProps) {
  const {colors} = useTheme();
  const gradientId = useSvgId();

  return (
    <View style={[{backgroundColor: colors.heroStart}, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none">
          <Defs>
            {glowColor === undefined ? (
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset={0} stopColor={colors.heroStart} />
                <Stop offset={1} stopColor={colors.heroEnd} />
              </LinearGradient>
            ) : (
              <RadialGradient id={gradientId} cx="50%" cy="52%" r="56%">
                <Stop offset={0} stopColor={glowColor} stopOpacity={0.85} />
                <Stop offset={0.38} stopColor={glowColor} stopOpacity={0.55} />
                <Stop
                  offset={0.66}
                  stopColor={glowEdgeColor}
                  stopOpacity={0.26}
                />
                <Stop offset={1} stopColor={glowEdgeColor} stopOpacity={0} />
              </RadialGradient>
            )}
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <HeroTheme>{children}</HeroTheme>
    </View>
  );
}

export default HeroGradient;
