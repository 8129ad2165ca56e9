import type {CatalogCard} from '../services/generatedApi';
import {normalizeSearchText} from './text';

/** Matches trailing groups such as `(Parallel)` and `[Staff]`. */
const VARIANT_SUFFIX_PATTERN = /(?:\s*(?:\([^()]*\)|\[[^[\]]*\]))+\s*$/;

/** Groups printings as the server does. In Magic, a parenthesis is part of the name. */
function getNameKey({gameId, name}: CatalogCard): string {
  return normalizeSearchText(
    gameId === 'magic' ? name : name.replace(VARIANT_SUFFIX_PATTERN, ''),
  );
}

/** The rows that hold any printing of `card`. It compares names, so it needs no request. */
export function filterByCard<Row extends {card: CatalogCard}>(
  rows: readonly Row[],
  card: CatalogCard,
): Row[] {
  const nameKey = getNameKey(card);
  return rows.filter(
    row => row.card.gameId === card.gameId && getNameKey(row.card) === nameKey,
  );
}
