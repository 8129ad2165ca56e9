import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {useSvgId} from '../../hooks/useSvgId';
import {type CardArtwork, cardFace} from '../../theme/cardArtwork';
import {cardFaceColors} from '../../theme/colors';

const EDGE_WIDTH = 0.8;

interface CardSceneryProps {
  artwork: CardArtwork;
  width: number;
}

/** The frame and landscape of a generated face. */
function CardScenery({artwork, width}: CardSceneryProps) {
  const id = useSvgId();
  const {lightColor, darkColor} = artwork;
  const artBounds = {
    x: cardFace.inset,
    y: cardFace.inset,
    width: cardFace.width - 2 * cardFace.inset,
    height: artwork.artHeight,
  };

  return (
    <Svg
      width={width}
      height={(width * cardFace.height) / cardFace.width}
      viewBox={`0 0 ${cardFace.width} ${cardFace.height}`}>
      <Defs>
        <LinearGradient id={`${id}frame`} x1="0" y1="0" x2="0.35" y2="1">
          <Stop offset={0} stopColor={darkColor} />
          <Stop offset={0.75} stopColor={cardFaceColors.frame} />
        </LinearGradient>
        <RadialGradient id={`${id}sky`} cx="50%" cy="40%" r="72%">
          <Stop offset={0} stopColor={lightColor} />
          <Stop offset={1} stopColor={darkColor} />
        </RadialGradient>
        <ClipPath id={`${id}art`}>
          <Rect {...artBounds} rx={cardFace.artRadius} />
        </ClipPath>
      </Defs>
      <Rect
        x={EDGE_WIDTH / 2}
        y={EDGE_WIDTH / 2}
        width={cardFace.width - EDGE_WIDTH}
        height={cardFace.height - EDGE_WIDTH}
        rx={cardFace.radius}
        fill={`url(#${id}frame)`}
        stroke={lightColor}
        strokeOpacity={0.7}
        strokeWidth={EDGE_WIDTH}
      />
      <G clipPath={`url(#${id}art)`}>
        <Rect {...artBounds} fill={`url(#${id}sky)`} />
        <Path
          d={artwork.raysPath}
          fill={cardFaceColors.highlight}
          fillOpacity={0.1}
        />
        <Circle
          {...artwork.sun}
          fill={cardFaceColors.highlight}
          fillOpacity={0.22}
        />
        <Path d={artwork.farRidgePath} fill={darkColor} fillOpacity={0.5} />
        <Path d={artwork.nearRidgePath} fill={darkColor} fillOpacity={0.88} />
      </G>
    </Svg>
  );
}

export default CardScenery;
