import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import Panel from './Panel';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

interface SkeletonListProps {
  rowCount?: number;
}

function SkeletonList({rowCount = 6}: SkeletonListProps) {
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({length: rowCount}, (_, index) => (
        <Panel key={index} style={styles.row}>
          <Skeleton
            width={sizes.card.sm}
            height={sizes.card.sm / sizes.cardAspectRatio}
          />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="40%" />
          </View>
        </Panel>
      ))}
    </SkeletonGroup>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    list: {
      flexShrink: 1,
      overflow: 'hidden',
      gap: spacing.md,
      padding: spacing.lg,
    },
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    lines: {flex: 1, gap: spacing.sm},
  });

export default SkeletonList;
