import {
  buildCityIndex,
  findCityAt,
  loadCities,
  searchCities,
} from '../../src/utils/cities';

const cities = loadCities();
const index = buildCityIndex(cities, 'ES');

test.each([
  ['malaga', 'Málaga', 'ES'],
  ['CIUDAD DE MEX', 'Ciudad de México', 'MX'],
  ['habana', 'La Habana', 'CU'],
  ['merida', 'Mérida', 'ES'],
  ['merida, yucatan', 'Mérida', 'MX'],
  ['lima', 'Lima', 'PE'],
  ['vitoria', 'Vitoria-Gasteiz', 'ES'],
  ['albarracin', 'Albarracín', 'ES'],
  ['', 'Madrid', 'ES'],
])('the first result for "%s" is %s (%s)', (query, name, countryCode) => {
  const [actual] = searchCities(index, query);

  expect(actual).toMatchObject({name, countryCode});
});

test('the second part of a hyphenated name matches', () => {
  const [actual] = searchCities(index, 'gasteiz');

  expect(actual.name).toBe('Vitoria-Gasteiz');
});

test('region names are in Spanish', () => {
  const [actual] = searchCities(index, 'barcelona');

  expect(actual.divisionName).toBe('Cataluña');
});

test('a position in a borough takes the name of its city', () => {
  const actual = findCityAt(cities, {lat: 40.45, lng: -3.68});

  expect(actual.name).toBe('Madrid');
});

test('a position far from every listed city has no city', () => {
  const actual = findCityAt(cities, {lat: 52.52, lng: 13.4});

  expect(actual).toBeUndefined();
});
