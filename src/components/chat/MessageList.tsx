import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, StyleSheet, View} from 'react-native';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useServerTime} from '../../hooks/useServerTime';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Message, PublicUser} from '../../services/generatedApi';
import {chatActions, type ChatChannel} from '../../store/chat/chatSlice';
import {loadOlderMessages} from '../../store/chat/chatThunks';
import type {Theme} from '../../theme/theme';
import type {ThreadRow} from '../../utils/chatThread';
import Banner from '../shared/Banner';
import Skeleton from '../shared/Skeleton';
import SkeletonGroup from '../shared/SkeletonGroup';
import ThreadItem from './ThreadItem';

interface MessageListProps {
  channel: ChatChannel | undefined;
  rows: ThreadRow[];
  partner: PublicUser;
  onOpenMenu: (message: Message) => void;
}

/** Inverted, so the newest message stays in view as the keyboard resizes it. */
function MessageList({channel, rows, partner, onOpenMenu}: MessageListProps) {
  const {t} = useTranslation(['chat', 'common']);
  const {colors, sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const serverTime = useServerTime();
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const newestFirstRows = useMemo(() => [...rows].reverse(), [rows]);
  const lastOutgoingKey = newestFirstRows.find(
    row => row.type === 'outgoing',
  )?.key;

  useEffect(() => {
    if (lastOutgoingKey !== undefined) {
      listRef.current?.scrollToOffset({offset: 0});
    }
  }, [lastOutgoingKey]);

  if (
    channel === undefined ||
    (rows.length === 0 && channel.syncError === null)
  ) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width="60%" height={sizes.touchTarget} radius="chip" />
        <Skeleton
          width="45%"
          height={sizes.touchTarget}
          radius="chip"
          style={styles.ownSkeleton}
        />
      </SkeletonGroup>
    );
  }

  const {id: channelId, historyStatus, syncError} = channel;
  const retrySync = () => dispatch(chatActions.syncRequested({channelId}));
  const loadHistory = () => dispatch(loadOlderMessages(channelId));
  const retryLabel = t('common:actions.retry');

  return (
    <>
      {syncError && (isOnline || rows.length === 0) && (
        <Banner
          variant="strip"
          message={t(rows.length === 0 ? 'loadFailed' : 'syncFailed')}
          action={{label: retryLabel, onPress: retrySync}}
        />
      )}
      <FlatList
        ref={listRef}
        inverted
        data={newestFirstRows}
        renderItem={({item}) => (
          <View style={styles.row}>
            <ThreadItem
              row={item}
              partner={partner}
              serverTime={serverTime}
              onOpenMenu={onOpenMenu}
            />
          </View>
        )}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: sizes.row,
        }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
        onEndReached={historyStatus === 'available' ? loadHistory : undefined}
        onEndReachedThreshold={1}
        ListFooterComponent={
          <View>
            {historyStatus === 'loading' && (
              <ActivityIndicator
                aria-label={t('common:loading')}
                color={colors.accent}
              />
            )}
            {historyStatus === 'failed' && (
              <Banner
                message={t('historyFailed')}
                action={{label: retryLabel, onPress: loadHistory}}
              />
            )}
          </View>
        }
      />
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    list: {flex: 1},
    content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
    row: {paddingVertical: spacing.xs},
    skeleton: {
      flex: 1,
      justifyContent: 'flex-end',
      gap: spacing.sm,
      overflow: 'hidden',
      padding: spacing.lg,
    },
    ownSkeleton: {alignSelf: 'flex-end'},
  });

export default MessageList;
