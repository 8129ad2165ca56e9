import type {
  CardLanguage,
  CatalogCard,
  Condition,
  Finish,
  GameId,
} from '../generatedApi';
import type {CollectionItem} from './types';

/** An empty list accepts every value. */
export interface CardFilters {
  gameIds: GameId[];
  setKey: string | null;
  conditions: Condition[];
  finishes: Finish[];
  languages: CardLanguage[];
  isDuplicatesOnly: boolean;
}

export const EMPTY_FILTERS: CardFilters = {
  gameIds: [],
  setKey: null,
  conditions: [],
  finishes: [],
  languages: [],
  isDuplicatesOnly: false,
};

/** A set code is unique only within its game. */
export function getSetKey({gameId, setCode}: CatalogCard): string {
  return `${gameId}:${setCode}`;
}

export function countActiveFilters(filters: CardFilters): number {
  return Object.values(filters).flat().filter(Boolean).length;
}

function isAccepted<Value>(acceptedValues: Value[], value: Value): boolean {
  return acceptedValues.length === 0 || acceptedValues.includes(value);
}

/** `ownedCounts` covers the whole collection, so a copy in another folder makes a duplicate. */
export function filterItems(
  items: CollectionItem[],
  filters: CardFilters,
  ownedCounts: ReadonlyMap<string, number>,
): CollectionItem[] {
  if (countActiveFilters(filters) === 0) {
    return items;
  }
  return items.filter(
    ({card, condition, finish, language}) =>
      isAccepted(filters.gameIds, card.gameId) &&
      isAccepted(filters.conditions, condition) &&
      isAccepted(filters.finishes, finish) &&
      isAccepted(filters.languages, language) &&
      (filters.setKey === null || filters.setKey === getSetKey(card)) &&
      (!filters.isDuplicatesOnly || (ownedCounts.get(card.id) ?? 0) > 1),
  );
}

/** The first card of each set in `items`, in order of appearance. */
export function getFirstCardsBySet(items: CollectionItem[]): CatalogCard[] {
  const cards = new Map<string, CatalogCard>();
  for (const {card} of items) {
    const setKey = getSetKey(card);
    if (!cards.has(setKey)) {
      cards.set(setKey, card);
    }
  }
  return [...cards.values()];
}
