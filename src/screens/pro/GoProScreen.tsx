import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import ProBenefits from '../../components/pro/ProBenefits';
import ProHero from '../../components/pro/ProHero';
import ActionBar from '../../components/shared/ActionBar';
import AppText from '../../components/shared/AppText';
import Button from '../../components/shared/Button';
import Screen from '../../components/shared/Screen';
import type {RootScreenProps} from '../../navigation/routes';

function GoProScreen({navigation, route}: RootScreenProps<'GoPro'>) {
  const {limit} = route.params;
  const {t} = useTranslation('pro');

  return (
    <Screen tone="hero">
      <ProHero limit={limit} />
      <ScrollView>
        <ProBenefits />
      </ScrollView>
      <ActionBar>
        <View>
          <AppText variant="bodyStrong" align="center">
            {t('unavailable')}
          </AppText>
          <AppText variant="metadata" color="secondary" align="center">
            {t(`workaround.${limit ?? 'none'}`)}
          </AppText>
        </View>
        <Button label={t('dismiss')} onPress={() => navigation.goBack()} />
      </ActionBar>
    </Screen>
  );
}

export default GoProScreen;
