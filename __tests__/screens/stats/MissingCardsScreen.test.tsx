import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import MissingCardsScreen from '../../../src/screens/stats/MissingCardsScreen';
import {buildCatalogCard, buildPage, buildUser} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const card = buildCatalogCard({id: 'gengar', name: 'Gengar', nameEs: null});
const watchItem = {
  catalogCardId: card.id,
  card,
  alertsOn: true,
  isPrintingPinned: false,
  nearbyListingCount: 0,
};

function renderMissingCards(cards, isPartial = false) {
  api.respond('GET /stats/missing-cards', buildPage(cards));
  api.respondByDefault('GET /watched-printings', {items: []});
  const set = {
    gameId: 'pokemon',
    setCode: 'fo',
    setName: 'Fossil',
    ownedCount: 1,
    cardCount: 1 + cards.length,
    isPartial,
  };
  return renderScreen(MissingCardsScreen, {
    api,
    user: buildUser({isPro: true}),
    params: {set},
  });
}

test('one tap watches a missing card', async () => {
  api.respond('PUT /watchlist/:id', watchItem);
  await renderMissingCards([card]);

  fireEvent.press(
    await screen.findByRole('button', {name: 'Seguir Gengar', disabled: false}),
  );

  await waitFor(() =>
    expect(api.getRequests('PUT /watchlist/gengar')).toHaveLength(1),
  );
});

test('the rows share one request for their watch status', async () => {
  api.respond('GET /watched-printings', {
    items: [{catalogCardId: card.id, item: watchItem}],
  });

  await renderMissingCards([card, buildCatalogCard()]);

  await screen.findByRole('button', {name: 'Dejar de seguir Gengar'});
  expect(api.getRequests('GET /watched-printings')).toHaveLength(1);
});

test('a set without missing cards is complete', async () => {
  await renderMissingCards([]);

  expect(await screen.findByText('¡Edición completa!')).toBeOnTheScreen();
});

test('a partial set without missing cards is not complete', async () => {
  await renderMissingCards([], true);

  await screen.findByText(/^Tienes todas las cartas de Fossil/);
  expect(screen.queryByText(/¡Edición completa!|100/)).toBeNull();
});

test('a failed watchlist request is reported', async () => {
  api.handle('GET /watched-printings', () =>
    buildErrorResponse(500, 'internal_error'),
  );

  await renderMissingCards([card]);

  expect(await screen.findByText(/cuáles sigues ya/)).toBeOnTheScreen();
});
