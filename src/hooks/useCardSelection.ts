import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import type {CollectionItem} from '../services/collection/types';
import {usePlatform} from './usePlatform';

/** What a view needs to draw and operate its cards. The handlers are stable, for memoized rows. */
export interface CardInteraction {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onPress: (item: CollectionItem) => void;
  onLongPress: (item: CollectionItem) => void;
}

/** A selection survives searches and filters, and drops the cards that leave `items`. */
export function useCardSelection(items: CollectionItem[]) {
  const navigation = useNavigation();
  const {haptics} = usePlatform();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const isSelecting = selectedIds !== null;
  const endSelection = () => setSelectedIds(null);

  // The back button and gesture leave the mode, not the screen.
  usePreventRemove(isSelecting, endSelection);

  const toggleItem = useCallback(
    ({id}: CollectionItem) => {
      haptics.triggerFeedback('selection');
      setSelectedIds(previousIds => {
        const ids = new Set(previousIds);
        if (!ids.delete(id)) {
          ids.add(id);
        }
        return ids;
      });
    },
    [haptics],
  );
  const openItem = useCallback(
    ({id}: CollectionItem) =>
      navigation.navigate('CardDetail', {ownedCardId: id}),
    [navigation],
  );
  const selectedItems = useMemo(
    () => (selectedIds ? items.filter(({id}) => selectedIds.has(id)) : []),
    [items, selectedIds],
  );
  const interaction: CardInteraction = {
    selectedIds,
    onPress: isSelecting ? toggleItem : openItem,
    onLongPress: toggleItem,
  };

  return {
    isSelecting,
    selectedItems,
    interaction,
    /** Also enters selection mode. */
    setSelection: (newItems: CollectionItem[]) =>
      setSelectedIds(new Set(newItems.map(({id}) => id))),
    endSelection,
  };
}

export type CardSelection = ReturnType<typeof useCardSelection>;
