import type {NotificationKind} from '../../services/generatedApi';
import type {Tone} from '../../theme/tones';
import type {IconName} from '../shared/Icon';
import IconTile from '../shared/IconTile';

const APPEARANCES: Record<NotificationKind, {icon: IconName; tone: Tone}> = {
  trade_proposed: {icon: 'swap-horizontal', tone: 'accent'},
  trade_countered: {icon: 'swap-horizontal', tone: 'warning'},
  trade_accepted: {icon: 'check-circle', tone: 'success'},
  trade_declined: {icon: 'close-circle-outline', tone: 'error'},
  trade_cancelled: {icon: 'cancel', tone: 'neutral'},
  trade_expired: {icon: 'timer-sand-complete', tone: 'neutral'},
  trade_checked_in: {icon: 'map-marker-check', tone: 'success'},
  trade_completed: {icon: 'check-decagram', tone: 'success'},
  meeting_reminder: {icon: 'alarm', tone: 'warning'},
  message: {icon: 'message-text', tone: 'accent'},
  rating_received: {icon: 'star', tone: 'warning'},
  watch_alert: {icon: 'bell-ring', tone: 'success'},
};

interface NotificationIconProps {
  kind: NotificationKind;
}

function NotificationIcon({kind}: NotificationIconProps) {
  return <IconTile {...APPEARANCES[kind]} />;
}

export default NotificationIcon;
