import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {GameId} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import CardFan from '../card/CardFan';
import AppText from '../shared/AppText';
import HeroGradient from '../shared/HeroGradient';
import LanguageButton from './LanguageButton';

const ILLUSTRATED_GAME_IDS: GameId[] = ['pokemon', 'yugioh', 'lorcana'];

const ILLUSTRATION_CARDS = ILLUSTRATED_GAME_IDS.map(gameId => ({
  gameId,
  name: gameId,
  nameEs: null,
  setCode: '',
  number: '',
  imageUrl: null,
}));

/** Fills the space above the form. The cards shrink, then hide, as the keyboard takes it. */
function WelcomeHero() {
  const {t} = useTranslation(['auth', 'common']);
  const {colors, sizes, spacing} = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [fanHeight, setFanHeight] = useState(0);
  const cardWidth = Math.min(
    sizes.card.xl,
    (fanHeight - spacing.xxl) * sizes.cardAspectRatio,
  );

  return (
    <HeroGradient
      glowColor={colors.heroGlow}
      style={[styles.hero, {paddingTop: insets.top}]}>
      <View
        aria-hidden
        style={styles.fanArea}
        onLayout={event => setFanHeight(event.nativeEvent.layout.height)}>
        <View style={styles.fan}>
          {cardWidth >= sizes.card.md && (
            <CardFan cards={ILLUSTRATION_CARDS} cardWidth={cardWidth} />
          )}
        </View>
      </View>
      <AppText role="heading" variant="total" align="center">
        {t('common:appName')}
      </AppText>
      <AppText color="secondary" align="center">
        {t('welcome.tagline')}
      </AppText>
      {!isKeyboardVisible && (
        <LanguageButton style={[styles.language, {top: insets.top}]} />
      )}
    </HeroGradient>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    hero: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xxl,
      paddingBottom: spacing.xl,
    },
    language: {position: 'absolute', right: spacing.lg},
    fanArea: {
      flexGrow: 1,
      maxHeight: sizes.card.xl / sizes.cardAspectRatio + spacing.xxxl * 2,
    },
    fan: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      alignItems: 'center',
      justifyContent: 'center',
    },
  });

export default WelcomeHero;
