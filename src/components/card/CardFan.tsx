import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {cardFace} from '../../theme/cardArtwork';
import type {Theme} from '../../theme/theme';
import CardImage, {type CardImageData} from './CardImage';

const SIDE_OFFSET = 0.55;
const SIDE_DROP = 0.08;
const SIDE_ANGLE_DEGREES = 9;
const FAN_WIDTH = 2.3;
const FAN_HEIGHT = 1.56;

interface CardFanProps {
  /** The first is in front, the next two at its sides; the rest are ignored. */
  cards: readonly CardImageData[];
  cardWidth: number;
}

function CardFan({cards, cardWidth}: CardFanProps) {
  const styles = useThemedStyles(createStyles);
  const [frontCard, leftCard, rightCard] = cards;
  const borderRadius = (cardFace.radius * cardWidth) / cardFace.width;
  // Two cards have no right side, so both shift to stay centered.
  const centerOffset = cards.length === 2 ? SIDE_OFFSET / 2 : 0;

  function renderCard(card: CardImageData | undefined, side: -1 | 0 | 1) {
    const transform = [
      {translateX: (side * SIDE_OFFSET + centerOffset) * cardWidth},
      {translateY: Math.abs(side) * SIDE_DROP * cardWidth},
      {rotate: `${side * SIDE_ANGLE_DEGREES}deg`},
    ];
    return (
      card && (
        <View style={[styles.card, {borderRadius, transform}]}>
          <CardImage card={card} width={cardWidth} hasCaption={false} />
        </View>
      )
    );
  }

  return (
    <View
      style={[
        styles.fan,
        {width: cardWidth * FAN_WIDTH, height: cardWidth * FAN_HEIGHT},
      ]}>
      {renderCard(leftCard, -1)}
      {renderCard(rightCard, 1)}
      {renderCard(frontCard, 0)}
    </View>
  );
}

const createStyles = ({shadows}: Theme) =>
  StyleSheet.create({
    fan: {alignItems: 'center', justifyContent: 'center'},
    card: {position: 'absolute', boxShadow: shadows.card},
  });

export default CardFan;
