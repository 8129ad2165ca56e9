import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useTradeText} from '../../hooks/useTradeText';
import type {
  Message,
  MessageKind,
  PublicUser,
} from '../../services/generatedApi';
import type {ColorName} from '../../theme/colors';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Icon, {type IconName} from '../shared/Icon';

const EVENT_APPEARANCES: Record<
  MessageKind,
  {icon: IconName; color: ColorName}
> = {
  text: {icon: 'message-outline', color: 'secondary'},
  proposed: {icon: 'swap-horizontal', color: 'secondary'},
  countered: {icon: 'swap-horizontal', color: 'warning'},
  accepted: {icon: 'check-circle', color: 'success'},
  checked_in: {icon: 'map-marker-check', color: 'success'},
  completed: {icon: 'check-decagram', color: 'success'},
  declined: {icon: 'close-circle-outline', color: 'secondary'},
  cancelled: {icon: 'cancel', color: 'secondary'},
  unfulfillable: {icon: 'cancel', color: 'secondary'},
  expired: {icon: 'timer-sand-complete', color: 'secondary'},
};

interface EventLineProps {
  message: Message;
  partner: PublicUser;
}

function EventLine({message, partner}: EventLineProps) {
  const styles = useThemedStyles(createStyles);
  const {describeMessage} = useTradeText();
  const {icon, color} = EVENT_APPEARANCES[message.kind];
  return (
    <View style={styles.line}>
      <Icon name={icon} size="sm" color={color} />
      <AppText variant="metadata" color={color} style={styles.text}>
        {describeMessage(message, partner)}
      </AppText>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.xs,
    },
    text: {flexShrink: 1},
  });

export default EventLine;
