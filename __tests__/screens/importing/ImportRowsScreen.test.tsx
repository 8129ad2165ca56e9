import {screen} from '@testing-library/react-native';
import ImportRowsScreen from '../../../src/screens/importing/ImportRowsScreen';
import {buildCatalogCard, buildPage} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {buildImport, buildImportRow, IMPORT_ID} from './importFactories';
import {pressButton} from './pressButton';

const api = setUpFakeApi();
const CORRECTION_ROUTE = 'POST /imports/:id/corrections';
const card = buildCatalogCard({name: 'Mewtwo', nameEs: null});

function renderRow(overrides = {}) {
  const row = buildImportRow(overrides);
  api.respond('GET /imports/:id', buildImport());
  api.respond('GET /imports/:id/rows', buildPage([row]));
  api.respond('GET /catalog/search', buildPage([card]));
  api.respond('GET /catalog/sets', buildPage([]));
  api.respond(CORRECTION_ROUTE, buildImport());
  return renderScreen(ImportRowsScreen, {
    api,
    params: {importId: IMPORT_ID, status: row.status},
  });
}

async function waitForCorrection() {
  await screen.findByText(/^Línea 6 (corregida|omitida)/);
  return api.getRequests(CORRECTION_ROUTE)[0].body;
}

test('a row shows its line and the invalid value', async () => {
  await renderRow({cause: 'invalid_condition', invalidValue: 'regular'});

  expect(await screen.findByText(/el estado «regular»/)).toBeOnTheScreen();
  expect(screen.getByText(/^Línea 6/)).toBeOnTheScreen();
});

test('a search result corrects the row', async () => {
  await renderRow();

  await pressButton('Buscar carta');
  await pressButton(/Mewtwo/);

  expect(await waitForCorrection()).toEqual({index: 4, catalogCardId: card.id});
});

test('confirming a row sends its suggested printing', async () => {
  await renderRow({status: 'unconfirmed', cause: null, card});

  await pressButton('Confirmar');

  expect(await waitForCorrection()).toEqual({index: 4, catalogCardId: card.id});
});

test('skipping a row sends no printing', async () => {
  await renderRow();

  await pressButton('Omitir');

  expect(await waitForCorrection()).toEqual({index: 4});
});
