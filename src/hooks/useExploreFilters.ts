import {useState} from 'react';
import type {CatalogSet, Condition, GameId} from '../services/generatedApi';
import {useCurrentUser} from './useCurrentUser';
import {useDebouncedValue} from './useDebouncedValue';
import type {ExploreFilters} from './useMapPins';

export interface ProFilters {
  condition: Condition | null;
  isFoilOnly: boolean;
  set: CatalogSet | null;
}

const NO_PRO_FILTERS: ProFilters = {
  condition: null,
  isFoilOnly: false,
  set: null,
};

export function useExploreFilters() {
  const {isPro} = useCurrentUser();
  const [searchText, setSearchText] = useState('');
  const [gameId, setGameId] = useState<GameId | null>(null);
  const [proFilters, setProFilters] = useState(NO_PRO_FILTERS);
  const nameQuery = useDebouncedValue(searchText.trim());

  // Cleared while rendering, so that no request carries them after a lapse.
  if (!isPro && proFilters !== NO_PRO_FILTERS) {
    setProFilters(NO_PRO_FILTERS);
  }

  const query: ExploreFilters = {
    game: gameId ?? undefined,
    q: nameQuery || undefined,
    condition: proFilters.condition ?? undefined,
    finish: proFilters.isFoilOnly ? 'foil' : undefined,
    set: proFilters.set?.code,
  };

  /** A set belongs to one game, so another game clears it. */
  function selectGame(nextGameId: GameId | null) {
    if (nextGameId !== gameId) {
      setGameId(nextGameId);
      setProFilters({...proFilters, set: null});
    }
  }

  function clearFilters() {
    setSearchText('');
    setGameId(null);
    setProFilters(NO_PRO_FILTERS);
  }

  return {
    query,
    hasFilters: Object.values(query).some(value => value !== undefined),
    searchText,
    setSearchText,
    gameId,
    selectGame,
    proFilters,
    setProFilters,
    clearFilters,
  };
}
