import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {LimitName} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import HeroGradient from '../shared/HeroGradient';
import Icon from '../shared/Icon';
import ScreenHeader from '../shared/ScreenHeader';

interface ProHeroProps {
  limit: LimitName | undefined;
}

function ProHero({limit}: ProHeroProps) {
  const {t} = useTranslation(['pro', 'common']);
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {isPro, limits} = useCurrentUser();

  function getSubtitle() {
    if (isPro) {
      return t('active.tagline');
    }
    return limit === undefined
      ? t('tagline')
      : t(`limit.${limit}`, {count: limits[limit]});
  }

  return (
    <HeroGradient glowColor={colors.proGlow}>
      <ScreenHeader tone="hero" leading="close" />
      <View style={styles.content}>
        <Icon name="crown" size="xxl" color="pro" />
        <AppText role="heading" variant="title" align="center">
          {t('common:appName')}{' '}
          <AppText variant="title" color="pro">
            {t('name')}
          </AppText>
        </AppText>
        <View>
          <AppText color="secondary" align="center">
            {getSubtitle()}
          </AppText>
          <AppText color="secondary" align="center">
            {t('noLimits')}
          </AppText>
        </View>
      </View>
    </HeroGradient>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    content: {
      alignItems: 'center',
      gap: spacing.xs,
      marginTop: -spacing.xxl,
      paddingHorizontal: spacing.xl,
      paddingBottom: spacing.xl,
      // The negative margin overlaps the close button.
      pointerEvents: 'none',
    },
  });

export default ProHero;
