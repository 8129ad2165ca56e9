import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import FeaturePreview from '../pro/FeaturePreview';
import AppText from '../shared/AppText';
import HeroGradient from '../shared/HeroGradient';
import Icon from '../shared/Icon';

const FEATURES = [
  {key: 'alerts', icon: 'bell-ring-outline'},
  {key: 'matches', icon: 'swap-horizontal'},
  {key: 'listings', icon: 'map-marker-radius-outline'},
] as const;

interface WatchlistGateProps {
  children: ReactNode;
}

/** Mounts `children` for a Pro user only. Any other sees what the watchlist offers. */
function WatchlistGate({children}: WatchlistGateProps) {
  const {t} = useTranslation('watchlist');
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {isPro} = useCurrentUser();

  if (isPro) {
    return children;
  }
  return (
    <FeaturePreview
      actionLabel={t('preview.action')}
      benefits={FEATURES.map(({key, icon}) => ({
        icon,
        title: t(`preview.${key}.title`),
        description: t(`preview.${key}.description`),
      }))}>
      <HeroGradient glowColor={colors.proGlow} style={styles.hero}>
        <Icon name="eye-check" size="xxl" color="pro" />
        <AppText role="heading" variant="heading" align="center">
          {t('preview.title')}
        </AppText>
        <AppText variant="secondary" color="secondary" align="center">
          {t('preview.message')}
        </AppText>
      </HeroGradient>
    </FeaturePreview>
  );
}

const createStyles = ({radii, spacing}: Theme) =>
  StyleSheet.create({
    hero: {
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
      overflow: 'hidden',
      borderRadius: radii.row,
    },
  });

export default WatchlistGate;
