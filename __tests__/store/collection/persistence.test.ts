import {createStandInServices} from '../../../dev/standIns/createStandInServices';
import {addCard, updateCard} from '../../../src/store/collection/editThunks';
import {
  selectCollectionStatus,
  selectItem,
  selectItems,
  selectSyncNotice,
  selectUnsentEdits,
} from '../../../src/store/collection/selectors';
import {answerEdits, serveCollection} from '../../support/collectionApi';
import {
  buildCatalogCard,
  buildCollectionPrices,
  buildOwnedCard,
} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {NEW_CARD_FIELDS, startStore} from './startStore';

const api = setUpFakeApi();
const row = buildOwnedCard({quantity: 4});

beforeEach(() => {
  serveCollection(api, {cards: [row]});
  api.respond('GET /collection/prices', buildCollectionPrices());
  answerEdits(api);
});

async function restartOffline({services, waitForStorage}) {
  await waitForStorage();
  return startStore(api, {services, isOnline: false});
}

async function replaceInStorage(
  app,
  keyPart: string,
  search: string,
  replacement: string,
) {
  await app.waitForStorage();
  const storage = app.services.keyValueStorage;
  const key = (await storage.getAllKeys()).find(name => name.includes(keyPart));
  await storage.setItem(
    key,
    (await storage.getItem(key)).replace(search, replacement),
  );
}

test('rows and unsent edits survive an offline restart, in order', async () => {
  const app = await startStore(api);
  app.setOnline(false);
  app.dispatch(addCard(buildCatalogCard({id: 'new'}), NEW_CARD_FIELDS));
  for (let quantity = 1; quantity <= 20; quantity++) {
    app.dispatch(updateCard(row.id, {quantity}));
  }

  const restartedApp = await restartOffline(app);

  expect(restartedApp.select(selectItems)).toEqual(app.select(selectItems));
  expect(restartedApp.select(selectUnsentEdits)).toEqual(
    app.select(selectUnsentEdits),
  );
});

test('a synced deletion survives a restart', async () => {
  const app = await startStore(api);
  serveCollection(api, {version: '2', deletedIds: [row.id]});
  await app.sync();

  const restartedApp = await restartOffline(app);

  expect(restartedApp.select(selectCollectionStatus)).toBe('ready');
  expect(restartedApp.select(selectItems)).toEqual([]);
});

test.each([
  ['another format version', '"formatVersion":1', '"formatVersion":0'],
  ['an invalid row', '"NM"', '"??"'],
  ['truncated JSON', ']}', ''],
])(
  'a chunk with %s drops the snapshot and keeps the queue',
  async (_name, search, replacement) => {
    const app = await startStore(api);
    app.setOnline(false);
    app.dispatch(updateCard(row.id, {quantity: 5}));
    await replaceInStorage(app, ':cards:', search, replacement);

    const restartedApp = await restartOffline(app);

    expect(
      restartedApp.store.getState().collection.snapshot.version,
    ).toBeNull();
    expect(restartedApp.select(selectUnsentEdits)).toHaveLength(1);
  },
);

test('unreadable storage is an error that a later sync recovers from', async () => {
  const services = createStandInServices(api.baseUrl);
  const getAllKeys = jest
    .spyOn(services.keyValueStorage, 'getAllKeys')
    .mockRejectedValue(new Error('I/O'));
  const app = await startStore(api, {services});
  const statusAfterFailure = app.select(selectCollectionStatus);
  getAllKeys.mockRestore();

  await app.sync();

  expect([statusAfterFailure, app.select(selectCollectionStatus)]).toEqual([
    'error',
    'ready',
  ]);
});

describe('a failed write', () => {
  async function failOneWrite() {
    const app = await startStore(api);
    app.setOnline(false);
    await app.waitForStorage();
    jest
      .spyOn(app.services.keyValueStorage, 'setMany')
      .mockRejectedValueOnce(new Error('disk full'));
    app.dispatch(updateCard(row.id, {quantity: 5}));
    await app.waitForStorage();
    return app;
  }

  test('is reported to the user', async () => {
    const app = await failOneWrite();

    expect(app.select(selectSyncNotice)).toEqual({type: 'storageFailed'});
  });

  test('is made up for by the next write', async () => {
    const app = await failOneWrite();

    app.dispatch(updateCard(row.id, {language: 'ja'}));

    const restartedApp = await restartOffline(app);
    expect(restartedApp.select(selectItem, row.id)).toMatchObject({
      quantity: 5,
      language: 'ja',
    });
  });
});

describe('with 10,000 cards', () => {
  const catalogCards = Array.from({length: 10_000}, (_, index) =>
    buildCatalogCard({id: `card-${index}`}),
  );
  const cards = catalogCards.map(({id}) => buildOwnedCard({catalogCardId: id}));

  async function startRecordingWrites() {
    serveCollection(api, {cards, catalogCards});
    const app = await startStore(api);
    await app.waitForStorage();
    const setMany = jest.spyOn(app.services.keyValueStorage, 'setMany');
    const getWrittenKeys = () =>
      setMany.mock.calls.flatMap(([entries]) => Object.keys(entries));
    return {...app, getWrittenKeys};
  }

  test('an edit writes one chunk', async () => {
    const app = await startRecordingWrites();
    app.setOnline(false);

    app.dispatch(updateCard(cards[0].id, {quantity: 2}));
    await app.waitForStorage();

    expect(app.getWrittenKeys()).toEqual([expect.stringContaining(':queue:')]);
  });

  test('the delta of one row writes one chunk and the metadata', async () => {
    const app = await startRecordingWrites();
    serveCollection(api, {
      version: '2',
      cards: [{...cards[0], quantity: 2}],
      catalogCards: [catalogCards[0]],
    });

    await app.sync();
    await app.waitForStorage();

    const expected = [
      expect.stringContaining(':cards:'),
      expect.stringContaining(':metadata'),
    ];
    expect(app.getWrittenKeys()).toEqual(expected);
  });
});

test('an edit is later than a synced one after a restart with the clock set back', async () => {
  const app = await startStore(api);
  app.dispatch(updateCard(row.id, {quantity: 5}));
  const [syncedEdit] = app.select(selectUnsentEdits);
  await app.sync();
  const restartedApp = await restartOffline(app);
  const now = jest.spyOn(Date, 'now').mockReturnValue(1_000);

  restartedApp.dispatch(updateCard(row.id, {quantity: 6}));

  now.mockRestore();
  const [actual] = restartedApp.select(selectUnsentEdits);
  expect(Date.parse(actual.editedAt)).toBeGreaterThan(
    Date.parse(syncedEdit.editedAt),
  );
});
