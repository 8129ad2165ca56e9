import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {ToastOptions} from '../../hooks/useToast';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TONE_ICONS = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information',
} as const;

interface ToastNoticeProps {
  options: ToastOptions;
  onHide: () => void;
}

function ToastNotice({options, onHide}: ToastNoticeProps) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {message, tone = 'success', onUndo} = options;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(options.message);
  }, [options]);

  return (
    <View style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} size="md" color="onToast" />
      <AppText variant="secondary" color="onToast" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onHide();
            onUndo();
          }}>
          <AppText variant="secondaryStrong" color="toastAction">
            {t('actions.undo')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = ({colors, radii, shadows, sizes, spacing}: Theme) =>
  StyleSheet.create({
    toast: {
      width: '92%',
      maxWidth: sizes.dialogWidth,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.row,
      backgroundColor: colors.toast,
      boxShadow: shadows.floating,
    },
    message: {flex: 1, paddingVertical: spacing.lg},
    action: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      justifyContent: 'center',
    },
  });

export default ToastNotice;
