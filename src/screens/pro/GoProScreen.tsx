import ProActions from '../../components/pro/ProActions';
import ProBenefits from '../../components/pro/ProBenefits';
import ProHero from '../../components/pro/ProHero';
import ActionBar from '../../components/shared/ActionBar';
import HeroScroll from '../../components/shared/HeroScroll';
import Screen from '../../components/shared/Screen';
import {useCloseOnUpgrade} from '../../hooks/useCloseOnUpgrade';
import type {RootScreenProps} from '../../navigation/routes';

function GoProScreen({navigation, route}: RootScreenProps<'GoPro'>) {
  const {limit} = route.params;
  useCloseOnUpgrade();

  return (
    <Screen tone="hero">
      <HeroScroll>
        <ProHero limit={limit} />
        <ProBenefits />
      </HeroScroll>
      <ActionBar>
        <ProActions limit={limit} onDismiss={() => navigation.goBack()} />
      </ActionBar>
    </Screen>
  );
}

export default GoProScreen;
