import {useState} from 'react';
import type {CatalogSet, GameId} from '../services/generatedApi';
import {GAME_IDS} from '../utils/cardAttributes';
import {useCurrentUser} from './useCurrentUser';
import {useDebouncedValue} from './useDebouncedValue';

export const MAX_QUERY_LENGTH = 200;

/** The state of a catalog search. `initialGameId` defaults to the user's first game. */
export function useCatalogQuery(
  initialText = '',
  initialGameId?: GameId | null,
) {
  const userGameIds = useCurrentUser().gameIds;
  const [gameId, setGameId] = useState(
    initialGameId ?? userGameIds[0] ?? GAME_IDS[0],
  );
  const [catalogSet, setCatalogSet] = useState<CatalogSet | null>(null);
  const [text, setText] = useState(initialText.slice(0, MAX_QUERY_LENGTH));
  const query = useDebouncedValue(text.trim());

  function changeGame(nextGameId: GameId | null) {
    if (nextGameId !== null && nextGameId !== gameId) {
      setGameId(nextGameId);
      setCatalogSet(null);
    }
  }

  return {
    /** Every game, the user's first. */
    gameIds: [...new Set([...userGameIds, ...GAME_IDS])],
    text,
    setText,
    changeGame,
    setCatalogSet,
    resultsProps: {
      gameId,
      query,
      set: catalogSet,
      onClearSet: () => setCatalogSet(null),
    },
  };
}

export type CatalogQuery = ReturnType<typeof useCatalogQuery>;
