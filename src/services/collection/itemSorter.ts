import {
  findInsertionIndex,
  sortItems,
  type SortOptions,
  type SortOrder,
} from './browsing';
import type {CollectionItem} from './types';

/** Each change shifts the whole array, so a full sort is faster for many. */
const MAX_INCREMENTAL_CHANGE_COUNT = 50;

/** Returns what remains of each array without their common prefix and suffix. */
function getChanges(previousItems: CollectionItem[], items: CollectionItem[]) {
  let start = 0;
  let previousEnd = previousItems.length;
  let end = items.length;
  while (start < end && previousItems[start] === items[start]) {
    start++;
  }
  while (start < end && previousItems[previousEnd - 1] === items[end - 1]) {
    previousEnd--;
    end--;
  }
  return {
    removedItems: previousItems.slice(start, previousEnd),
    addedItems: items.slice(start, end),
  };
}

/**
 * Returns a function with the result of `sortItems`, for distinct items. After an
 * edit, it moves only the changed items within a copy of its previous result.
 */
export function createItemSorter(order: SortOrder, options: SortOptions) {
  let previousItems: CollectionItem[] = [];
  let sortedItems: CollectionItem[] = [];

  return (items: CollectionItem[]): CollectionItem[] => {
    const {removedItems, addedItems} = getChanges(previousItems, items);
    if (
      removedItems.length + addedItems.length >
      MAX_INCREMENTAL_CHANGE_COUNT
    ) {
      sortedItems = sortItems(items, order, options);
    } else {
      sortedItems = sortedItems.slice();
      for (const item of removedItems) {
        sortedItems.splice(sortedItems.indexOf(item), 1);
      }
      for (const item of addedItems) {
        const index = findInsertionIndex(sortedItems, item, order, options);
        sortedItems.splice(index, 0, item);
      }
    }
    previousItems = items;
    return sortedItems;
  };
}
