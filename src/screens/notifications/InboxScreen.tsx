import {useTranslation} from 'react-i18next';
import NotificationRow from '../../components/notifications/NotificationRow';
import EmptyState from '../../components/shared/EmptyState';
import IconButton from '../../components/shared/IconButton';
import PagedListView from '../../components/shared/PagedListView';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useOpenNotification} from '../../hooks/useOpenNotification';
import {usePagedList} from '../../hooks/usePagedList';
import {useServerTime} from '../../hooks/useServerTime';
import {useToast} from '../../hooks/useToast';
import type {RootScreenProps} from '../../navigation/routes';
import {
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
} from '../../services/generatedApi';
import {useNotificationPagesInfiniteQuery} from '../../services/pagedApi';

function InboxScreen({navigation}: RootScreenProps<'Inbox'>) {
  const {t} = useTranslation('notifications');
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const serverTime = useServerTime();
  const openNotification = useOpenNotification();
  const list = usePagedList(useNotificationPagesInfiniteQuery({}));
  const unreadCount =
    useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;
  const [markRead, {isLoading}] = useMarkNotificationsReadMutation();
  const [newest] = list.items;

  /** A notification that arrives after `createdUntil` stays unread. */
  async function markAllRead(createdUntil: string) {
    const {error} = await markRead({notificationReadMarker: {createdUntil}});
    if (error !== undefined) {
      showToast({message: getErrorMessage(error), tone: 'error'});
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        actions={
          newest !== undefined &&
          unreadCount > 0 && (
            <IconButton
              icon="check-all"
              label={t('markAllRead')}
              isDisabled={isLoading}
              onPress={() => markAllRead(newest.createdAt)}
            />
          )
        }
      />
      <PagedListView
        list={list}
        hasBottomInset
        renderRow={notification => (
          <NotificationRow
            notification={notification}
            serverTime={serverTime}
            onPress={openNotification}
          />
        )}
        emptyState={
          <EmptyState
            icon="bell-check-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              icon: 'compass-outline',
              onPress: () => navigation.popTo('Tabs', {screen: 'Explore'}),
            }}
          />
        }
      />
    </Screen>
  );
}

export default InboxScreen;
