import type {CatalogCard, WatchItem} from '../services/generatedApi';
import {normalizeSearchText} from './text';

function getNameKey({gameId, name}: CatalogCard): string {
  return `${gameId}/${normalizeSearchText(name)}`;
}

/** An item matches its own printing and, unless it is pinned, every printing of the same name. */
export function createWatchLookup(items: WatchItem[]) {
  const itemsByCardId = new Map(items.map(item => [item.card.id, item]));
  const unpinnedItemsByName = new Map(
    items
      .filter(item => !item.isPrintingPinned)
      .map(item => [getNameKey(item.card), item]),
  );
  return (card: CatalogCard): WatchItem | null =>
    itemsByCardId.get(card.id) ??
    unpinnedItemsByName.get(getNameKey(card)) ??
    null;
}
