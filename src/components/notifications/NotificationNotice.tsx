import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useNotificationText} from '../../hooks/useNotificationText';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Notification} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import IconButton from '../shared/IconButton';
import Touchable from '../shared/Touchable';
import NotificationIcon from './NotificationIcon';

interface NotificationNoticeProps {
  notification: Notification;
  onPress: () => void;
  onDismiss: () => void;
}

/** Appears below the header, so the back button stays usable. */
function NotificationNotice({
  notification,
  onPress,
  onDismiss,
}: NotificationNoticeProps) {
  const {t} = useTranslation('notifications');
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {title, cardName} = useNotificationText(notification);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[styles.notice, {top: insets.top + sizes.header}]}>
      <Touchable aria-label={title} onPress={onPress} style={styles.content}>
        <NotificationIcon kind={notification.kind} />
        <View style={styles.text}>
          <AppText variant="secondaryStrong" color="onToast">
            {title}
          </AppText>
          {cardName !== null && (
            <AppText variant="metadata" color="onToast" numberOfLines={1}>
              {cardName}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="close"
        iconSize="md"
        color="onToast"
        label={t('dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}

const createStyles = ({colors, radii, shadows, spacing}: Theme) =>
  StyleSheet.create({
    notice: {
      position: 'absolute',
      start: spacing.md,
      end: spacing.md,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.chip,
      backgroundColor: colors.toast,
      boxShadow: shadows.floating,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingStart: spacing.md,
      paddingVertical: spacing.md,
    },
    text: {flex: 1},
  });

export default NotificationNotice;
