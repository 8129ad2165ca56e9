import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {
  type FolderView,
  searchItems,
  type SortOrder,
} from '../services/collection/browsing';
import {EMPTY_FILTERS, filterItems} from '../services/collection/filters';
import type {CollectionItem} from '../services/collection/types';
import {selectOwnedCounts} from '../store/collection/selectors';
import {
  selectFolderView,
  settingsChanged,
} from '../store/settings/settingsSlice';
import {useAppDispatch} from './useAppDispatch';
import {useAppSelector} from './useAppSelector';
import {useSortedItems} from './useSortedItems';

export interface CardSort {
  order: SortOrder;
  isReversed: boolean;
}

const DEFAULT_SORT: CardSort = {order: 'recent', isReversed: false};
const NO_COUNTS: ReadonlyMap<string, number> = new Map();
const BINDER_SORT: CardSort = {order: 'number', isReversed: false};

/** Sorting comes first, so a keystroke or a filter costs only a linear pass. */
export function useFolderBrowsing(items: CollectionItem[]) {
  const dispatch = useAppDispatch();
  const view = useAppSelector(selectFolderView);
  const setView = useCallback(
    (folderView: FolderView) => dispatch(settingsChanged({folderView})),
    [dispatch],
  );
  const [query, setQuery] = useState('');
  const [sort, setSort] = useState(DEFAULT_SORT);
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  // Each edit would recount the whole collection, and only this filter reads the counts.
  const ownedCounts = useAppSelector(state =>
    filters.isDuplicatesOnly ? selectOwnedCounts(state) : NO_COUNTS,
  );
  const deferredQuery = useDeferredValue(query);

  const {order, isReversed} = view === 'binder' ? BINDER_SORT : sort;
  const sortedItems = useSortedItems(items, order, isReversed);
  const visibleItems = useMemo(
    () =>
      searchItems(
        filterItems(sortedItems, filters, ownedCounts),
        deferredQuery,
      ),
    [sortedItems, filters, ownedCounts, deferredQuery],
  );

  return {
    sortedItems,
    visibleItems,
    /** Changes with the search, sort and filters, but not with an edit. */
    criteriaKey: JSON.stringify([deferredQuery, order, isReversed, filters]),
    view,
    setView,
    query,
    setQuery,
    sort,
    setSort,
    filters,
    setFilters,
  };
}

export type FolderBrowsing = ReturnType<typeof useFolderBrowsing>;
