import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

export interface ListRowProps {
  title: string;
  titleBadge?: ReactNode;
  subtitle?: string;
  /** Secondary text at the right. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the row a radio button with a check mark. */
  isSelected?: boolean;
  hasDivider?: boolean;
}

function ListRow({
  title,
  titleBadge,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
  isSelected,
  hasDivider = false,
}: ListRowProps) {
  const styles = useThemedStyles(createStyles);
  const isOption = isSelected !== undefined;
  const hasChevron =
    onPress !== undefined &&
    trailing === undefined &&
    !isOption &&
    !isDestructive;
  const rowStyle = [
    styles.row,
    hasDivider && styles.divider,
    isDisabled && styles.disabled,
  ];

  const content = (
    <>
      {icon && (
        <Icon name={icon} color={isDestructive ? 'error' : 'secondary'} />
      )}
      {leading}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText
            style={styles.title}
            variant={isSelected ? 'bodyStrong' : 'body'}
            color={isDestructive ? 'error' : 'text'}>
            {title}
          </AppText>
          {titleBadge}
        </View>
        {subtitle !== undefined && (
          <AppText variant="metadata" color="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {isSelected && <Icon name="check" color="accent" />}
      {hasChevron && <Icon name="chevron-right" size="md" color="secondary" />}
    </>
  );

  return onPress ? (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const createStyles = ({colors, opacity, sizes, spacing}: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    divider: {
      borderBottomColor: colors.border,
      borderBottomWidth: StyleSheet.hairlineWidth,
    },
    disabled: {opacity: opacity.disabled},
    text: {flex: 1, paddingVertical: spacing.xs},
    titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    title: {flexShrink: 1},
    value: {maxWidth: '50%'},
  });

export default ListRow;
