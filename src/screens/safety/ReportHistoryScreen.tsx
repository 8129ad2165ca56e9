import {useTranslation} from 'react-i18next';
import ReportRow from '../../components/safety/ReportRow';
import EmptyState from '../../components/shared/EmptyState';
import PagedListView from '../../components/shared/PagedListView';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import {usePagedList} from '../../hooks/usePagedList';
import {useReportPagesInfiniteQuery} from '../../services/pagedApi';

function ReportHistoryScreen() {
  const {t} = useTranslation('safety');
  // No socket event announces a moderator's decision, so each visit refetches.
  const list = usePagedList(
    useReportPagesInfiniteQuery({}, {refetchOnMountOrArgChange: true}),
  );

  return (
    <Screen>
      <ScreenHeader title={t('history.title')} />
      <PagedListView
        hasBottomInset
        list={list}
        renderRow={report => <ReportRow report={report} />}
        emptyState={
          <EmptyState
            icon="flag-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

export default ReportHistoryScreen;
