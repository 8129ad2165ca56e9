import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import ImportScreen from '../../../src/screens/importing/ImportScreen';
import {MAX_IMPORT_BYTES} from '../../../src/utils/imports';
import {buildPage} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {buildImport, IMPORT_ID} from './importFactories';
import {pressButton} from './pressButton';

const api = setUpFakeApi();
const UPLOAD_ROUTE = 'POST /imports';
const PREVIEW_REQUEST = {name: 'ImportPreview', params: {importId: IMPORT_ID}};

function renderImport() {
  api.respondByDefault('GET /imports', buildPage([]));
  api.respondByDefault(UPLOAD_ROUTE, buildImport());
  return renderScreen(ImportScreen, {api});
}

async function pickFile(byteCount = 10) {
  const view = await renderImport();
  view.services.documentPicker.setResult({
    status: 'picked',
    document: {
      name: 'cartas.csv',
      byteCount,
      uploadPart: new Blob(['4 Sol Ring']),
    },
  });
  await pressButton('Elegir archivo');
  return view;
}

async function pasteText(text) {
  const view = await renderImport();
  fireEvent.press(screen.getByRole('radio', {name: 'Pegar texto'}));
  fireEvent.changeText(screen.getByLabelText('Lista de cartas'), text);
  await pressButton('Revisar lista');
  return view;
}

test('an uploaded file opens its preview', async () => {
  const {navigationRequests} = await pickFile();

  await waitFor(() => expect(navigationRequests).toEqual([PREVIEW_REQUEST]));
  expect(api.getRequests(UPLOAD_ROUTE)[0].body).toMatch(
    /name="file"[^]*4 Sol Ring/,
  );
});

test('a file over the size limit is refused without an upload', async () => {
  await pickFile(MAX_IMPORT_BYTES + 1);

  expect(await screen.findByText(/Ocupa más de 25 MB/)).toBeOnTheScreen();
  expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('an unusable file reports its cause and line', async () => {
  api.handle(UPLOAD_ROUTE, () =>
    buildErrorResponse(400, 'malformed_file', {line: 12}),
  );

  await pickFile();

  expect(await screen.findByText(/^Línea 12: .*comillas/)).toBeOnTheScreen();
});

test('game_required repeats the upload with the chosen game', async () => {
  api.handle(UPLOAD_ROUTE, ({body}) =>
    body.includes('name="game"')
      ? {body: buildImport()}
      : buildErrorResponse(400, 'game_required'),
  );
  const {navigationRequests} = await pasteText('2 Elsa');

  await pressButton('Lorcana');

  await waitFor(() => expect(navigationRequests).toEqual([PREVIEW_REQUEST]));
  expect(api.getRequests(UPLOAD_ROUTE)[1].body).toMatch(/lorcana[^]*2 Elsa/);
});

test('pasted text survives a failed upload', async () => {
  api.handle(UPLOAD_ROUTE, () => buildErrorResponse(503, 'unavailable'));

  await pasteText('2 Elsa');

  await screen.findByText(/no está disponible/);
  expect(screen.getByDisplayValue('2 Elsa')).toBeOnTheScreen();
});

test('an earlier import opens its result', async () => {
  api.respond('GET /imports', buildPage([buildImport({state: 'committed'})]));
  const {navigationRequests} = await renderImport();

  await pressButton(/cartas\.csv/);

  expect(navigationRequests).toEqual([PREVIEW_REQUEST]);
});
