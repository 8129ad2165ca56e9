import {memo, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../hooks/usePlatform';
import type {CatalogCard, Finish} from '../../services/generatedApi';
import {cardFace} from '../../theme/cardArtwork';
import {gameColors} from '../../theme/colors';
import AnimatedFoilSheen from './AnimatedFoilSheen';
import CardFace, {type CardFaceData} from './CardFace';
import FoilSheen from './FoilSheen';

/** A face is most of a list row's cost, so an image that loads sooner never draws one. */
export const FACE_DELAY_MS = 300;

export type CardImageData = CardFaceData & Pick<CatalogCard, 'imageUrl'>;

interface CardImageProps {
  card: CardImageData;
  width: number;
  finish?: Finish;
  /** Animates the foil sheen. For detail screens only. */
  isAnimated?: boolean;
  hasCaption?: boolean;
}

/** Decorative: the card's name always appears beside it or labels its button. */
function CardImage({
  card,
  width,
  finish = 'normal',
  isAnimated = false,
  hasCaption = width >= cardFace.minCaptionWidth,
}: CardImageProps) {
  const {CachedImage} = usePlatform();
  // Lists recycle this component, so the state names the image that it describes.
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const [faceUrl, setFaceUrl] = useState<string | null>(null);
  const {imageUrl} = card;
  const isFaceVisible = imageUrl === null || imageUrl === faceUrl;
  const isPlaceholderVisible = !isFaceVisible && imageUrl !== loadedUrl;
  const scale = width / cardFace.width;

  useEffect(() => {
    if (!isPlaceholderVisible) {
      return;
    }
    const timer = setTimeout(() => setFaceUrl(imageUrl), FACE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPlaceholderVisible, imageUrl]);

  function handleLoad() {
    setLoadedUrl(imageUrl);
    setFaceUrl(null);
  }

  return (
    <View
      aria-hidden
      style={[
        styles.card,
        {
          width,
          height: cardFace.height * scale,
          borderRadius: cardFace.radius * scale,
        },
        isPlaceholderVisible && {backgroundColor: gameColors[card.gameId].dark},
      ]}>
      {isFaceVisible && (
        <CardFace card={card} width={width} hasCaption={hasCaption} />
      )}
      {imageUrl !== null && (
        <CachedImage
          key={imageUrl}
          uri={imageUrl}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          onLoad={handleLoad}
          onError={() => setFaceUrl(imageUrl)}
        />
      )}
      {finish === 'foil' &&
        (isAnimated ? <AnimatedFoilSheen width={width} /> : <FoilSheen />)}
    </View>
  );
}

const styles = StyleSheet.create({card: {overflow: 'hidden'}});

export default memo(CardImage);
