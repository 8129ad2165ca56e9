import {useTranslation} from 'react-i18next';
import Button from '../../components/shared/Button';
import ConfirmDialog from '../../components/shared/ConfirmDialog';
import EmptyState from '../../components/shared/EmptyState';
import ListRow from '../../components/shared/ListRow';
import PagedListView from '../../components/shared/PagedListView';
import Panel from '../../components/shared/Panel';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import Avatar from '../../components/user/Avatar';
import ProBadge from '../../components/user/ProBadge';
import {useBlockDialog} from '../../hooks/useBlockDialog';
import {usePagedList} from '../../hooks/usePagedList';
import {useUserName} from '../../hooks/useUserName';
import {useBlockedUserPagesInfiniteQuery} from '../../services/pagedApi';

function BlockedUsersScreen() {
  const {t} = useTranslation('safety');
  const getUserName = useUserName();
  const {openDialog, dialogProps} = useBlockDialog();
  const list = usePagedList(
    useBlockedUserPagesInfiniteQuery({}, {refetchOnMountOrArgChange: true}),
  );

  return (
    <Screen>
      <ScreenHeader title={t('blocked.title')} />
      <PagedListView
        hasBottomInset
        list={list}
        renderRow={user => (
          <Panel padding="none">
            <ListRow
              leading={<Avatar user={user} size="md" />}
              title={getUserName(user)}
              titleBadge={user.isPro && <ProBadge />}
              trailing={
                <Button
                  label={t('unblock.action')}
                  variant="text"
                  size="compact"
                  onPress={() => openDialog('unblock', user)}
                />
              }
            />
          </Panel>
        )}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}

export default BlockedUsersScreen;
