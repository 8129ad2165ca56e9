import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSummaryText} from '../../hooks/useSummaryText';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {SORT_ORDERS, type SortOrder} from '../../services/collection/browsing';
import type {CollectionSummary} from '../../services/collection/summary';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Chip from '../shared/Chip';
import PickerSheet from '../shared/PickerSheet';

interface FolderSummaryBarProps {
  summary: CollectionSummary;
  sortOrder: SortOrder;
  onSortOrderChange: (sortOrder: SortOrder) => void;
}

function FolderSummaryBar({
  summary,
  sortOrder,
  onSortOrderChange,
}: FolderSummaryBarProps) {
  const {t} = useTranslation('collection');
  const styles = useThemedStyles(createStyles);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const {cardCountText, unpricedText, valueText} = useSummaryText(summary);
  const sortLabel = t(`sort.${sortOrder}`);

  return (
    <View style={styles.bar}>
      <View style={styles.summary}>
        <AppText variant="rowTitle">
          {cardCountText} ·{' '}
          <AppText variant="rowTitle" color="accent">
            {valueText}
          </AppText>
        </AppText>
        {unpricedText && (
          <AppText variant="metadata" color="secondary">
            {unpricedText}
          </AppText>
        )}
      </View>
      <Chip
        icon="sort"
        label={sortLabel}
        accessibilityLabel={t('sort.label', {order: sortLabel})}
        onPress={() => setIsPickerVisible(true)}
      />
      <PickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('sort.title')}
        options={SORT_ORDERS.map(value => ({value, label: t(`sort.${value}`)}))}
        value={sortOrder}
        onSelect={onSortOrderChange}
      />
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    summary: {flex: 1},
  });

export default FolderSummaryBar;
