import {StyleSheet} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {chartStyle} from '../../theme/stats';
import type {Theme} from '../../theme/theme';
import Panel from '../shared/Panel';
import Skeleton from '../shared/Skeleton';
import SkeletonGroup from '../shared/SkeletonGroup';

function StatsSkeleton() {
  const {sizes, typography} = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <SkeletonGroup style={styles.group}>
      <Panel style={styles.panel}>
        <Skeleton width="45%" />
        <Skeleton width="55%" height={typography.title.lineHeight} />
        <Skeleton height={chartStyle.height} />
        <Skeleton width="70%" height={sizes.chip} radius="pill" />
      </Panel>
      <Panel style={styles.panel}>
        <Skeleton width="40%" />
        <Skeleton />
        <Skeleton width="55%" />
        <Skeleton />
      </Panel>
    </SkeletonGroup>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    group: {gap: spacing.xl, padding: spacing.lg},
    panel: {gap: spacing.md},
  });

export default StatsSkeleton;
