import {useTranslation} from 'react-i18next';
import AppText from '../../components/shared/AppText';
import Banner from '../../components/shared/Banner';
import EmptyState from '../../components/shared/EmptyState';
import PagedListView from '../../components/shared/PagedListView';
import Panel from '../../components/shared/Panel';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import MissingCardRow from '../../components/stats/MissingCardRow';
import SetProgress from '../../components/stats/SetProgress';
import {usePagedList} from '../../hooks/usePagedList';
import {useWatchLookup} from '../../hooks/useWatchLookup';
import type {RootScreenProps} from '../../navigation/routes';
import {useMissingCardPagesInfiniteQuery} from '../../services/pagedApi';

function MissingCardsScreen({route}: RootScreenProps<'MissingCards'>) {
  const {t} = useTranslation(['stats', 'common']);
  const {set} = route.params;
  const list = usePagedList(
    useMissingCardPagesInfiniteQuery({game: set.gameId, set: set.setCode}),
  );
  const {findItem, isLoading, isError, refetch} = useWatchLookup();

  return (
    <Screen>
      <ScreenHeader title={t('missing.title')} />
      {isError && list.items.length > 0 && (
        <Banner
          variant="strip"
          message={t('missing.watchlistFailed')}
          action={{label: t('common:actions.retry'), onPress: refetch}}
        />
      )}
      <PagedListView
        hasBottomInset
        list={list}
        header={
          <Panel>
            <SetProgress set={set} />
            <AppText variant="metadata" color="secondary">
              {t('missing.hint')}
            </AppText>
          </Panel>
        }
        renderRow={card => (
          <MissingCardRow
            card={card}
            watchItem={findItem(card)}
            isWatchlistLoading={isLoading}
          />
        )}
        emptyState={
          <EmptyState
            icon="trophy-outline"
            tone="success"
            title={t('missing.completeTitle')}
            message={t('missing.completeMessage', {setName: set.setName})}
          />
        }
      />
    </Screen>
  );
}

export default MissingCardsScreen;
