import {
  addCard,
  createFolder,
  deleteCard,
  deleteFolder,
  renameFolder,
  updateCard,
} from '../../../src/store/collection/editThunks';
import {
  selectFolderItems,
  selectFolders,
  selectItem,
  selectItems,
  selectUnsentEdits,
  selectViewedVersion,
} from '../../../src/store/collection/selectors';
import {
  answerEdits,
  holdRoute,
  serveCollection,
} from '../../support/collectionApi';
import {
  buildCatalogCard,
  buildCollectionDelta,
  buildCollectionPrices,
  buildFolder,
  buildOwnedCard,
} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {NEW_CARD_FIELDS, startStore} from './startStore';

const api = setUpFakeApi();
const folder = buildFolder();
const row = buildOwnedCard({quantity: 4, folderId: folder.id});
const otherRow = buildOwnedCard({condition: 'LP'});

beforeEach(() => {
  serveCollection(api, {folders: [folder], cards: [row, otherRow]});
  api.respond('GET /collection/prices', buildCollectionPrices());
  answerEdits(api);
});

afterEach(() => jest.restoreAllMocks());

async function startOffline() {
  const app = await startStore(api);
  app.setOnline(false);
  return app;
}

/** Sets the quantity to 5 on version 1, while a delta with version 2 is in transit. */
async function queueEditDuringDelta(delta) {
  const app = await startStore(api);
  const request = holdRoute(api, 'GET /collection');
  const syncRun = app.sync();
  const respond = await request;
  app.setOnline(false);
  app.dispatch(updateCard(row.id, {quantity: 5}));
  respond({body: buildCollectionDelta({version: '2', ...delta})});
  await syncRun;
  return app;
}

describe('overlay', () => {
  test('an edit shows at once and is marked as pending', async () => {
    const app = await startOffline();

    app.dispatch(updateCard(row.id, {quantity: 5}));

    const expected = {quantity: 5, condition: 'NM', isPending: true};
    expect(app.select(selectItem, row.id)).toMatchObject(expected);
  });

  test('an edit keeps the identity of other rows, edited or not', async () => {
    const app = await startOffline();
    const addedId = app.dispatch(
      addCard(buildCatalogCard({id: 'new'}), NEW_CARD_FIELDS),
    );
    const expectedServerItem = app.select(selectItem, otherRow.id);
    const expectedAddedItem = app.select(selectItem, addedId);

    app.dispatch(updateCard(row.id, {quantity: 5}));

    expect(app.select(selectItem, otherRow.id)).toBe(expectedServerItem);
    expect(app.select(selectItem, addedId)).toBe(expectedAddedItem);
  });

  test('a deleted card is shown nowhere', async () => {
    const app = await startOffline();

    app.dispatch(deleteCard(row.id));

    expect(app.select(selectItems).map(({id}) => id)).toEqual([otherRow.id]);
  });

  test('the cards of a deleted folder are unfiled', async () => {
    const app = await startOffline();

    app.dispatch(deleteFolder(folder.id));

    expect(app.select(selectItem, row.id).folderId).toBeNull();
  });

  test('a new folder goes last', async () => {
    const app = await startOffline();

    app.dispatch(createFolder('Nueva'));
    app.dispatch(renameFolder(folder.id, 'Antigua'));

    const actual = app.select(selectFolders).map(({name}) => name);
    expect(actual).toEqual(['Antigua', 'Nueva']);
  });

  test('identical copies join their existing row', async () => {
    const app = await startOffline();

    app.dispatch(
      addCard(buildCatalogCard(), {...NEW_CARD_FIELDS, folderId: folder.id}),
    );

    expect(app.select(selectItem, row.id).quantity).toBe(5);
    expect(app.select(selectItems)).toHaveLength(2);
  });

  test('copies that would exceed 999 in a row make a new row', async () => {
    const app = await startOffline();
    const fields = {...NEW_CARD_FIELDS, folderId: folder.id, quantity: 996};

    app.dispatch(addCard(buildCatalogCard(), fields));

    expect(app.select(selectItems)).toHaveLength(3);
  });

  test('a delta changes only the fields that no queued edit sets', async () => {
    const app = await queueEditDuringDelta({
      cards: [{...row, quantity: 2, language: 'ja'}],
    });

    const actual = app.select(selectItem, row.id);

    expect(actual).toMatchObject({quantity: 5, language: 'ja'});
  });

  test('a partial edit does not show a row that a delta deleted', async () => {
    const app = await queueEditDuringDelta({deletedIds: [row.id]});

    expect(app.select(selectItem, row.id)).toBeUndefined();
  });
});

describe('editedAt', () => {
  test('increases even when the clock moves back', async () => {
    const app = await startOffline();
    const now = jest.spyOn(Date, 'now');

    for (const time of [5_000, 5_000, 1_000]) {
      now.mockReturnValue(time);
      app.dispatch(updateCard(row.id, {quantity: 5}));
    }

    const actual = app
      .select(selectUnsentEdits)
      .map(({editedAt}) => Date.parse(editedAt));
    expect(actual).toEqual([5_000, 5_001, 5_002]);
  });

  test("follows the server's clock", async () => {
    api.handle('GET /collection', () => ({
      body: buildCollectionDelta(),
      headers: {'X-Server-Time': '2040-06-15T12:00:00Z'},
    }));
    const app = await startOffline();

    app.dispatch(createFolder('Nueva'));

    expect(app.select(selectUnsentEdits)[0].editedAt).toMatch(/^2040-06-15/);
  });
});

describe('baseVersion', () => {
  const getBaseVersions = app =>
    app.select(selectUnsentEdits).map(({baseVersion}) => baseVersion);

  test('is absent for a new row and present for its next edit', async () => {
    const app = await startOffline();

    const id = app.dispatch(addCard(buildCatalogCard(), NEW_CARD_FIELDS));
    app.dispatch(updateCard(id, {quantity: 2}));

    expect(getBaseVersions(app)).toEqual([undefined, '1']);
  });

  test('is inherited from a queued quantity that hides a newer delta', async () => {
    const app = await queueEditDuringDelta({cards: [{...row, quantity: 2}]});

    app.dispatch(updateCard(row.id, {quantity: 6}));
    app.dispatch(deleteCard(row.id));

    expect(getBaseVersions(app)).toEqual(['1', '1', '1']);
  });

  test('is the latest version for a row without a queued quantity', async () => {
    const app = await queueEditDuringDelta({});

    app.dispatch(updateCard(otherRow.id, {quantity: 6}));

    expect(getBaseVersions(app)).toEqual(['1', '2']);
  });

  test('is the version on which a form opened', async () => {
    const app = await startStore(api);
    const viewedVersion = app.select(selectViewedVersion, row.id);
    serveCollection(api, {version: '2', cards: [{...row, quantity: 2}]});
    await app.sync();
    app.setOnline(false);

    app.dispatch(updateCard(row.id, {quantity: 5}, viewedVersion));

    expect(getBaseVersions(app)).toEqual(['1']);
  });
});

test('an edit keeps the items of another folder identical', async () => {
  const app = await startOffline();
  const unfiledItems = app.select(selectFolderItems, 'unfiled');

  app.dispatch(updateCard(row.id, {quantity: 2}));

  expect(app.select(selectFolderItems, 'unfiled')).toBe(unfiledItems);
});
