import {waitFor} from '@testing-library/react-native';
import {
  selectCollectionStatus,
  selectFolderSummary,
  selectItem,
  selectItems,
} from '../../../src/store/collection/selectors';
import {
  appForegrounded,
  connectionRestored,
} from '../../../src/store/connection/connectionSlice';
import {
  collectionChanged,
  socketReady,
  tradeStateChanged,
} from '../../../src/store/connection/socketActions';
import {endSession} from '../../../src/store/session/sessionThunks';
import {holdRoute, serveCollection} from '../../support/collectionApi';
import {
  buildCatalogCard,
  buildCollectionDelta,
  buildCollectionPrices,
  buildOwnedCard,
  buildReferencePrice,
  buildUser,
  COUNTERPARTY_ID,
} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {startStore} from './startStore';

const DAY_MS = 24 * 60 * 60 * 1000;

const api = setUpFakeApi();
const catalogCards = [buildCatalogCard()];
const row = buildOwnedCard({quantity: 4});
const otherRow = buildOwnedCard();

beforeEach(() => {
  serveCollection(api, {cards: [row], catalogCards});
  api.respond('GET /collection/prices', buildCollectionPrices());
});

afterEach(() => jest.restoreAllMocks());

const getIds = app => app.select(selectItems).map(({id}) => id);

function servePages(responses) {
  api.handle(
    'GET /collection',
    ({query}) => responses[query.sinceVersion ?? 'none'],
  );
}

function buildPageResponse(delta) {
  return {body: buildCollectionDelta({catalogCards, ...delta})};
}

describe('delta', () => {
  test('follows the pages from the stored version', async () => {
    const app = await startStore(api);
    servePages({
      '1': buildPageResponse({
        version: 'page',
        hasMore: true,
        cards: [otherRow],
      }),
      page: buildPageResponse({version: '3', deletedIds: [row.id]}),
    });

    await app.sync();

    expect(getIds(app)).toEqual([otherRow.id]);
  });

  test('applies no page when a later one fails', async () => {
    const app = await startStore(api);
    servePages({
      '1': buildPageResponse({
        version: 'page',
        hasMore: true,
        cards: [otherRow],
      }),
      page: NETWORK_ERROR,
    });

    const {error} = await app.sync();

    expect(error.code).toBe('network');
    expect(getIds(app)).toEqual([row.id]);
  });

  test('replaces all rows when the server does not know the stored version', async () => {
    const app = await startStore(api);
    servePages({
      '1': buildErrorResponse(400, 'invalid_input', {field: 'sinceVersion'}),
      none: buildPageResponse({version: '1', cards: [otherRow]}),
    });

    await app.sync();

    expect(getIds(app)).toEqual([otherRow.id]);
  });

  test('keeps the identity of a row that it does not change', async () => {
    const app = await startStore(api);
    const expected = app.select(selectItem, row.id);
    serveCollection(api, {version: '2', cards: [otherRow], catalogCards});

    await app.sync();

    expect(app.select(selectItem, row.id)).toBe(expected);
  });

  test('is discarded when its session has ended', async () => {
    const app = await startStore(api);
    const request = holdRoute(api, 'GET /collection');
    app.sync();
    const respond = await request;
    serveCollection(api, {});
    app.dispatch(endSession('signedOut'));

    const signIn = app.signIn(buildUser({id: COUNTERPARTY_ID}));
    respond(buildPageResponse({version: '2', cards: [otherRow]}));
    await signIn;

    expect(getIds(app)).toEqual([]);
  });
});

test('a failed first sync is an error, not an empty collection', async () => {
  api.handle('GET /collection', () =>
    buildErrorResponse(500, 'internal_error'),
  );

  const app = await startStore(api);

  expect(app.select(selectCollectionStatus)).toBe('error');
});

test('simultaneous calls share one sync', async () => {
  const app = await startStore(api);
  const expected = api.getRequests('GET /collection').length + 1;

  await Promise.all([app.sync(), app.sync(), app.sync()]);

  expect(api.getRequests('GET /collection')).toHaveLength(expected);
});

test.each([
  connectionRestored(),
  appForegrounded(),
  socketReady(),
  collectionChanged(),
  tradeStateChanged({tradeId: 'trade', state: 'completed', revision: 1}),
])('$type starts a sync', async action => {
  const app = await startStore(api);
  serveCollection(api, {version: '2', deletedIds: [row.id]});

  app.dispatch(action);

  await waitFor(() => expect(getIds(app)).toEqual([]));
});

describe('prices', () => {
  const getTotal = app => app.select(selectFolderSummary, 'all').value.amount;

  function advanceClock(durationMs: number) {
    const time = Date.now() + durationMs;
    jest.spyOn(Date, 'now').mockReturnValue(time);
  }

  test.each([
    {ageMs: DAY_MS / 2, expected: '36.00'},
    {ageMs: DAY_MS, expected: '72.00'},
  ])('aged $ageMs ms give a total of $expected', async ({ageMs, expected}) => {
    const app = await startStore(api);
    const prices = [buildReferencePrice({priceUsd: '20.00'})];
    api.respond('GET /collection/prices', buildCollectionPrices({prices}));
    advanceClock(ageMs);

    await app.sync();

    expect(getTotal(app)).toBe(expected);
  });

  test('that fail to load keep their last value and do not fail the sync', async () => {
    const app = await startStore(api);
    api.handle('GET /collection/prices', () => NETWORK_ERROR);
    advanceClock(DAY_MS);

    const {error} = await app.sync();

    expect(error).toBeNull();
    expect(getTotal(app)).toBe('36.00');
  });
});
