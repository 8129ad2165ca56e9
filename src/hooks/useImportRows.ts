import {useMemo} from 'react';
import type {ImportRowStatus} from '../services/generatedApi';
import {useImportRowPagesInfiniteQuery} from '../services/pagedApi';
import {usePagedList} from './usePagedList';

/** Lists the rows with `status`. A row's `index` serves as the `id` that a paged list needs. */
export function useImportRows(importId: string, status: ImportRowStatus) {
  const query = useImportRowPagesInfiniteQuery({id: importId, status});
  const pages = query.currentData?.pages;
  const currentData = useMemo(
    () =>
      pages && {
        pages: pages.map(page => ({
          ...page,
          items: page.items.map(row => ({...row, id: String(row.index)})),
        })),
      },
    [pages],
  );
  return usePagedList({...query, currentData});
}
