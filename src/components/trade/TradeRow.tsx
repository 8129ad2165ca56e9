import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useTradeText} from '../../hooks/useTradeText';
import {useUserName} from '../../hooks/useUserName';
import type {Trade} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import {isAwaitingMeetup, isTradeClosed} from '../../utils/tradeRules';
import AppText from '../shared/AppText';
import Badge from '../shared/Badge';
import Panel from '../shared/Panel';
import Avatar from '../user/Avatar';
import UserName from '../user/UserName';
import MeetupSummary from './MeetupSummary';
import OfferPreview from './OfferPreview';
import TradeStateBadge from './TradeStateBadge';

interface TradeRowProps {
  trade: Trade;
  serverTime: number;
}

function TradeRow({trade, serverTime}: TradeRowProps) {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const getUserName = useUserName();
  const {formatDayAndTime, formatTimeAgo} = useFormatters();
  const {describeMessage, describeOffer} = useTradeText();
  const {counterparty, lastMessage, unreadCount} = trade;
  const hasMeetup = isAwaitingMeetup(trade.state);
  const isOpen = !isTradeClosed(trade.state);
  const hasUnread = unreadCount > 0;
  const lastMessageText =
    lastMessage && describeMessage(lastMessage, counterparty);

  const accessibilityLabel = joinDetails([
    getUserName(counterparty),
    t(`states.${trade.state}`),
    describeOffer(trade),
    isOpen && formatDayAndTime(trade.meetAt, serverTime),
    hasUnread && t('list.unread', {count: unreadCount}),
    lastMessageText,
  ]);

  return (
    <Panel
      accessibilityLabel={accessibilityLabel}
      onPress={() => navigation.navigate('TradeRoom', {tradeId: trade.id})}
      style={styles.row}>
      <View style={styles.line}>
        <Avatar user={counterparty} size="sm" />
        <View style={styles.fill}>
          <UserName user={counterparty} />
        </View>
        {trade.canRate ? (
          <Badge label={t('list.rate')} tone="warning" icon="star" />
        ) : (
          <TradeStateBadge state={trade.state} />
        )}
      </View>
      <OfferPreview offer={trade}>
        {isOpen ? (
          <MeetupSummary offer={trade} serverTime={serverTime} />
        ) : undefined}
      </OfferPreview>
      {(hasUnread || !hasMeetup) && (
        <View style={styles.line}>
          <AppText
            variant={hasUnread ? 'metadataStrong' : 'metadata'}
            color={hasUnread ? 'text' : 'secondary'}
            numberOfLines={1}
            style={styles.fill}>
            {lastMessageText}
          </AppText>
          <AppText variant="metadata" color="secondary">
            {formatTimeAgo(
              lastMessage?.createdAt ?? trade.updatedAt,
              serverTime,
            )}
          </AppText>
          {hasUnread && <Badge tone="solid" label={String(unreadCount)} />}
        </View>
      )}
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {gap: spacing.sm, marginTop: spacing.sm},
    line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    fill: {flex: 1},
  });

export default memo(TradeRow);
