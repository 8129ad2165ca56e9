import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useUserName} from '../../hooks/useUserName';
import type {PublicUser, TradeItem} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import CardFan from '../card/CardFan';
import AppText from '../shared/AppText';
import HeroGradient from '../shared/HeroGradient';
import Icon from '../shared/Icon';
import IconTile from '../shared/IconTile';
import ScreenHeader from '../shared/ScreenHeader';

const INITIAL_SCALE = 0.5;

interface CompletionHeroProps {
  partner: PublicUser;
  receivedItems: TradeItem[];
}

function CompletionHero({partner, receivedItems}: CompletionHeroProps) {
  const {t} = useTranslation('trade');
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const getUserName = useUserName();
  const scale = useSharedValue(INITIAL_SCALE);
  const animatedStyle = useAnimatedStyle(
    () => ({transform: [{scale: scale.get()}]}),
    [scale],
  );

  useEffect(() => {
    scale.set(withSpring(1));
  }, [scale]);

  return (
    <HeroGradient>
      <ScreenHeader tone="hero" leading="close" />
      <View style={styles.content}>
        <Animated.View style={[styles.illustration, animatedStyle]}>
          <Icon name="creation" size="xl" color="pro" />
          {receivedItems.length > 0 ? (
            <CardFan
              cards={receivedItems.map(item => item.card)}
              cardWidth={sizes.card.lg}
            />
          ) : (
            <IconTile icon="handshake" tone="success" size="large" />
          )}
          <Icon name="party-popper" size="xl" color="pro" />
        </Animated.View>
        <AppText role="heading" variant="title" align="center">
          {t('completed.title')}
        </AppText>
        <AppText color="secondary" align="center">
          {t('completed.message', {name: getUserName(partner)})}
        </AppText>
      </View>
    </HeroGradient>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    content: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.xl,
    },
    illustration: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  });

export default CompletionHero;
