import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useVisibleItems} from '../../hooks/useVisibleItems';
import type {CollectionItem} from '../../services/collection/types';
import {selectItems} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';
import EmptyState from '../shared/EmptyState';
import SearchField from '../shared/SearchField';
import CollectionGate from './CollectionGate';
import OwnedCardOption from './OwnedCardOption';

interface OwnedCardPickerProps {
  /** The selected copies by owned card id. Without it, the user picks one card. */
  quantities?: Readonly<Record<string, number>>;
  /** A `quantity` of 0 deselects. It never exceeds the available copies. */
  onSelect: (item: CollectionItem, quantity: number) => void;
  /** Offered when the collection is empty. */
  onAddCard?: () => void;
  /** Extra space after the last row, such as the safe-area inset. */
  bottomInset?: number;
}

/** Fills its parent: a `Screen`, or a `BottomSheet` with the `fill` layout. Fully reserved cards are disabled. */
function OwnedCardPicker({
  quantities,
  onSelect,
  onAddCard,
  bottomInset = 0,
}: OwnedCardPickerProps) {
  const {t} = useTranslation('collection');
  const styles = useThemedStyles(createStyles);
  const [query, setQuery] = useState('');
  const items = useAppSelector(selectItems);
  const visibleItems = useVisibleItems(items, query, 'price');

  return (
    <CollectionGate>
      {items.length === 0 ? (
        <EmptyState
          icon="cards-outline"
          title={t('picker.emptyTitle')}
          message={t('picker.emptyMessage')}
          action={
            onAddCard && {label: t('addCard'), icon: 'plus', onPress: onAddCard}
          }
        />
      ) : (
        <View style={styles.picker}>
          <SearchField
            placeholder={t('search.all')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          <FlashList
            data={visibleItems}
            extraData={quantities}
            keyExtractor={item => item.id}
            renderItem={({item}) => (
              <OwnedCardOption
                item={item}
                quantity={quantities && (quantities[item.id] ?? 0)}
                onChange={onSelect}
              />
            )}
            maintainVisibleContentPosition={{disabled: true}}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{paddingBottom: bottomInset}}
            ListEmptyComponent={
              <EmptyState
                icon="magnify"
                title={t('search.noMatchTitle', {query: query.trim()})}
                message={t('search.noMatchMessage')}
              />
            }
          />
        </View>
      )}
    </CollectionGate>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    picker: {flex: 1},
    search: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
  });

export default OwnedCardPicker;
