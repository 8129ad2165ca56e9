import {StyleSheet} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import Skeleton from '../shared/Skeleton';
import SkeletonGroup from '../shared/SkeletonGroup';

function ProfileSkeleton() {
  const {sizes, spacing, typography} = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton
        width={sizes.avatar.xl}
        height={sizes.avatar.xl}
        radius="pill"
      />
      <Skeleton width="40%" height={typography.title.fontSize} />
      <Skeleton width="60%" height={typography.secondary.fontSize} />
      <Skeleton width="100%" height={sizes.row + spacing.lg} radius="chip" />
    </SkeletonGroup>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    group: {
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      paddingTop: spacing.xs,
    },
  });

export default ProfileSkeleton;
