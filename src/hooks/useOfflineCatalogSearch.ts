import {useMemo} from 'react';
import {
  searchCards,
  type CatalogFilter,
} from '../services/collection/recentCatalogCards';
import type {CatalogCard} from '../services/generatedApi';
import {selectCachedCatalogCards} from '../store/collection/recentCardsSlice';
import {useAppSelector} from './useAppSelector';

/** Searches the recently seen and the owned catalog cards, with no request. */
export function useOfflineCatalogSearch({
  gameId,
  query,
  setCode,
}: CatalogFilter): CatalogCard[] {
  const cards = useAppSelector(selectCachedCatalogCards);
  return useMemo(
    () => searchCards(cards, {gameId, query, setCode}),
    [cards, gameId, query, setCode],
  );
}
