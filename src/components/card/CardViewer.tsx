import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useCardText} from '../../hooks/useCardText';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Finish} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import FullScreenViewer from '../shared/FullScreenViewer';
import CardImage, {type CardImageData} from './CardImage';
import TiltCard from './TiltCard';

const MAX_WIDTH_FRACTION = 0.86;
const MAX_HEIGHT_FRACTION = 0.62;

interface CardViewerProps {
  isVisible: boolean;
  card: CardImageData;
  finish?: Finish;
  onClose: () => void;
}

/** The card at full screen. With reduced motion, it does not tilt. */
function CardViewer({isVisible, card, finish, onClose}: CardViewerProps) {
  const {t} = useTranslation('cardDetail');
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {width, height} = useWindowDimensions();
  const {getCardName} = useCardText();
  const isMotionReduced = useReducedMotion();
  const CardComponent = isMotionReduced ? CardImage : TiltCard;
  const cardWidth = Math.min(
    width * MAX_WIDTH_FRACTION,
    height * MAX_HEIGHT_FRACTION * sizes.cardAspectRatio,
  );

  return (
    <FullScreenViewer
      isVisible={isVisible}
      title={getCardName(card)}
      onClose={onClose}>
      <View style={styles.content}>
        <CardComponent card={card} finish={finish} width={cardWidth} />
      </View>
      {!isMotionReduced && (
        <AppText
          variant="label"
          color="onHero"
          align="center"
          style={styles.hint}>
          {t('viewer.hint')}
        </AppText>
      )}
    </FullScreenViewer>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    // Keeps the rotated card from intersecting the background on iOS.
    content: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
    },
    hint: {padding: spacing.lg},
  });

export default CardViewer;
