import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';
import Button from './Button';
import Overlay from './Overlay';

export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** If it returns a promise, the button shows progress until it settles. */
  onConfirm: () => unknown;
  onCancel: () => void;
}

function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <Overlay isVisible={isVisible} onClose={onCancel} placement="center">
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.text}>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText variant="secondary" color="secondary" align="center">
            {message}
          </AppText>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="text"
          onPress={onCancel}
        />
      </View>
    </Overlay>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    dialog: {
      width: '86%',
      maxWidth: sizes.dialogWidth,
      flexShrink: 1,
      gap: spacing.xs,
      padding: spacing.xl,
      paddingBottom: spacing.md,
      borderRadius: radii.sheet,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    text: {gap: spacing.sm, paddingBottom: spacing.lg},
  });

export default ConfirmDialog;
