import {fireEvent, screen} from '@testing-library/react-native';
import ReportScreen from '../../../src/screens/safety/ReportScreen';
import {
  buildPage,
  buildPublicUser,
  COUNTERPARTY_ID,
} from '../../support/factories';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const REPORT_ROUTE = 'POST /reports';
const BLOCK_ROUTE = 'PUT /blocks/:id';
const CONTENT_ID = '00000000-0000-4000-8000-0000000000aa';

async function renderReport(target = {}) {
  api.respondByDefault('GET /users/:id', buildPublicUser());
  api.respondByDefault('GET /blocks', buildPage([]));
  api.respondByDefault(REPORT_ROUTE, {});
  api.respondByDefault(BLOCK_ROUTE);
  await renderScreen(ReportScreen, {
    api,
    params: {targetUserId: COUNTERPARTY_ID, ...target},
  });
  await screen.findByText('¿Qué pasó?');
}

const chooseReason = name => fireEvent.press(screen.getByText(name));
const submitReport = () => fireEvent.press(screen.getByText('Enviar denuncia'));
const enableBlock = () =>
  fireEvent(
    screen.getByLabelText('Bloquear también a Diego'),
    'valueChange',
    true,
  );

test.each(['listingId', 'tradeId', 'messageId', 'ratingId'])(
  'a report sends its %s, reason and trimmed details',
  async key => {
    await renderReport({[key]: CONTENT_ID});
    chooseReason('Intento de estafa');
    fireEvent.changeText(
      screen.getByLabelText('Detalles'),
      ' Pide un adelanto ',
    );

    submitReport();

    await screen.findByText('Denuncia enviada');
    expect(api.getRequests(REPORT_ROUTE)[0].body).toEqual({
      id: expect.any(String),
      targetUserId: COUNTERPARTY_ID,
      [key]: CONTENT_ID,
      reason: 'scam',
      details: 'Pide un adelanto',
    });
  },
);

test('a report requires a reason', async () => {
  await renderReport();

  submitReport();

  expect(await screen.findByText('Elige un motivo.')).toBeOnTheScreen();
  expect(api.getRequests(REPORT_ROUTE)).toEqual([]);
});

test('the reason "other" requires details', async () => {
  await renderReport();
  chooseReason('Otro motivo');

  submitReport();

  await screen.findAllByText('Cuéntanos qué pasó para poder revisarlo.');
  expect(api.getRequests(REPORT_ROUTE)).toEqual([]);
});

test('a message cannot be reported as a no-show', async () => {
  await renderReport({tradeId: CONTENT_ID, messageId: CONTENT_ID});

  expect(screen.queryByText('No se presentó')).toBeNull();
});

test('a retry after a network failure reuses the report id', async () => {
  api.handle(REPORT_ROUTE, () => NETWORK_ERROR);
  await renderReport();
  chooseReason('Carta falsa');
  submitReport();
  await screen.findByText(/No pudimos conectar/);
  api.respond(REPORT_ROUTE, {});

  submitReport();

  await screen.findByText('Denuncia enviada');
  const [expected, actual] = api.getRequests(REPORT_ROUTE);
  expect(actual.body).toEqual(expected.body);
});

test('a report blocks nobody by default', async () => {
  await renderReport();
  chooseReason('Carta falsa');

  submitReport();

  await screen.findByText('Denuncia enviada');
  expect(api.getRequests(BLOCK_ROUTE)).toEqual([]);
});

test('the block option blocks the reported user', async () => {
  await renderReport();
  chooseReason('Carta falsa');
  enableBlock();

  submitReport();

  await screen.findByText('Bloqueaste a Diego');
  expect(api.getRequests(BLOCK_ROUTE)[0].path).toBe(
    `/blocks/${COUNTERPARTY_ID}`,
  );
});

test('a failed block can be retried without a second report', async () => {
  api.handle(BLOCK_ROUTE, () => NETWORK_ERROR);
  await renderReport();
  chooseReason('Carta falsa');
  enableBlock();
  submitReport();
  await screen.findByText(/no pudimos bloquear a Diego/);
  api.respond(BLOCK_ROUTE);

  fireEvent.press(screen.getByText('Reintentar'));

  await screen.findByText('Bloqueaste a Diego');
  expect(api.getRequests(REPORT_ROUTE)).toHaveLength(1);
});
