import type {Coordinates} from '../types/platformServices';
import {getDistanceMeters} from './distance';
import type {Place} from './region';
import {normalizeSearchText} from './text';

const MAX_RESULT_COUNT = 50;
/** Within this distance a larger city wins over a nearer one, such as its own borough. */
const SAME_CITY_METERS = 5000;
const MAX_NAMING_METERS = 50_000;

interface CityFile {
  divisions: [countryCode: string, name: string][];
  /** `name|divisionIndex|lat|lng`, by descending population. */
  cities: string[];
}

export interface City extends Place {
  /** The rank by population, from 0. */
  id: number;
  divisionName: string;
}

export interface CityEntry {
  city: City;
  nameKey: string;
  /** The name and the division, with a space before each word. */
  wordsKey: string;
}

function buildSearchKey(text: string): string {
  return normalizeSearchText(text.replace(/[\s,.'’/()-]+/g, ' '));
}

/** Makes `habana` an exact match for La Habana. */
function removeArticle(searchKey: string): string {
  return searchKey.replace(/^(a|el|la|las|los) /, '');
}

/** Returns the cities by descending population. The file is evaluated on the first call. */
export function loadCities(): City[] {
  const {divisions, cities}: CityFile = require('../data/cities.json');
  return cities.map((row, id) => {
    const [name = '', divisionIndex, lat, lng] = row.split('|');
    const [countryCode = '', divisionName = ''] =
      divisions[Number(divisionIndex)] ?? [];
    return {
      id,
      name,
      countryCode,
      divisionName,
      lat: Number(lat),
      lng: Number(lng),
    };
  });
}

/** Puts the cities of `countryCode` first, and otherwise keeps the order of `cities`. */
export function buildCityIndex(
  cities: City[],
  countryCode: string,
): CityEntry[] {
  const divisionNames = [...new Set(cities.map(city => city.divisionName))];
  const divisionKeys = new Map(
    divisionNames.map(name => [name, buildSearchKey(name)]),
  );
  return [
    ...cities.filter(city => city.countryCode === countryCode),
    ...cities.filter(city => city.countryCode !== countryCode),
  ].map(city => {
    const searchKey = buildSearchKey(city.name);
    return {
      city,
      nameKey: removeArticle(searchKey),
      wordsKey: ` ${searchKey} ${divisionKeys.get(city.divisionName)}`,
    };
  });
}

/** Ranks exact names, then name prefixes, then word prefixes of the name and the division. */
export function searchCities(index: CityEntry[], query: string): City[] {
  const queryKey = buildSearchKey(query);
  const queryNameKey = removeArticle(queryKey);
  const wordPrefixes = queryKey.split(' ').map(word => ` ${word}`);
  const matches = index.filter(({wordsKey}) =>
    wordPrefixes.every(prefix => wordsKey.includes(prefix)),
  );
  const rankedMatches = new Set([
    ...matches.filter(({nameKey}) => nameKey === queryNameKey),
    ...matches.filter(({nameKey}) => nameKey.startsWith(queryNameKey)),
    ...matches,
  ]);
  return [...rankedMatches].slice(0, MAX_RESULT_COUNT).map(({city}) => city);
}

/** Returns the city that names `position`, if one is within 50 km. */
export function findCityAt(
  cities: City[],
  position: Coordinates,
): City | undefined {
  let nearestCity: City | undefined;
  let nearestMeters = MAX_NAMING_METERS;
  for (const city of cities) {
    const meters = getDistanceMeters(position, city);
    if (meters <= SAME_CITY_METERS) {
      return city;
    }
    if (meters < nearestMeters) {
      nearestCity = city;
      nearestMeters = meters;
    }
  }
  return nearestCity;
}

/** Returns the largest city of `countryCode`, or the largest of all if it has none. */
export function findLargestCity(cities: City[], countryCode: string): City {
  const city =
    cities.find(candidate => candidate.countryCode === countryCode) ??
    cities[0];
  if (city === undefined) {
    throw new Error('cities must not be empty');
  }
  return city;
}
