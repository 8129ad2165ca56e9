import * as fc from 'fast-check';
import {
  deleteCards,
  moveCards,
  restoreCards,
} from '../src/store/collection/bulkEditThunks';
import {
  addCard,
  createFolder,
  deleteFolder,
  updateCard,
} from '../src/store/collection/editThunks';
import {
  selectFolders,
  selectItems,
  selectUnsentEdits,
} from '../src/store/collection/selectors';
import {addCard as seedCard} from './support/cards';
import {startHeadlessApp, type HeadlessApp} from './support/headlessApp';
import {expect, test} from './support/test';
import {createUser, type TestUser} from './support/users';

const stepArbitrary = fc.record({
  deviceIndex: fc.integer({min: 0, max: 1}),
  action: fc.constantFrom(
    'add',
    'setQuantity',
    'regrade',
    'move',
    'delete',
    'deleteAndUndo',
    'createFolder',
    'deleteFolder',
    'sync',
    'loseResponse',
    'restart',
  ),
  choice: fc.nat(8),
});

const sortById = rows =>
  [...rows].sort((first, second) => first.id.localeCompare(second.id));

function getVisibleCollection({getState}: HeadlessApp) {
  const cards = selectItems(getState()).map(
    ({card: _card, isPending: _isPending, ...row}) => row,
  );
  return {cards: sortById(cards), folders: sortById(selectFolders(getState()))};
}

/** Returns the device after the step, which a restart replaces. */
async function runStep(
  user: TestUser,
  device: HeadlessApp,
  catalogCard,
  {action, choice},
) {
  const {dispatch, getState} = device;
  const {cards, folders} = getVisibleCollection(device);
  const cardId = cards[choice % cards.length]?.id;
  const folderId = folders[choice % folders.length]?.id ?? null;
  const fields = {
    folderId,
    condition: 'NM',
    finish: 'normal',
    language: 'es',
    quantity: 1,
    estPrice: null,
  } as const;
  const actions = {
    add: () => dispatch(addCard(catalogCard, fields)),
    setQuantity: () =>
      cardId && dispatch(updateCard(cardId, {quantity: choice + 1})),
    regrade: () =>
      cardId &&
      dispatch(updateCard(cardId, {condition: choice % 2 ? 'LP' : 'HP'})),
    move: () =>
      dispatch(
        moveCards(
          cards.map(({id}) => id),
          folderId,
        ),
      ),
    delete: () => dispatch(deleteCards([cardId])),
    deleteAndUndo: () =>
      dispatch(restoreCards(dispatch(deleteCards([cardId])))),
    createFolder: () => dispatch(createFolder(`Carpeta ${choice}`)),
    deleteFolder: () => folderId && dispatch(deleteFolder(folderId)),
    sync: () => device.sync(),
    // The server applies the edits, and the device sends them again later.
    loseResponse: () =>
      user.api.post('/collection/edits', {
        edits: selectUnsentEdits(getState()),
      }),
    restart: () => device.waitForIdle(),
  };
  await actions[action]();
  return action === 'restart'
    ? startHeadlessApp(user, device.keyValueStorage)
    : device;
}

test('two devices converge under random edits, retries, restarts and sync orders', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, {minLength: 30, maxLength: 40}),
    async steps => {
      const user = await createUser();
      const {catalogCard} = await seedCard(user, {quantity: 4});
      const devices = [
        await startHeadlessApp(user),
        await startHeadlessApp(user),
      ];
      await Promise.all(devices.map(device => device.sync()));

      for (const step of steps) {
        devices[step.deviceIndex] = await runStep(
          user,
          devices[step.deviceIndex],
          catalogCard,
          step,
        );
      }
      for (const device of [...devices, devices[0]]) {
        await device.sync();
      }

      const {cards, folders} = await user.api.get('/collection');
      const expected = {cards: sortById(cards), folders: sortById(folders)};
      expect(devices.map(getVisibleCollection)).toEqual([expected, expected]);
    },
  );

  await fc.assert(property, {seed: 1, numRuns: 10, endOnFailure: true});
});

test('undoing a synced deletion restores the row with every field', async () => {
  const user = await createUser();
  const {id} = await seedCard(user, {
    quantity: 4,
    estPrice: {amount: '12.50', currency: 'EUR'},
  });
  const expected = (await user.api.get('/collection')).cards;
  const device = await startHeadlessApp(user);
  await device.sync();
  const deletedCards = device.dispatch(deleteCards([id]));
  await device.sync();

  device.dispatch(restoreCards(deletedCards));
  await device.sync();

  expect((await user.api.get('/collection')).cards).toEqual(expected);
});
