import type {SetCompletion} from '../services/generatedApi';

export function getSetKey({gameId, setCode}: SetCompletion): string {
  return `${gameId}/${setCode}`;
}

/** A whole number. Only a complete set reads 100, and only one without cards reads 0. */
export function getCompletionPercent({
  ownedCount,
  cardCount,
}: Pick<SetCompletion, 'ownedCount' | 'cardCount'>): number {
  if (ownedCount === 0) {
    return 0;
  }
  if (ownedCount >= cardCount) {
    return 100;
  }
  return Math.min(99, Math.max(1, Math.round((100 * ownedCount) / cardCount)));
}
