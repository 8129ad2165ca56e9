import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';

interface MessageBubbleProps {
  text: string;
  /** The time, or the delivery status. */
  caption: string;
  senderName: string;
  isOwn: boolean;
  /** Replaces text selection, which uses the same gesture. */
  onLongPress?: () => void;
}

function MessageBubble({
  text,
  caption,
  senderName,
  isOwn,
  onLongPress,
}: MessageBubbleProps) {
  const {t} = useTranslation('chat');
  const styles = useThemedStyles(createStyles);
  return (
    <Pressable
      onLongPress={onLongPress}
      accessibilityActions={
        onLongPress && [{name: 'longpress', label: t('menu.title')}]
      }
      onAccessibilityAction={onLongPress}
      aria-label={t('messageLabel', {sender: senderName, time: caption, text})}
      style={[styles.bubble, isOwn ? styles.own : styles.partner]}>
      <AppText
        selectable={onLongPress === undefined}
        color={isOwn ? 'onAccent' : 'text'}
        style={styles.text}>
        {text}
      </AppText>
      <AppText variant="metadata" color={isOwn ? 'onAccent' : 'secondary'}>
        {caption}
      </AppText>
    </Pressable>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '82%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.chip,
    },
    own: {
      alignSelf: 'flex-end',
      borderBottomRightRadius: radii.tail,
      backgroundColor: colors.accent,
    },
    partner: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: radii.tail,
      backgroundColor: colors.surface,
    },
    text: {flexGrow: 1, maxWidth: '100%'},
  });

export default MessageBubble;
