import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useSvgId} from '../../hooks/useSvgId';
import {cardFaceColors} from '../../theme/colors';

/** A diagonal band of light that fills its parent. */
function FoilSheen() {
  const gradientId = useSvgId();

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.25" x2="1" y2="0.75">
            <Stop
              offset={0.26}
              stopColor={cardFaceColors.foilCool}
              stopOpacity={0}
            />
            <Stop
              offset={0.39}
              stopColor={cardFaceColors.foilCool}
              stopOpacity={0.16}
            />
            <Stop
              offset={0.48}
              stopColor={cardFaceColors.highlight}
              stopOpacity={0.32}
            />
            <Stop
              offset={0.57}
              stopColor={cardFaceColors.foilWarm}
              stopOpacity={0.16}
            />
            <Stop
              offset={0.72}
              stopColor={cardFaceColors.foilWarm}
              stopOpacity={0}
            />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export default memo(FoilSheen);
