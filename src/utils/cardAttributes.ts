import type {
  CardLanguage,
  CatalogCard,
  Condition,
  Finish,
  GameId,
  ReferencePrice,
} from '../services/generatedApi';
import type {DateInput} from './dates';
import {joinDetails} from './text';

const STALE_PRICE_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const NUMBER_SUFFIX_PATTERN = / \(([\w/-]*\d)\)/g;

export const GAME_IDS = [
  'magic',
  'pokemon',
  'yugioh',
  'lorcana',
  'onepiece',
] as const satisfies GameId[];
export const CONDITIONS = [
  'M',
  'NM',
  'LP',
  'MP',
  'HP',
  'DMG',
] as const satisfies Condition[];
export const FINISHES = ['normal', 'foil'] as const satisfies Finish[];
export const CARD_LANGUAGES = [
  'es',
  'en',
  'ja',
  'fr',
  'de',
  'it',
  'pt',
  'ko',
  'ru',
  'zh-Hans',
  'zh-Hant',
] as const satisfies CardLanguage[];

export const GAME_ICONS = {
  magic: 'magic-staff',
  pokemon: 'lightning-bolt',
  yugioh: 'pyramid',
  lorcana: 'water',
  onepiece: 'anchor',
} as const satisfies Record<GameId, string>;

/** Reduces `005/062`, `OP01-005` and `5` alike to `5`. */
function getCollectorNumber(number: string): string {
  return number.replace(/\/.*$/, '').replace(/^.*-/, '').replace(/^0+/, '');
}

/**
 * Omits a suffix that only repeats `card.number`, as in `Gengar (5)`.
 * `language` is the language of the app, not that of a copy.
 */
export function getCardName(
  card: Pick<CatalogCard, 'name' | 'nameEs' | 'number'>,
  language: string,
): string {
  const name = (language === 'es' && card.nameEs) || card.name;
  return name.replace(NUMBER_SUFFIX_PATTERN, (suffix, number: string) =>
    getCollectorNumber(number) === getCollectorNumber(card.number)
      ? ''
      : suffix,
  );
}

/** Omits the set code when the number already starts with it, as `OP01-024` does. */
export function getPrintingCode({
  setCode,
  number,
}: Pick<CatalogCard, 'setCode' | 'number'>): string {
  const code = setCode.toUpperCase();
  return number.startsWith(`${code}-`) ? number : joinDetails([code, number]);
}

export function getLanguageCode(language: CardLanguage): string {
  return language.slice(0, 2).toUpperCase();
}

export function findReferencePrice(
  card: Pick<CatalogCard, 'prices'>,
  finish: Finish,
): ReferencePrice | null {
  return card.prices.find(price => price.finish === finish) ?? null;
}

export function isPriceStale(
  price: Pick<ReferencePrice, 'fetchedAt'>,
  now: DateInput,
): boolean {
  return (
    new Date(now).getTime() - Date.parse(price.fetchedAt) > STALE_PRICE_AGE_MS
  );
}
