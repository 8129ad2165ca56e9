import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import type {IconName} from '../shared/Icon';
import IconTile from '../shared/IconTile';
import Touchable from '../shared/Touchable';

interface TermRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
  /** Rendered at the right. */
  children: ReactNode;
}

/** A term of the offer that is not a card, aligned with the card rows. */
function TermRow({icon, title, subtitle, onPress, children}: TermRowProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone="success" />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="metadata" color="secondary">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Touchable>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    text: {flex: 1, gap: spacing.xxs, marginLeft: spacing.xs},
  });

export default TermRow;
