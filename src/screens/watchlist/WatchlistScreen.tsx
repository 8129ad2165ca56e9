import {useTranslation} from 'react-i18next';
import IconButton from '../../components/shared/IconButton';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import WatchItemList from '../../components/watchlist/WatchItemList';
import WatchlistGate from '../../components/watchlist/WatchlistGate';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {RootScreenProps} from '../../navigation/routes';

function WatchlistScreen({navigation}: RootScreenProps<'Watchlist'>) {
  const {t} = useTranslation('watchlist');
  const {isPro} = useCurrentUser();
  const openSearch = () =>
    navigation.navigate('CatalogSearch', {
      folderId: null,
      isForWatchlist: true,
    });

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        actions={
          isPro && (
            <IconButton
              icon="plus"
              label={t('search.title')}
              onPress={openSearch}
            />
          )
        }
      />
      <WatchlistGate>
        <WatchItemList onSearch={openSearch} />
      </WatchlistGate>
    </Screen>
  );
}

export default WatchlistScreen;
