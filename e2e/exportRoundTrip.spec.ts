import * as fc from 'fast-check';
import Papa from 'papaparse';
import {buildCollectionCsv} from '../src/services/collection/csv';
import {addCard, createFolder} from '../src/store/collection/editThunks';
import {selectFolders, selectItems} from '../src/store/collection/selectors';
import {
  CARD_LANGUAGES,
  CONDITIONS,
  FINISHES,
} from '../src/utils/cardAttributes';
import {normalizeSearchText} from '../src/utils/text';
import {API_BASE_URL} from './support/addresses';
import {startHeadlessApp, type HeadlessApp} from './support/headlessApp';
import {expect, test} from './support/test';
import {createUser, type TestUser} from './support/users';

const CATALOG_QUERIES = {
  magic: 'Lightning',
  pokemon: 'Charizard',
  yugioh: 'Dragon',
  lorcana: 'Mickey',
  onepiece: 'Luffy',
};
const FOLDER_NAME_CHARACTERS = [...'aZñ7 =+-@\'",;/日🔥'];

// The app trims a folder name and refuses one that differs only by case or accents.
const folderNamesArbitrary = fc.uniqueArray(
  fc
    .string({unit: fc.constantFrom(...FOLDER_NAME_CHARACTERS), maxLength: 12})
    .map(name => name.trim())
    .filter(name => name !== ''),
  {maxLength: 8, selector: normalizeSearchText},
);

const priceArbitrary = fc.record({
  amount: fc
    .tuple(fc.nat(999_999), fc.integer({min: 1, max: 99}))
    .map(([units, cents]) => `${units}.${String(cents).padStart(2, '0')}`),
  currency: fc.constantFrom('EUR', 'USD', 'MXN'),
});

const rowArbitrary = fc.record({
  cardIndex: fc.nat(),
  folderIndex: fc.nat(8),
  condition: fc.constantFrom(...CONDITIONS),
  finish: fc.constantFrom(...FINISHES),
  language: fc.constantFrom(...CARD_LANGUAGES),
  quantity: fc.integer({min: 1, max: 200}),
  estPrice: fc.option(priceArbitrary, {freq: 2}),
});

async function listCatalogCards() {
  const {api} = await createUser();
  const pages = await Promise.all(
    Object.entries(CATALOG_QUERIES).map(([game, query]) =>
      api.get(`/catalog/search?${new URLSearchParams({game, q: query})}`),
    ),
  );
  return pages.flatMap(page => page.items);
}

const startNewAccount = async () =>
  startHeadlessApp(await createUser({isPro: true}));

function exportCsv({getState}: HeadlessApp, locale = 'es-MX') {
  return buildCollectionCsv(
    selectItems(getState()),
    selectFolders(getState()),
    locale,
  );
}

async function uploadCsv(user: TestUser, csv: string) {
  const body = new FormData();
  body.append('file', new Blob([csv]), 'trocarta.csv');
  const response = await fetch(`${API_BASE_URL}/imports`, {
    method: 'POST',
    headers: {Authorization: `Bearer ${user.token}`},
    body,
  });
  expect(response.status).toBe(200);
  return response.json();
}

async function importIntoNewAccount(csv: string) {
  const user = await createUser({isPro: true});
  const {id} = await uploadCsv(user, csv);
  await user.api.post(`/imports/${id}/commit`, {});
  const device = await startHeadlessApp(user);
  await device.sync();
  return device;
}

/** The collection without the row ids, which differ between accounts. */
function describeCollection({getState}: HeadlessApp) {
  const folders = selectFolders(getState());
  const cards = selectItems(getState()).map(item =>
    JSON.stringify([
      folders.find(({id}) => id === item.folderId)?.name,
      item.catalogCardId,
      item.condition,
      item.finish,
      item.language,
      item.quantity,
      item.estPrice?.amount,
      item.estPrice?.currency,
    ]),
  );
  return {folderNames: folders.map(({name}) => name), cards: cards.sort()};
}

test('importing an export into a new account gives the same collection', async () => {
  const catalogCards = await listCatalogCards();
  const property = fc.asyncProperty(
    folderNamesArbitrary,
    fc.array(rowArbitrary, {minLength: 1, maxLength: 40, size: 'max'}),
    fc.constantFrom('es-ES', 'es-MX'),
    async (folderNames, rows, locale) => {
      const source = await startNewAccount();
      const folderIds = folderNames.map(name =>
        source.dispatch(createFolder(name)),
      );
      for (const {cardIndex, folderIndex, ...fields} of rows) {
        source.dispatch(
          addCard(catalogCards[cardIndex % catalogCards.length], {
            ...fields,
            folderId: folderIds[folderIndex] ?? null,
          }),
        );
      }
      await source.sync();

      const destination = await importIntoNewAccount(exportCsv(source, locale));

      expect(describeCollection(destination)).toEqual(
        describeCollection(source),
      );
    },
  );

  await fc.assert(property, {seed: 1, numRuns: 20, endOnFailure: true});
});

test('a folder named =1+1 is exported as text and imported unchanged', async () => {
  const source = await startNewAccount();
  source.dispatch(createFolder('=1+1'));

  const csv = exportCsv(source);
  const destination = await importIntoNewAccount(csv);

  expect(Papa.parse(csv, {header: true}).data[0].Folder).toBe("'=1+1");
  expect(describeCollection(destination).folderNames).toEqual(['=1+1']);
});
