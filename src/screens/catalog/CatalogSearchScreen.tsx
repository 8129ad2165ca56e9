import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import CatalogQueryFields from '../../components/catalog/CatalogQueryFields';
import CatalogResultRow from '../../components/catalog/CatalogResultRow';
import CatalogResults from '../../components/catalog/CatalogResults';
import OfflineResults from '../../components/catalog/OfflineResults';
import SearchIntro from '../../components/catalog/SearchIntro';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import WatchResultRow from '../../components/watchlist/WatchResultRow';
import {useCatalogQuery} from '../../hooks/useCatalogQuery';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useQuickAdd} from '../../hooks/useQuickAdd';
import type {RootScreenProps} from '../../navigation/routes';
import type {CatalogCard} from '../../services/generatedApi';

function CatalogSearchScreen({
  navigation,
  route,
}: RootScreenProps<'CatalogSearch'>) {
  const {folderId, isForWatchlist = false} = route.params;
  const {t} = useTranslation(['catalog', 'watchlist']);
  const catalogQuery = useCatalogQuery();
  const isOnline = useIsOnline();
  const addOneCopy = useQuickAdd(folderId);

  const openCard = useCallback(
    (card: CatalogCard) => {
      Keyboard.dismiss();
      navigation.navigate('AddCard', {card, folderId});
    },
    [navigation, folderId],
  );

  function renderRow(card: CatalogCard, watchBatchIds: string) {
    return isForWatchlist ? (
      <WatchResultRow card={card} watchBatchIds={watchBatchIds} />
    ) : (
      <CatalogResultRow
        card={card}
        watchBatchIds={watchBatchIds}
        onPress={openCard}
        onQuickAdd={addOneCopy}
      />
    );
  }

  function renderContent() {
    const resultsProps = {...catalogQuery.resultsProps, renderRow};
    const {gameId, query} = resultsProps;
    if (!isOnline && !isForWatchlist) {
      return <OfflineResults {...resultsProps} />;
    }
    return query === '' ? (
      <SearchIntro gameId={gameId} onSelectExample={catalogQuery.setText} />
    ) : (
      <CatalogResults {...resultsProps} />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(isForWatchlist ? 'watchlist:search.title' : 'title')}>
        <CatalogQueryFields catalogQuery={catalogQuery} autoFocus />
      </ScreenHeader>
      {renderContent()}
    </Screen>
  );
}

export default CatalogSearchScreen;
