import {getFolderKey} from './browsing';
import type {CollectionItem} from './types';

type ItemsByFolder = Map<string, CollectionItem[]>;

function groupByFolder(items: CollectionItem[]): ItemsByFolder {
  const groups: ItemsByFolder = new Map();
  for (const item of items) {
    const folderKey = getFolderKey(item.folderId);
    const group = groups.get(folderKey);
    if (group === undefined) {
      groups.set(folderKey, [item]);
    } else {
      group.push(item);
    }
  }
  return groups;
}

function hasSameItems(first: CollectionItem[], second: CollectionItem[]) {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

/** Returns a function that groups items by folder key, and reuses the unchanged arrays of its previous call. */
export function createFolderGrouper() {
  let previousGroups: ItemsByFolder = new Map();
  return (items: CollectionItem[]): ItemsByFolder => {
    const groups = groupByFolder(items);
    for (const [folderKey, group] of groups) {
      const previousGroup = previousGroups.get(folderKey);
      if (previousGroup !== undefined && hasSameItems(previousGroup, group)) {
        groups.set(folderKey, previousGroup);
      }
    }
    previousGroups = groups;
    return groups;
  };
}
