import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCardText} from '../../hooks/useCardText';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Finish} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import AppModal from '../shared/AppModal';
import AppText from '../shared/AppText';
import IconButton from '../shared/IconButton';
import CardImage, {type CardImageData} from './CardImage';
import TiltCard from './TiltCard';

const MAX_WIDTH_FRACTION = 0.86;
const MAX_HEIGHT_FRACTION = 0.62;

interface CardViewerProps {
  isVisible: boolean;
  card: CardImageData;
  finish?: Finish;
  /** Called by the close button, the Android back button and the iOS escape gesture. */
  onClose: () => void;
}

/** The card at full screen. With reduced motion, it does not tilt. */
function CardViewer({isVisible, card, finish, onClose}: CardViewerProps) {
  const {t} = useTranslation(['cardDetail', 'common']);
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const {getCardName} = useCardText();
  const isMotionReduced = useReducedMotion();
  const CardComponent = isMotionReduced ? CardImage : TiltCard;
  const cardWidth = Math.min(
    width * MAX_WIDTH_FRACTION,
    height * MAX_HEIGHT_FRACTION * sizes.cardAspectRatio,
  );

  return (
    <AppModal isVisible={isVisible} onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.viewer,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="navigation"
            color="onHero"
            numberOfLines={2}
            style={styles.title}>
            {getCardName(card)}
          </AppText>
          <IconButton
            icon="close"
            color="onHero"
            label={t('common:actions.close')}
            onPress={onClose}
          />
        </View>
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
      </View>
    </AppModal>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    viewer: {flex: 1, backgroundColor: colors.heroStart},
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.sm,
      paddingLeft: spacing.lg,
    },
    title: {flex: 1},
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
