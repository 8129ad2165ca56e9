import {
  deleteCards,
  moveCards,
  placeCards,
  restoreCards,
} from '../../../src/store/collection/bulkEditThunks';
import {
  addCard,
  createFolder,
  removeCopies,
  reorderFolders,
} from '../../../src/store/collection/editThunks';
import {
  selectFolders,
  selectItem,
  selectItems,
  selectUnsentEdits,
} from '../../../src/store/collection/selectors';
import {answerEdits, serveCollection} from '../../support/collectionApi';
import {
  buildCatalogCard,
  buildCollectionPrices,
  buildFolder,
  buildOwnedCard,
} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {NEW_CARD_FIELDS, startStore} from './startStore';

const api = setUpFakeApi();
const folder = buildFolder();
const filedRow = buildOwnedCard({folderId: folder.id, quantity: 4});
const unfiledRow = buildOwnedCard({condition: 'HP'});
const reservedRow = buildOwnedCard({condition: 'LP', reservedQty: 1});
const rows = [filedRow, unfiledRow, reservedRow];
const ids = rows.map(({id}) => id);
const getFolderIds = app => ids.map(id => app.select(selectItem, id).folderId);

async function startOffline() {
  serveCollection(api, {version: '7', folders: [folder], cards: rows});
  api.respond('GET /collection/prices', buildCollectionPrices());
  answerEdits(api);
  const app = await startStore(api);
  app.setOnline(false);
  await app.waitForStorage();
  return app;
}

test('moving several cards is one storage write', async () => {
  const app = await startOffline();
  const setMany = jest.spyOn(app.services.keyValueStorage, 'setMany');

  app.dispatch(moveCards(ids, folder.id));
  await app.waitForStorage();

  expect(getFolderIds(app)).toEqual([folder.id, folder.id, folder.id]);
  expect(setMany).toHaveBeenCalledTimes(1);
});

test('undoing a move returns each card to its own folder', async () => {
  const app = await startOffline();
  const placements = app.dispatch(
    moveCards(ids, app.dispatch(createFolder('Nueva'))),
  );

  app.dispatch(placeCards(placements));

  expect(getFolderIds(app)).toEqual([folder.id, null, null]);
});

test('deleting several cards skips a reserved one', async () => {
  const app = await startOffline();

  app.dispatch(deleteCards(ids));

  expect(app.select(selectItems)).toMatchObject([reservedRow]);
});

describe('a card restored after its deletion synced', () => {
  async function restoreSyncedDeletion() {
    const app = await startOffline();
    const deletedCards = app.dispatch(deleteCards(ids));
    serveCollection(api, {version: '8', deletedIds: ids});
    app.setOnline(true);
    await app.sync();
    app.setOnline(false);
    app.dispatch(restoreCards(deletedCards));
    await app.waitForStorage();
    return app;
  }

  test('shows every field, also after a restart', async () => {
    const {services} = await restoreSyncedDeletion();

    const app = await startStore(api, {services, isOnline: false});

    expect(app.select(selectItem, filedRow.id)).toMatchObject(filedRow);
  });

  test('is sent on the version of the deletion', async () => {
    const app = await restoreSyncedDeletion();

    const [actual] = app.select(selectUnsentEdits);

    expect(actual).toMatchObject({
      baseVersion: '7',
      card: {id: filedRow.id, quantity: 4},
    });
  });
});

describe('removeCopies', () => {
  const fields = {...NEW_CARD_FIELDS, language: 'ja'} as const;

  test('deletes the row that the undone addition created', async () => {
    const app = await startOffline();
    const id = app.dispatch(addCard(buildCatalogCard(), fields));

    app.dispatch(removeCopies(id, 1));

    expect(app.select(selectItem, id)).toBeUndefined();
  });

  test('keeps a copy that was added since', async () => {
    const app = await startOffline();
    const id = app.dispatch(addCard(buildCatalogCard(), fields));
    app.dispatch(addCard(buildCatalogCard(), fields));

    app.dispatch(removeCopies(id, 1));

    expect(app.select(selectItem, id).quantity).toBe(1);
  });
});

test('reorderFolders applies the given order', async () => {
  const app = await startOffline();
  const expected = [app.dispatch(createFolder('Nueva')), folder.id];

  app.dispatch(reorderFolders(expected));

  expect(app.select(selectFolders).map(({id}) => id)).toEqual(expected);
});
