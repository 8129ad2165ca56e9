import {useTranslation} from 'react-i18next';
import NotificationList from '../../components/notifications/NotificationList';
import IconButton from '../../components/shared/IconButton';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {usePagedList} from '../../hooks/usePagedList';
import {useToast} from '../../hooks/useToast';
import {
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
} from '../../services/generatedApi';
import {useNotificationPagesInfiniteQuery} from '../../services/pagedApi';

function InboxScreen() {
  const {t} = useTranslation('notifications');
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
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
      <NotificationList list={list} />
    </Screen>
  );
}

export default InboxScreen;
