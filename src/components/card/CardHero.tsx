import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Finish} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import HeroGradient from '../shared/HeroGradient';
import Skeleton from '../shared/Skeleton';
import Touchable from '../shared/Touchable';
import CardImage, {type CardImageData} from './CardImage';
import CardViewer from './CardViewer';

const MAX_WIDTH_FRACTION = 0.48;

interface CardHeroProps {
  /** Null while the card loads. */
  card: CardImageData | null;
  finish?: Finish;
}

function CardHero({card, finish}: CardHeroProps) {
  const {t} = useTranslation('cardDetail');
  const {gameColors, sizes, spacing} = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {width: windowWidth} = useWindowDimensions();
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const glowColors = card && gameColors[card.gameId];
  const cardWidth = Math.min(sizes.card.hero, windowWidth * MAX_WIDTH_FRACTION);

  return (
    <HeroGradient
      glowColor={glowColors?.light}
      glowEdgeColor={glowColors?.dark}
      style={[styles.hero, {paddingTop: insets.top + spacing.xl}]}>
      <View style={styles.card}>
        {card ? (
          <>
            <Touchable
              aria-label={t('viewer.open')}
              onPress={() => setIsViewerVisible(true)}>
              <CardImage
                card={card}
                finish={finish}
                width={cardWidth}
                isAnimated
              />
            </Touchable>
            <CardViewer
              isVisible={isViewerVisible}
              card={card}
              finish={finish}
              onClose={() => setIsViewerVisible(false)}
            />
          </>
        ) : (
          <Skeleton
            width={cardWidth}
            height={cardWidth / sizes.cardAspectRatio}
            radius="row"
          />
        )}
      </View>
    </HeroGradient>
  );
}

const createStyles = ({radii, shadows, spacing}: Theme) =>
  StyleSheet.create({
    hero: {alignItems: 'center', paddingBottom: spacing.xl},
    card: {borderRadius: radii.row, boxShadow: shadows.floating},
  });

export default CardHero;
