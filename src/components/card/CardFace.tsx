import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import type {CatalogCard} from '../../services/generatedApi';
import {cardFace, createCardArtwork} from '../../theme/cardArtwork';
import {cardFaceColors, gameColors} from '../../theme/colors';
import {GAME_ICONS, getPrintingCode} from '../../utils/cardAttributes';

import AppText from '../shared/AppText';
import CardScenery from './CardScenery';

const CAPTION_LINE_HEIGHT = 1.4;

export type CardFaceData = Pick<
  CatalogCard,
  'gameId' | 'name' | 'nameEs' | 'setCode' | 'number'
>;

interface CardFaceProps {
  card: CardFaceData;
  width: number;
  hasCaption: boolean;
}

/** The generated face. Its text is part of the picture and ignores the system text size. */
function CardFace({card, width, hasCaption}: CardFaceProps) {
  const {getCardName} = useCardText();
  const artwork = useMemo(
    () => createCardArtwork(card.gameId, card.name, hasCaption),
    [card.gameId, card.name, hasCaption],
  );
  const styles = useMemo(() => createStyles(width / cardFace.width), [width]);

  return (
    <>
      <CardScenery artwork={artwork} width={width} />
      <View
        style={[
          styles.glyph,
          {height: (2 * artwork.centerY * width) / cardFace.width},
        ]}>
        <MaterialDesignIcons
          name={GAME_ICONS[card.gameId]}
          size={(cardFace.glyphSize * width) / cardFace.width}
          color={cardFaceColors.highlight}
        />
      </View>
      {hasCaption && (
        <View style={styles.caption}>
          <AppText
            variant="heading"
            color="onHero"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.name}>
            {getCardName(card)}
          </AppText>
          <AppText
            variant="badge"
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.code, {color: gameColors[card.gameId].light}]}>
            {getPrintingCode(card)}
          </AppText>
        </View>
      )}
    </>
  );
}

/** `scale` is the size in points of one unit of `cardFace`. */
const createStyles = (scale: number) =>
  StyleSheet.create({
    glyph: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      alignItems: 'center',
      justifyContent: 'center',
    },
    caption: {
      position: 'absolute',
      top: (cardFace.inset + cardFace.captionedArtHeight) * scale,
      bottom: cardFace.inset * scale,
      left: cardFace.captionInset * scale,
      right: cardFace.inset * scale,
      justifyContent: 'space-evenly',
    },
    name: {
      fontSize: cardFace.nameSize * scale,
      lineHeight: cardFace.nameSize * scale * CAPTION_LINE_HEIGHT,
    },
    code: {
      fontSize: cardFace.codeSize * scale,
      lineHeight: cardFace.codeSize * scale * CAPTION_LINE_HEIGHT,
    },
  });

export default CardFace;
