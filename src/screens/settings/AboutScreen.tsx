import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {version} from '../../../package.json';
import DataCredits from '../../components/settings/DataCredits';
import LinkRow from '../../components/settings/LinkRow';
import SupportContact from '../../components/settings/SupportContact';
import AppText from '../../components/shared/AppText';
import HeroGradient from '../../components/shared/HeroGradient';
import Panel from '../../components/shared/Panel';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import ScreenScroll from '../../components/shared/ScreenScroll';
import SectionLabel from '../../components/shared/SectionLabel';
import {useLegalPages} from '../../hooks/useLegalPages';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';

function AboutScreen() {
  const {t} = useTranslation(['settings', 'common']);
  const styles = useThemedStyles(createStyles);
  const {openLegalPage} = useLegalPages();

  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenScroll hasBottomInset>
        <HeroGradient style={styles.hero}>
          <AppText variant="title" align="center">
            {t('common:appName')}
          </AppText>
          <AppText variant="secondaryStrong" align="center">
            {t('about.version', {version})}
          </AppText>
          <AppText variant="metadata" color="secondary" align="center">
            {t('disclaimer')}
          </AppText>
        </HeroGradient>
        <SectionLabel label={t('about.legal')} />
        <Panel padding="none">
          <LinkRow
            hasDivider
            icon="shield-lock-outline"
            title={t('about.privacy.title')}
            subtitle={t('about.privacy.subtitle')}
            onPress={() => openLegalPage('privacy')}
          />
          <LinkRow
            icon="file-document-outline"
            title={t('about.terms')}
            onPress={() => openLegalPage('terms')}
          />
        </Panel>
        <SectionLabel label={t('about.help')} />
        <SupportContact />
        <SectionLabel label={t('about.creditsTitle')} />
        <DataCredits />
      </ScreenScroll>
    </Screen>
  );
}

const createStyles = ({radii, spacing}: Theme) =>
  StyleSheet.create({
    hero: {
      gap: spacing.sm,
      padding: spacing.xl,
      borderRadius: radii.row,
      overflow: 'hidden',
    },
  });

export default AboutScreen;
