import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import BenefitRow from '../pro/BenefitRow';
import ActionBar from '../shared/ActionBar';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import HeroGradient from '../shared/HeroGradient';
import Icon from '../shared/Icon';
import Panel from '../shared/Panel';
import ScreenScroll from '../shared/ScreenScroll';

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
  const navigation = useNavigation();
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {isPro} = useCurrentUser();

  if (isPro) {
    return children;
  }
  return (
    <>
      <ScreenScroll>
        <HeroGradient glowColor={colors.proGlow} style={styles.hero}>
          <Icon name="eye-check" size="xxl" color="pro" />
          <AppText role="heading" variant="heading" align="center">
            {t('preview.title')}
          </AppText>
          <AppText variant="secondary" color="secondary" align="center">
            {t('preview.message')}
          </AppText>
        </HeroGradient>
        <Panel style={styles.features}>
          {FEATURES.map(({key, icon}) => (
            <BenefitRow
              key={key}
              icon={icon}
              title={t(`preview.${key}.title`)}
              description={t(`preview.${key}.description`)}
            />
          ))}
        </Panel>
      </ScreenScroll>
      <ActionBar>
        <Button
          label={t('preview.action')}
          icon="crown"
          onPress={() => navigation.navigate('GoPro', {})}
        />
      </ActionBar>
    </>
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
    features: {gap: spacing.lg, padding: spacing.lg},
  });

export default WatchlistGate;
