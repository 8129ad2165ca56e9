import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ExploreEmptyState from '../../components/explore/ExploreEmptyState';
import ExploreHeader from '../../components/explore/ExploreHeader';
import ListingGrid from '../../components/explore/ListingGrid';
import MyListingsSheet from '../../components/explore/MyListingsSheet';
import FloatingButton from '../../components/shared/FloatingButton';
import Screen from '../../components/shared/Screen';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {usePagedList} from '../../hooks/usePagedList';
import type {GameId} from '../../services/generatedApi';
import {useExplorePagesInfiniteQuery} from '../../services/pagedApi';

function ExploreScreen() {
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [gameId, setGameId] = useState<GameId | null>(null);
  const [isMyListingsVisible, setIsMyListingsVisible] = useState(false);
  const nameQuery = useDebouncedValue(searchText.trim());
  const pages = useExplorePagesInfiniteQuery(
    {game: gameId ?? undefined, q: nameQuery || undefined},
    {refetchOnMountOrArgChange: true},
  );
  const list = usePagedList(pages);

  function clearFilters() {
    setSearchText('');
    setGameId(null);
  }

  return (
    <Screen>
      <ExploreHeader
        searchText={searchText}
        onChangeSearchText={setSearchText}
        gameId={gameId}
        onChangeGameId={setGameId}
        onOpenMyListings={() => setIsMyListingsVisible(true)}
      />
      <ListingGrid
        // A change of filters starts again at the top.
        key={`${gameId} ${nameQuery}`}
        list={list}
        isNextPageError={pages.isFetchNextPageError}
        emptyState={
          <ExploreEmptyState
            hasFilters={gameId !== null || nameQuery !== ''}
            onClearFilters={clearFilters}
          />
        }
      />
      <FloatingButton
        label={t('explore.publish')}
        icon="plus"
        onPress={() => navigation.navigate('PublishListing', {})}
      />
      <MyListingsSheet
        isVisible={isMyListingsVisible}
        onClose={() => setIsMyListingsVisible(false)}
      />
    </Screen>
  );
}

export default ExploreScreen;
