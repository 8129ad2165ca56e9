import {useTranslation} from 'react-i18next';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import StatsOverview from '../../components/stats/StatsOverview';
import StatsPreview from '../../components/stats/StatsPreview';
import {useCurrentUser} from '../../hooks/useCurrentUser';

function StatsScreen() {
  const {t} = useTranslation('stats');
  const {isPro} = useCurrentUser();

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {isPro ? <StatsOverview /> : <StatsPreview />}
    </Screen>
  );
}

export default StatsScreen;
