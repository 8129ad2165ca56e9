import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useNotificationText} from '../../hooks/useNotificationText';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Notification} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import CardImage from '../card/CardImage';
import AppText from '../shared/AppText';
import Panel from '../shared/Panel';
import NotificationIcon from './NotificationIcon';

interface NotificationRowProps {
  notification: Notification;
  serverTime: number;
  onPress: (notification: Notification) => void;
}

function NotificationRow({
  notification,
  serverTime,
  onPress,
}: NotificationRowProps) {
  const {t} = useTranslation('notifications');
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {formatTimeAgo} = useFormatters();
  const {title, cardName} = useNotificationText(notification);
  const {kind, card, isRead, createdAt} = notification;
  const details = joinDetails([formatTimeAgo(createdAt, serverTime), cardName]);

  return (
    <Panel
      accessibilityLabel={joinDetails([title, details, !isRead && t('unread')])}
      onPress={() => onPress(notification)}
      style={styles.row}>
      <NotificationIcon kind={kind} />
      <View style={styles.text}>
        <AppText variant={isRead ? 'secondary' : 'secondaryStrong'}>
          {title}
        </AppText>
        <AppText variant="metadata" color="secondary" numberOfLines={1}>
          {details}
        </AppText>
      </View>
      {!isRead && <View style={styles.unreadDot} />}
      {card && <CardImage card={card} width={sizes.card.xs} />}
    </Panel>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    text: {flex: 1, gap: spacing.xxs},
    unreadDot: {
      width: sizes.dot,
      height: sizes.dot,
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
  });

export default memo(NotificationRow);
