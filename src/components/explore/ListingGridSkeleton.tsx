import {StyleSheet} from 'react-native';
import {useListingGrid} from '../../hooks/useListingGrid';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import Panel from '../shared/Panel';
import Skeleton from '../shared/Skeleton';
import SkeletonGroup from '../shared/SkeletonGroup';

const ROW_COUNT = 3;

function ListingGridSkeleton() {
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {columnCount, cardWidth, cellPadding, gridPadding} = useListingGrid();

  return (
    <SkeletonGroup
      style={[
        styles.grid,
        {paddingHorizontal: gridPadding, paddingTop: cellPadding},
      ]}>
      {Array.from({length: columnCount * ROW_COUNT}, (_, index) => (
        <Panel
          key={index}
          padding="none"
          style={[styles.tile, {margin: cellPadding}]}>
          <Skeleton
            width={cardWidth}
            height={cardWidth / sizes.cardAspectRatio}
            radius="control"
          />
          <Skeleton width="80%" />
          <Skeleton width="35%" />
          <Skeleton width="50%" />
          <Skeleton width="90%" />
        </Panel>
      ))}
    </SkeletonGroup>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    grid: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden'},
    tile: {gap: spacing.sm, padding: spacing.sm},
  });

export default ListingGridSkeleton;
