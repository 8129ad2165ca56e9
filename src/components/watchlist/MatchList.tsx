import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useMatches} from '../../hooks/useMatches';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';
import PagedListView from '../shared/PagedListView';
import MatchPanel from './MatchPanel';

function MatchList() {
  const {t} = useTranslation('watchlist');
  const navigation = useNavigation();
  const list = useMatches();

  return (
    <PagedListView
      hasBottomInset
      list={list}
      header={
        <AppText variant="metadata" color="secondary">
          {t('matches.privacy')}
        </AppText>
      }
      renderRow={match => <MatchPanel match={match} />}
      emptyState={
        <EmptyState
          icon="swap-horizontal"
          title={t('matches.emptyTitle')}
          message={t('matches.emptyMessage')}>
          <Button
            label={t('search.action')}
            icon="magnify"
            onPress={() =>
              navigation.navigate('CatalogSearch', {
                folderId: null,
                isForWatchlist: true,
              })
            }
          />
          <Button
            label={t('matches.publish')}
            variant="text"
            onPress={() => navigation.navigate('PublishListing', {})}
          />
        </EmptyState>
      }
    />
  );
}

export default MatchList;
