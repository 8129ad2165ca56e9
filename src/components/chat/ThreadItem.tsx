import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useUserName} from '../../hooks/useUserName';
import type {Message, PublicUser} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import type {ThreadRow} from '../../utils/chatThread';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import EventLine from './EventLine';
import MessageBubble from './MessageBubble';
import OutgoingBubble from './OutgoingBubble';

interface ThreadItemProps {
  row: ThreadRow;
  partner: PublicUser;
  serverTime: number;
  onOpenMenu: (message: Message) => void;
}

function ThreadItem({row, partner, serverTime, onOpenMenu}: ThreadItemProps) {
  const {t} = useTranslation('chat');
  const styles = useThemedStyles(createStyles);
  const {formatDay, formatTime} = useFormatters();
  const getUserName = useUserName();
  const {id: userId} = useCurrentUser();

  switch (row.type) {
    case 'day':
      return (
        <AppText
          role="heading"
          variant="metadataStrong"
          color="secondary"
          align="center"
          style={styles.day}>
          {formatDay(row.time, serverTime)}
        </AppText>
      );
    case 'event':
      return <EventLine message={row.message} partner={partner} />;
    case 'outgoing':
      return <OutgoingBubble message={row.message} />;
    case 'text': {
      const {text, senderId, createdAt, isFlagged} = row.message;
      const isOwn = senderId === userId;
      return (
        <View style={styles.message}>
          <MessageBubble
            text={text}
            caption={formatTime(createdAt)}
            isOwn={isOwn}
            onLongPress={isOwn ? undefined : () => onOpenMenu(row.message)}
            senderName={isOwn ? t('you') : getUserName(partner)}
          />
          {isFlagged && (
            <Banner icon="shield-alert-outline" message={t('warning')} />
          )}
        </View>
      );
    }
  }
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    day: {paddingTop: spacing.xs},
    message: {gap: spacing.sm},
  });

export default memo(ThreadItem);
