import {fireEvent, screen} from '@testing-library/react-native';
import ProfileScreen from '../../../src/screens/profile/ProfileScreen';
import {
  buildListing,
  buildPage,
  buildPublicUser,
  buildRating,
  COUNTERPARTY_ID,
  USER_ID,
} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const RATINGS_ROUTE = 'GET /users/:id/ratings';

function renderProfile(userId = COUNTERPARTY_ID) {
  api.respondByDefault('GET /users/:id', buildPublicUser());
  api.respondByDefault(RATINGS_ROUTE, buildPage([]));
  api.respondByDefault('GET /users/:id/listings', buildPage([]));
  api.respondByDefault('GET /blocks', buildPage([]));
  return renderScreen(ProfileScreen, {api, params: {userId}});
}

async function renderReviews() {
  const view = await renderProfile();
  fireEvent.press(await screen.findByLabelText('Valoraciones'));
  return view;
}

test.each([
  [2, 'Reputación: Nuevo'],
  [3, 'Reputación: 4,5'],
])('with %i ratings the average reads "%s"', async (ratingCount, expected) => {
  api.respond('GET /users/:id', buildPublicUser({ratingAvg: 4.5, ratingCount}));

  await renderProfile();

  expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
});

test('a Pro user has the badge', async () => {
  api.respond('GET /users/:id', buildPublicUser({isPro: true}));

  await renderProfile();

  expect(await screen.findByText('PRO')).toBeOnTheScreen();
});

test('the next page of reviews is appended without duplicates', async () => {
  const first = buildRating({comment: 'Puntual'});
  const second = buildRating({comment: 'Muy amable'});
  api.handle(RATINGS_ROUTE, ({query}) => ({
    body:
      query.cursor === 'next'
        ? buildPage([first, second])
        : buildPage([first], 'next'),
  }));
  await renderReviews();

  fireEvent(await screen.findByText('Puntual'), 'endReached');

  expect(await screen.findByText('Muy amable')).toBeOnTheScreen();
  expect(screen.getAllByText('Puntual')).toHaveLength(1);
});

test('a review by a deleted account has no author', async () => {
  api.respond(RATINGS_ROUTE, buildPage([buildRating({rater: null})]));

  await renderReviews();

  expect(await screen.findByText('Usuario eliminado')).toBeOnTheScreen();
});

test('a failure to load reviews offers a retry', async () => {
  api.handle(RATINGS_ROUTE, () => buildErrorResponse(500, 'internal_error'));

  await renderReviews();

  expect(
    await screen.findByRole('button', {name: 'Reintentar'}),
  ).toBeOnTheScreen();
});

test('a missing profile links to Explore', async () => {
  api.handle('GET /users/:id', () => buildErrorResponse(404, 'not_found'));
  const {navigationRequests} = await renderProfile();
  await screen.findByText('Este perfil ya no está disponible');

  fireEvent.press(screen.getByRole('button', {name: 'Explorar cartas'}));

  expect(navigationRequests).toMatchObject([
    {name: 'Tabs', params: {screen: 'Explore'}},
  ]);
});

test('the own profile links to Settings while offline', async () => {
  api.handle('GET /users/:id', () => NETWORK_ERROR);
  const {navigationRequests} = await renderProfile(USER_ID);

  fireEvent.press(await screen.findByRole('button', {name: 'Ajustes'}));

  expect(navigationRequests).toEqual([{name: 'Settings'}]);
});

test("another user's profile has no link to Settings", async () => {
  await renderProfile();

  await screen.findByText('Diego');

  expect(screen.queryByRole('button', {name: 'Ajustes'})).toBeNull();
});

test("another user's profile opens on their listings", async () => {
  api.respond('GET /users/:id/listings', buildPage([buildListing()]));

  await renderProfile();

  expect(await screen.findByText('Base Set · 4')).toBeOnTheScreen();
});

test('reporting a review names its author', async () => {
  const rating = buildRating();
  api.respond(RATINGS_ROUTE, buildPage([rating]));
  const {navigationRequests} = await renderProfile(USER_ID);

  fireEvent.press(
    await screen.findByLabelText('Denunciar la valoración de Diego'),
  );

  expect(navigationRequests).toEqual([
    {
      name: 'Report',
      params: {targetUserId: COUNTERPARTY_ID, ratingId: rating.id},
    },
  ]);
});

test('a user on a later page of the block list is shown as blocked', async () => {
  api.handle('GET /blocks', ({query}) => ({
    body: query.cursor
      ? buildPage([buildPublicUser()])
      : buildPage([buildPublicUser({id: 'other-user'})], 'next'),
  }));

  await renderProfile();

  expect(await screen.findByText('Bloqueaste a Diego')).toBeOnTheScreen();
});
