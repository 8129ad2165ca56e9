import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../hooks/usePlatform';
import type {CatalogCard, Finish} from '../../services/generatedApi';
import {cardFace} from '../../theme/cardArtwork';
import AnimatedFoilSheen from './AnimatedFoilSheen';
import CardFace, {type CardFaceData} from './CardFace';
import FoilSheen from './FoilSheen';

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
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const {imageUrl} = card;
  const isImageLoaded = imageUrl !== null && imageUrl === loadedUrl;
  const isImageMissing = imageUrl === null || imageUrl === failedUrl;
  const scale = width / cardFace.width;

  function handleError() {
    setLoadedUrl(null);
    setFailedUrl(imageUrl);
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
      ]}>
      {!isImageLoaded && (
        <CardFace
          card={card}
          width={width}
          hasCaption={hasCaption}
          hasScenery={isImageMissing}
        />
      )}
      {imageUrl !== null && (
        <CachedImage
          key={imageUrl}
          uri={imageUrl}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUrl(imageUrl)}
          onError={handleError}
        />
      )}
      {finish === 'foil' &&
        (isAnimated ? <AnimatedFoilSheen width={width} /> : <FoilSheen />)}
    </View>
  );
}

const styles = StyleSheet.create({card: {overflow: 'hidden'}});

export default memo(CardImage);
