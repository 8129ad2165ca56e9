import {addListener} from '@reduxjs/toolkit';
import {
  addCard,
  createFolder,
  updateCard,
} from '../../../src/store/collection/editThunks';
import {
  selectItem,
  selectSyncNotice,
  selectUnsentEditCount,
} from '../../../src/store/collection/selectors';
import {proRequired} from '../../../src/store/pro/proRequired';
import {
  answerEdits,
  EDITS_ROUTE,
  getSentBatches,
  getSentEdits,
  serveCollection,
} from '../../support/collectionApi';
import {
  buildCatalogCard,
  buildCollectionPrices,
  buildOwnedCard,
  buildUser,
  COUNTERPARTY_ID,
} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {NEW_CARD_FIELDS, startStore} from './startStore';

const api = setUpFakeApi();
const row = buildOwnedCard({quantity: 4});

beforeEach(() => {
  serveCollection(api, {cards: [row]});
  api.respond('GET /collection/prices', buildCollectionPrices());
  answerEdits(api);
});

function queueQuantities(app, count: number): number[] {
  const quantities = Array.from({length: count}, (_, index) => index + 1);
  quantities.forEach(quantity => app.dispatch(updateCard(row.id, {quantity})));
  return quantities;
}

test('edits are sent in order, in batches of at most 500', async () => {
  const app = await startStore(api);
  const expected = queueQuantities(app, 501);

  await app.sync();

  expect(getSentBatches(api).map(batch => batch.length)).toEqual([500, 1]);
  expect(getSentEdits(api).map(({card}) => card.quantity)).toEqual(expected);
});

test.each([
  ['a lost response', NETWORK_ERROR],
  ['a server error', buildErrorResponse(500, 'internal_error')],
  ['a rate limit', buildErrorResponse(429, 'rate_limited')],
  ['a 404 for the whole batch', buildErrorResponse(404, 'not_found')],
  ['a response without results', {body: {results: []}}],
])('after %s the same edit is sent again', async (_name, response) => {
  const app = await startStore(api);
  api.handle(EDITS_ROUTE, () => response);
  queueQuantities(app, 1);
  await app.sync();
  answerEdits(api);

  await app.sync();

  const [expected, actual] = getSentBatches(api);
  expect(actual).toEqual(expected);
  expect(app.select(selectUnsentEditCount)).toBe(0);
});

test('a row never shows its old value between a result and its delta', async () => {
  const app = await startStore(api);
  serveCollection(api, {version: '2', cards: [{...row, quantity: 5}]});
  const quantities = new Set();
  app.dispatch(updateCard(row.id, {quantity: 5}));
  app.store.subscribe(() =>
    quantities.add(app.select(selectItem, row.id).quantity),
  );

  await app.sync();

  expect([...quantities]).toEqual([5]);
});

test('an acknowledged edit stays visible and is not sent again when the delta fails', async () => {
  const app = await startStore(api);
  api.handle('GET /collection', () => NETWORK_ERROR);
  app.dispatch(updateCard(row.id, {quantity: 5}));

  await app.sync();
  await app.sync();

  expect(app.select(selectItem, row.id)).toMatchObject({
    quantity: 5,
    isPending: false,
  });
  expect(getSentEdits(api)).toHaveLength(1);
});

test("a superseded edit gives way to the server's row without a notice", async () => {
  const app = await startStore(api);
  answerEdits(api, () => ({status: 'superseded'}));
  app.dispatch(updateCard(row.id, {quantity: 5}));

  await app.sync();

  expect(app.select(selectItem, row.id).quantity).toBe(4);
  expect(app.select(selectSyncNotice)).toBeNull();
});

test('a rejected edit is rolled back and does not block the next one', async () => {
  const app = await startStore(api);
  api.handle('GET /collection', () => NETWORK_ERROR);
  answerEdits(
    api,
    ({card}) =>
      'quantity' in card && {status: 'rejected', code: 'card_reserved'},
  );
  app.dispatch(updateCard(row.id, {quantity: 1}));
  app.dispatch(updateCard(row.id, {language: 'ja'}));

  await app.sync();

  const expected = {quantity: 4, language: 'ja', isPending: false};
  expect(app.select(selectItem, row.id)).toMatchObject(expected);
});

test('a batch refused as invalid loses only its invalid edit', async () => {
  const app = await startStore(api);
  const acceptedQuantities = [];
  api.handle(EDITS_ROUTE, ({body: {edits}}) => {
    if (edits.some(({card}) => card.quantity === 3)) {
      return buildErrorResponse(400, 'invalid_input');
    }
    acceptedQuantities.push(...edits.map(({card}) => card.quantity));
    return {body: {results: edits.map(({id}) => ({id, status: 'applied'}))}};
  });
  queueQuantities(app, 5);

  await app.sync();

  expect(acceptedQuantities).toEqual([1, 2, 4, 5]);
  expect(app.select(selectSyncNotice)).toMatchObject({
    count: 1,
    code: 'invalid_input',
  });
});

describe('a folder rejected with limit_reached', () => {
  beforeEach(() =>
    answerEdits(
      api,
      ({folder}) => folder && {status: 'rejected', code: 'limit_reached'},
    ),
  );

  test('opens Go Pro', async () => {
    const app = await startStore(api);
    const effect = jest.fn();
    app.dispatch(addListener({actionCreator: proRequired, effect}));
    app.dispatch(createFolder('Cuarta'));

    await app.sync();

    expect(effect.mock.calls[0][0].payload).toEqual({limit: 'folders'});
  });

  test('leaves its queued cards unfiled', async () => {
    const app = await startStore(api);
    api.handle('GET /collection', () => NETWORK_ERROR);
    const folderId = app.dispatch(createFolder('Cuarta'));
    const id = app.dispatch(
      addCard(buildCatalogCard(), {...NEW_CARD_FIELDS, folderId}),
    );

    await app.sync();

    expect(app.select(selectItem, id).folderId).toBeNull();
  });
});

describe('after a 401', () => {
  async function expireSessionWithEdits(editCount: number) {
    const app = await startStore(api);
    api.handle(EDITS_ROUTE, () => buildErrorResponse(401, 'unauthorized'));
    queueQuantities(app, editCount);
    await app.sync();
    answerEdits(api);
    return app;
  }

  test("20 queued edits are sent once at that user's next sign-in", async () => {
    const app = await expireSessionWithEdits(20);

    await app.signIn();
    await app.sync();

    const [refusedBatch, ...actual] = getSentBatches(api);
    expect(refusedBatch).toHaveLength(20);
    expect(actual).toEqual([refusedBatch]);
  });

  test('another user neither sees nor sends the queue', async () => {
    const app = await expireSessionWithEdits(1);
    serveCollection(api, {});

    await app.signIn(buildUser({id: COUNTERPARTY_ID}));

    expect(app.select(selectItem, row.id)).toBeUndefined();
    expect(getSentBatches(api)).toHaveLength(1);
  });
});
