import {screen} from '@testing-library/react-native';
import ProposeScreen from '../../../src/screens/offer/ProposeScreen';
import MatchesScreen from '../../../src/screens/watchlist/MatchesScreen';
import {
  buildListing,
  buildPage,
  buildTrade,
  buildUser,
  USER_ID,
} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {
  OWNED_CARD,
  respondWithEditorData,
  waitForBodies,
  waitForCollection,
} from '../offer/offerEditor';
import {pressButton} from '../trade/buttons';
import {buildMatch} from './watchlistFactories';

const api = setUpFakeApi();
const user = buildUser({isPro: true});

function renderMatches(matches) {
  respondWithEditorData(api);
  api.respond('GET /matches', buildPage(matches));
  return renderScreen(MatchesScreen, {api, user});
}

async function sendMatchProposal(match) {
  respondWithEditorData(api);
  api.respond('POST /trades', buildTrade({state: 'accepted'}));
  const {store} = await renderScreen(ProposeScreen, {
    api,
    user,
    params: {listingId: match.theirListings[0].id, match},
  });
  await waitForCollection(store);
  await pressButton('Enviar propuesta');
  const [body] = await waitForBodies(api, 'POST /trades');
  return body;
}

test('a match shows the total of each side', async () => {
  await renderMatches([buildMatch()]);

  expect(await screen.findByText(/^30,00\s€$/)).toBeOnTheScreen();
  expect(await screen.findByText(/^9,00\s€$/)).toBeOnTheScreen();
});

test('a match without my listings is not labelled mutual', async () => {
  await renderMatches([buildMatch({myListings: []})]);

  expect(await screen.findByText('Tú eliges qué dar')).toBeOnTheScreen();
  expect(screen.queryByText('Interés mutuo')).not.toBeOnTheScreen();
});

test('one tap opens Propose with the match', async () => {
  const match = buildMatch();
  const {navigationRequests} = await renderMatches([match]);

  await pressButton('Proponer intercambio');

  expect(navigationRequests).toMatchObject([
    {name: 'Propose', params: {listingId: match.theirListings[0].id, match}},
  ]);
});

test("a match's proposal has the cards of both sides", async () => {
  const match = buildMatch();

  const actual = await sendMatchProposal(match);

  expect(actual).toMatchObject({
    requestedItems: [{listingId: match.theirListings[0].id, quantity: 1}],
    offeredItems: [{ownedCardId: OWNED_CARD.id, quantity: 1}],
  });
});

test('cash covers the part of a sale price that my cards leave unpaid', async () => {
  const actual = await sendMatchProposal(buildMatch());

  expect(actual.cash).toEqual({
    amount: '21.00',
    currency: 'EUR',
    payerId: USER_ID,
  });
});

test('a match of trade-only listings adds no cash', async () => {
  const askPrice = {amount: '30.00', currency: 'EUR'};
  const theirListings = [buildListing({mode: 'trade', askPrice})];

  const actual = await sendMatchProposal(buildMatch({theirListings}));

  expect(actual.cash).toBeNull();
});
