import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../../hooks/usePagedList';
import {useWatchItemListingPagesInfiniteQuery} from '../../services/pagedApi';
import ListingGrid from '../explore/ListingGrid';
import EmptyState from '../shared/EmptyState';

interface WatchItemListingGridProps {
  catalogCardId: string;
}

function WatchItemListingGrid({catalogCardId}: WatchItemListingGridProps) {
  const {t} = useTranslation('watchlist');
  const navigation = useNavigation();
  // The item's printing option decides the listings, and can change between two visits.
  const pages = useWatchItemListingPagesInfiniteQuery(
    {id: catalogCardId},
    {refetchOnMountOrArgChange: true},
  );
  const list = usePagedList(pages);

  return (
    <ListingGrid
      list={list}
      isNextPageError={pages.isFetchNextPageError}
      emptyState={
        <EmptyState
          icon="map-marker-question-outline"
          title={t('listings.emptyTitle')}
          message={t('listings.emptyMessage')}
          action={{
            label: t('listings.emptyAction'),
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'Explore'}, {pop: true}),
          }}
        />
      }
    />
  );
}

export default WatchItemListingGrid;
