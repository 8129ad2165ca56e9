import type {
  NotificationKind,
  NotificationTopic,
} from '../services/generatedApi';

const TOPIC_BY_KIND: Record<NotificationKind, NotificationTopic> = {
  trade_proposed: 'trades',
  trade_countered: 'trades',
  trade_accepted: 'trades',
  trade_declined: 'trades',
  trade_cancelled: 'trades',
  trade_expired: 'trades',
  trade_checked_in: 'trades',
  trade_completed: 'trades',
  meeting_reminder: 'reminders',
  message: 'messages',
  rating_received: 'ratings',
  watch_alert: 'watchlist',
};

export function getNotificationTopic(
  kind: NotificationKind,
): NotificationTopic {
  return TOPIC_BY_KIND[kind];
}
