import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {
  type CardFilters,
  countActiveFilters,
  EMPTY_FILTERS,
} from '../../services/collection/filters';
import type {CollectionItem} from '../../services/collection/types';
import type {Theme} from '../../theme/theme';
import Badge from '../shared/Badge';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import IconButton from '../shared/IconButton';
import FilterFields from './FilterFields';

interface FilterButtonProps {
  items: CollectionItem[];
  filters: CardFilters;
  /** The number of matching cards, such as "12 cartas". */
  cardCountText: string;
  onChange: (filters: CardFilters) => void;
}

/** Filters apply at once, so the sheet's button shows how many cards match. */
function FilterButton({cardCountText, ...fieldProps}: FilterButtonProps) {
  const {t} = useTranslation('collection');
  const styles = useThemedStyles(createStyles);
  const [isVisible, setIsVisible] = useState(false);
  const activeCount = countActiveFilters(fieldProps.filters);
  const closeSheet = () => setIsVisible(false);

  return (
    <View>
      <IconButton
        icon="tune-variant"
        variant="tinted"
        label={
          activeCount > 0
            ? t('filter.active', {count: activeCount})
            : t('filter.title')
        }
        onPress={() => setIsVisible(true)}
      />
      {activeCount > 0 && (
        <View aria-hidden style={styles.counter}>
          <Badge tone="solid" label={String(activeCount)} />
        </View>
      )}
      <BottomSheet
        isVisible={isVisible}
        onClose={closeSheet}
        title={t('filter.title')}
        footer={
          <View style={styles.footer}>
            <Button
              variant="text"
              size="compact"
              label={t('filter.clear')}
              isDisabled={activeCount === 0}
              onPress={() => fieldProps.onChange(EMPTY_FILTERS)}
            />
            <Button
              label={t('filter.show', {cards: cardCountText})}
              onPress={closeSheet}
              style={styles.submit}
            />
          </View>
        }>
        <FilterFields {...fieldProps} />
      </BottomSheet>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    counter: {
      position: 'absolute',
      top: -spacing.xs,
      right: -spacing.xs,
      pointerEvents: 'none',
    },
    footer: {flexDirection: 'row', gap: spacing.lg},
    submit: {flex: 1},
  });

export default memo(FilterButton);
