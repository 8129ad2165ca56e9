import {skipToken} from '@reduxjs/toolkit/query';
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
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {usePagedList} from '../../hooks/usePagedList';
import type {RootScreenProps} from '../../navigation/routes';
import {
  generatedApi,
  useListWatchedPrintingsQuery,
} from '../../services/generatedApi';
import {useMissingCardPagesInfiniteQuery} from '../../services/pagedApi';
import {getWatchBatchIds} from '../../utils/watchBatches';

function MissingCardsScreen({route}: RootScreenProps<'MissingCards'>) {
  const {t} = useTranslation(['stats', 'common']);
  const dispatch = useAppDispatch();
  const {set} = route.params;
  const list = usePagedList(
    useMissingCardPagesInfiniteQuery({game: set.gameId, set: set.setCode}),
  );
  // Shares the request of the first rows, to report its failure.
  const {isError} = useListWatchedPrintingsQuery(
    list.items.length > 0 ? {ids: getWatchBatchIds(list.items, 0)} : skipToken,
  );
  const refetch = () =>
    dispatch(generatedApi.util.invalidateTags(['Watchlist']));

  return (
    <Screen>
      <ScreenHeader title={t('missing.title')} />
      {isError && (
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
        renderRow={(card, index) => (
          <MissingCardRow
            card={card}
            watchBatchIds={getWatchBatchIds(list.items, index)}
          />
        )}
        emptyState={
          set.isPartial ? (
            <EmptyState
              icon="progress-download"
              title={t('sets.partial')}
              message={t('missing.completeMessage', {setName: set.setName})}
            />
          ) : (
            <EmptyState
              icon="trophy-outline"
              tone="success"
              title={t('missing.completeTitle')}
              message={t('missing.completeMessage', {setName: set.setName})}
            />
          )
        }
      />
    </Screen>
  );
}

export default MissingCardsScreen;
