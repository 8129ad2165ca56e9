import {useTranslation} from 'react-i18next';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import MatchList from '../../components/watchlist/MatchList';
import WatchlistGate from '../../components/watchlist/WatchlistGate';

function MatchesScreen() {
  const {t} = useTranslation('watchlist');

  return (
    <Screen>
      <ScreenHeader title={t('matches.title')} />
      <WatchlistGate>
        <MatchList />
      </WatchlistGate>
    </Screen>
  );
}

export default MatchesScreen;
