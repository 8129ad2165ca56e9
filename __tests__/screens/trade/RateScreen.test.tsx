import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import RateScreen from '../../../src/screens/trade/RateScreen';
import {buildRating, buildTrade} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {pressButton} from './buttons';

const RATING_ROUTE = 'POST /trades/:id/rating';
const COMMENT_LABEL = 'Comentario (opcional)';

const api = setUpFakeApi();

function renderRateScreen(overrides = {}) {
  const trade = buildTrade({state: 'completed', canRate: true, ...overrides});
  api.respond('GET /trades/:id', trade);
  return renderScreen(RateScreen, {api, params: {tradeId: trade.id}});
}

async function submitRating(comment) {
  fireEvent.press(await screen.findByRole('radio', {name: '4 estrellas'}));
  fireEvent.changeText(screen.getByLabelText(COMMENT_LABEL), comment);
  await pressButton('Enviar valoración');
}

test('sends the stars and the trimmed comment, then closes', async () => {
  api.respond(RATING_ROUTE, buildRating());
  const {hasGoneBack} = await renderRateScreen();

  await submitRating(' Muy puntual ');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(api.getRequests(RATING_ROUTE).map(request => request.body)).toEqual([
    {stars: 4, comment: 'Muy puntual'},
  ]);
});

test('requires stars', async () => {
  await renderRateScreen();

  await pressButton('Enviar valoración');

  expect(
    await screen.findByText('Elige de 1 a 5 estrellas.'),
  ).toBeOnTheScreen();
  expect(api.getRequests(RATING_ROUTE)).toEqual([]);
});

test('refuses a comment over 200 characters', async () => {
  await renderRateScreen();

  await submitRating('a'.repeat(201));

  expect(
    await screen.findByText('Usa 200 caracteres como máximo.'),
  ).toBeOnTheScreen();
  expect(api.getRequests(RATING_ROUTE)).toEqual([]);
});

test('keeps the comment when sending fails', async () => {
  api.handle(RATING_ROUTE, () => NETWORK_ERROR);
  await renderRateScreen();

  await submitRating('Muy puntual');

  await screen.findByText(/No pudimos conectar/);
  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue(
    'Muy puntual',
  );
});

test('offers no form for a trade that is already rated', async () => {
  await renderRateScreen({canRate: false, myRatingStars: 4});

  expect(
    await screen.findByText('Ya valoraste este intercambio'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Enviar valoración')).toBeNull();
});

test('abusive text is refused at its field until it is edited', async () => {
  api.handle(RATING_ROUTE, () => buildErrorResponse(400, 'abusive_text'));
  await renderRateScreen();
  await submitRating('Texto');
  await screen.findByText(/lenguaje ofensivo/);

  fireEvent.changeText(screen.getByLabelText(COMMENT_LABEL), 'Texto nuevo');

  await waitFor(() =>
    expect(screen.queryByText(/lenguaje ofensivo/)).toBeNull(),
  );
});
