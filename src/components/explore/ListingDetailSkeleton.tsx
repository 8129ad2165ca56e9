import {StyleSheet} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import CardHero from '../card/CardHero';
import HeroScroll from '../shared/HeroScroll';
import ScreenHeader from '../shared/ScreenHeader';
import Skeleton from '../shared/Skeleton';
import SkeletonGroup from '../shared/SkeletonGroup';

function ListingDetailSkeleton() {
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <HeroScroll renderHeader={() => <ScreenHeader tone="hero" />}>
      <CardHero card={null} />
      <SkeletonGroup style={styles.group}>
        <Skeleton width="55%" height={sizes.badge} />
        <Skeleton width="40%" />
        <Skeleton width="75%" height={sizes.badge} />
        <Skeleton height={sizes.illustration} radius="row" />
        <Skeleton height={sizes.illustration} radius="row" />
      </SkeletonGroup>
    </HeroScroll>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    group: {gap: spacing.md, padding: spacing.lg},
  });

export default ListingDetailSkeleton;
