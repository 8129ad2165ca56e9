import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import type {Tone} from '../../theme/tones';
import AppText from './AppText';
import Button from './Button';
import type {IconName} from './Icon';
import IconTile from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: {label: string; icon?: IconName; onPress: () => unknown};
  /** Buttons, for a state with more than one action. */
  children?: ReactNode;
}

function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary" color="secondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children !== undefined && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      padding: spacing.xl,
    },
    text: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: sizes.dialogWidth,
      gap: spacing.sm,
    },
    buttons: {maxWidth: '100%', gap: spacing.xs},
    action: {maxWidth: '100%', paddingHorizontal: spacing.xl},
  });

export default EmptyState;
