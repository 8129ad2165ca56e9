import {useTranslation} from 'react-i18next';
import {useWatchItems} from '../../hooks/useWatchItems';
import EmptyState from '../shared/EmptyState';
import PagedListView from '../shared/PagedListView';
import MatchesBanner from './MatchesBanner';
import WatchItemRow from './WatchItemRow';

interface WatchItemListProps {
  onSearch: () => void;
}

function WatchItemList({onSearch}: WatchItemListProps) {
  const {t} = useTranslation('watchlist');
  const list = useWatchItems();

  return (
    <PagedListView
      hasBottomInset
      list={list}
      header={<MatchesBanner />}
      // The key keeps a recycled row from inheriting a pending removal or an open picker.
      renderRow={item => <WatchItemRow key={item.id} item={item} />}
      emptyState={
        <EmptyState
          icon="eye-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('search.action'),
            icon: 'magnify',
            onPress: onSearch,
          }}
        />
      }
    />
  );
}

export default WatchItemList;
