import {
  MAX_RECENT_CARD_COUNT,
  mergeRecentCards,
  searchCards,
} from '../../../src/services/collection/recentCatalogCards';
import {pagedApi} from '../../../src/services/pagedApi';
import {selectCachedCatalogCards} from '../../../src/store/collection/recentCardsSlice';
import {serveCollection} from '../../support/collectionApi';
import {
  buildCatalogCard,
  buildOwnedCard,
  buildPage,
  buildUser,
  COUNTERPARTY_ID,
} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {startStore} from './startStore';

const api = setUpFakeApi();
const bolt = buildCatalogCard({
  id: 'bolt',
  gameId: 'magic',
  setCode: 'M10',
  name: 'Lightning Bolt',
  nameEs: 'Relámpago',
  number: '046/249',
});

async function searchOnline() {
  serveCollection(api, {cards: [buildOwnedCard()]});
  api.respond('GET /catalog/search', buildPage([bolt]));
  const app = await startStore(api);
  await app.dispatch(
    pagedApi.endpoints.catalogSearchPages.initiate({game: 'magic', q: 'bolt'}),
  );
  await app.waitForStorage();
  return app;
}

test('seen and owned catalog cards are available after an offline restart', async () => {
  const {services} = await searchOnline();

  const app = await startStore(api, {services, isOnline: false});

  const actual = app.select(selectCachedCatalogCards).map(({id}) => id);
  expect(actual).toEqual([bolt.id, buildCatalogCard().id]);
});

test("another user does not get the previous user's seen cards", async () => {
  const {services} = await searchOnline();
  const user = buildUser({id: COUNTERPARTY_ID});

  const app = await startStore(api, {services, user, isOnline: false});

  expect(app.select(selectCachedCatalogCards)).toEqual([]);
});

test('a full list of recent cards evicts the least recently seen', () => {
  const cards = Array.from({length: MAX_RECENT_CARD_COUNT}, (_, index) =>
    buildCatalogCard({id: String(index)}),
  );

  const actual = mergeRecentCards([bolt], cards);

  expect(actual).toEqual([bolt, ...cards.slice(0, -1)]);
});

describe('searchCards', () => {
  test.each(['relampago', 'BOLT, light', 'bolt 46/249', ''])(
    'finds a card by "%s"',
    query => {
      expect(searchCards([bolt], {gameId: 'magic', query})).toEqual([bolt]);
    },
  );

  test.each([{gameId: 'pokemon'}, {setCode: 'LEA'}, {query: 'bolt 47'}])(
    'finds nothing with %j',
    filter => {
      expect(
        searchCards([bolt], {gameId: 'magic', query: 'bolt', ...filter}),
      ).toEqual([]);
    },
  );

  test('ranks an exact name first', () => {
    const exactCard = {...bolt, id: 'exact', name: 'Bolt'};

    const actual = searchCards([bolt, exactCard], {
      gameId: 'magic',
      query: 'bolt',
    });

    expect(actual).toEqual([exactCard, bolt]);
  });
});
