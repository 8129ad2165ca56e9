import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOpenNotification} from '../../hooks/useOpenNotification';
import type {PagedList} from '../../hooks/usePagedList';
import {useServerTime} from '../../hooks/useServerTime';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getErrorCode} from '../../services/apiError';
import type {Notification} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import EmptyState from '../shared/EmptyState';
import ErrorState from '../shared/ErrorState';
import ListFooter from '../shared/ListFooter';
import SkeletonList from '../shared/SkeletonList';
import ThemedRefreshControl from '../shared/ThemedRefreshControl';
import NotificationRow from './NotificationRow';

interface NotificationListProps {
  list: PagedList<Notification>;
}

function NotificationList({list}: NotificationListProps) {
  const {t} = useTranslation('notifications');
  const {spacing} = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const serverTime = useServerTime();
  const openNotification = useOpenNotification();

  if (list.status === 'loading') {
    return <SkeletonList />;
  }
  if (list.status === 'error') {
    return (
      <ErrorState code={getErrorCode(list.error)} onRetry={list.refresh} />
    );
  }
  return (
    <FlashList
      data={list.items}
      keyExtractor={notification => notification.id}
      renderItem={({item}) => (
        <NotificationRow
          notification={item}
          serverTime={serverTime}
          onPress={openNotification}
        />
      )}
      // A new notification must appear, not be inserted above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: insets.bottom + spacing.lg},
        list.items.length === 0 && styles.emptyContent,
      ]}
      onEndReached={list.loadMore}
      refreshControl={
        <ThemedRefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon="bell-check-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            icon: 'compass-outline',
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'Explore'}, {pop: true}),
          }}
        />
      }
      ListFooterComponent={
        <ListFooter
          isLoading={list.isLoadingMore}
          errorCode={
            list.error === undefined ? undefined : getErrorCode(list.error)
          }
          onRetry={list.hasMore ? list.loadMore : list.refresh}
        />
      }
    />
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    content: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
    emptyContent: {flexGrow: 1},
  });

export default NotificationList;
