import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../hooks/usePlatform';
import type {CatalogCard, Finish} from '../../services/generatedApi';
import {cardFace} from '../../theme/cardArtwork';
import {gameColors} from '../../theme/colors';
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
  const isImageMissing = imageUrl === null || imageUrl === failedUrl;
  const isImageLoading = !isImageMissing && imageUrl !== loadedUrl;
  const scale = width / cardFace.width;

  function handleLoad() {
    setLoadedUrl(imageUrl);
    setFailedUrl(null);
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
        // A face would be most of a list row's cost, only to be covered by the image.
        isImageLoading && {backgroundColor: gameColors[card.gameId].dark},
      ]}>
      {isImageMissing && (
        <CardFace card={card} width={width} hasCaption={hasCaption} />
      )}
      {imageUrl !== null && (
        <CachedImage
          key={imageUrl}
          uri={imageUrl}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          onLoad={handleLoad}
          onError={() => setFailedUrl(imageUrl)}
        />
      )}
      {finish === 'foil' &&
        (isAnimated ? <AnimatedFoilSheen width={width} /> : <FoilSheen />)}
    </View>
  );
}

const styles = StyleSheet.create({card: {overflow: 'hidden'}});

export default memo(CardImage);
