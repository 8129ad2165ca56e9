import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useAppSelector';
import type {FolderBrowsing} from '../../hooks/useFolderBrowsing';
import {usePricing} from '../../hooks/usePricing';
import {useSummaryText} from '../../hooks/useSummaryText';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {prepareSearch} from '../../services/collection/browsing';
import {summarizeItems} from '../../services/collection/summary';
import {selectFolderSummary} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import AppText from '../shared/AppText';
import SearchField from '../shared/SearchField';
import FilterButton from './FilterButton';
import SortButton from './SortButton';
import ViewButton from './ViewButton';

interface FolderToolbarProps {
  folderKey: string;
  browsing: FolderBrowsing;
  searchPlaceholder: string;
  isSearchFocused?: boolean;
}

/** Search and filters, above the count and value of the cards that match. */
function FolderToolbar({
  folderKey,
  browsing,
  searchPlaceholder,
  isSearchFocused,
}: FolderToolbarProps) {
  const {sortedItems, visibleItems, view} = browsing;
  const styles = useThemedStyles(createStyles);
  const pricing = usePricing();
  const folderSummary = useAppSelector(state =>
    selectFolderSummary(state, folderKey),
  );
  const isNarrowed = visibleItems.length < sortedItems.length;
  const summary = useMemo(
    () => (isNarrowed ? summarizeItems(visibleItems, pricing) : folderSummary),
    [isNarrowed, visibleItems, pricing, folderSummary],
  );
  const {cardCountText, unpricedText, staleText, valueText, isValueStale} =
    useSummaryText(summary);
  const caveats = joinDetails([unpricedText, staleText]);

  return (
    <>
      <View style={styles.row}>
        <SearchField
          placeholder={searchPlaceholder}
          autoFocus={isSearchFocused}
          value={browsing.query}
          onFocus={() => prepareSearch(sortedItems)}
          onChangeText={browsing.setQuery}
          style={styles.fill}
        />
        <FilterButton
          items={sortedItems}
          filters={browsing.filters}
          cardCountText={cardCountText}
          onChange={browsing.setFilters}
        />
      </View>
      <View style={[styles.row, styles.summary]}>
        <View style={styles.fill}>
          <AppText variant="rowTitle">
            {cardCountText} ·{' '}
            <AppText
              variant="rowTitle"
              color={isValueStale ? 'secondary' : 'accent'}>
              {valueText}
            </AppText>
          </AppText>
          {caveats !== '' && (
            <AppText variant="metadata" color="secondary">
              {caveats}
            </AppText>
          )}
        </View>
        {view !== 'binder' && (
          <SortButton sort={browsing.sort} onChange={browsing.setSort} />
        )}
        <ViewButton view={view} onChange={browsing.setView} />
      </View>
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    summary: {gap: spacing.xxs, paddingVertical: spacing.xs},
    fill: {flex: 1},
  });

export default FolderToolbar;
