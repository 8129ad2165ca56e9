import {weakMapMemoize} from '@reduxjs/toolkit';
import * as v from 'valibot';
import type {KeyValueStorage} from '../../types/platformServices';
import {normalizeSearchText} from '../../utils/text';
import type {CatalogCard, GameId} from '../generatedApi';
import {readStoredJson} from '../storedJson';
import {catalogCardSchema} from './storageSchemas';

/** About 250 kB, which is stored as one value. */
export const MAX_RECENT_CARD_COUNT = 500;

export interface CatalogFilter {
  gameId: GameId;
  /** Empty matches every card. */
  query: string;
  setCode?: string;
}

const getStorageKey = (userId: string) =>
  `collection:${userId}:recentCatalogCards`;

/** Keeps the first card of each id. */
export function removeDuplicateCards(cards: CatalogCard[]): CatalogCard[] {
  const cardsById = new Map<string, CatalogCard>();
  for (const card of cards) {
    if (!cardsById.has(card.id)) {
      cardsById.set(card.id, card);
    }
  }
  return [...cardsById.values()];
}

/** Returns the most recently seen cards first, at most `MAX_RECENT_CARD_COUNT`. */
export function mergeRecentCards(
  newerCards: CatalogCard[],
  olderCards: CatalogCard[],
): CatalogCard[] {
  return removeDuplicateCards([...newerCards, ...olderCards]).slice(
    0,
    MAX_RECENT_CARD_COUNT,
  );
}

export async function readRecentCards(
  storage: KeyValueStorage,
  userId: string,
): Promise<CatalogCard[]> {
  return (
    (await readStoredJson(
      storage,
      getStorageKey(userId),
      v.array(catalogCardSchema),
    )) ?? []
  );
}

export function writeRecentCards(
  storage: KeyValueStorage,
  userId: string,
  cards: CatalogCard[],
): Promise<void> {
  return storage.setMany({[getStorageKey(userId)]: JSON.stringify(cards)});
}

/** Ignores case, accents and punctuation, like the server's search. */
function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

const getCardText = weakMapMemoize((card: CatalogCard) => {
  const names = [card.name, card.nameEs ?? ''].map(name =>
    splitWords(name).join(' '),
  );
  const numberWords = splitWords(card.number);
  const unpaddedWords = numberWords.map(word => word.replace(/^0+/, ''));
  return {
    names,
    words: ` ${[...names, ...numberWords, ...unpaddedWords].join(' ')}`,
  };
});

/** Each word of `query` must start a word of a name or of the number. Exact names come first. */
export function searchCards(
  cards: CatalogCard[],
  {gameId, query, setCode}: CatalogFilter,
): CatalogCard[] {
  const queryWords = splitWords(query);
  const exactName = queryWords.join(' ');
  const getRank = (card: CatalogCard) =>
    exactName !== '' && getCardText(card).names.includes(exactName) ? 0 : 1;
  return cards
    .filter(
      card =>
        card.gameId === gameId &&
        (setCode === undefined || card.setCode === setCode),
    )
    .filter(card =>
      queryWords.every(word => getCardText(card).words.includes(` ${word}`)),
    )
    .sort((first, second) => getRank(first) - getRank(second));
}
