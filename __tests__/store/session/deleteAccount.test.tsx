import {act} from '@testing-library/react-native';
import {saveUnfinishedPurchase} from '../../../src/store/pro/purchaseStorage';
import {deleteAccount} from '../../../src/store/session/deleteAccount';
import {selectSessionEndReason} from '../../../src/store/session/sessionSlice';
import {endSession} from '../../../src/store/session/sessionThunks';
import {COUNTERPARTY_ID, USER_ID} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderWithProviders} from '../../support/render';

const api = setUpFakeApi();

async function setUpStore() {
  api.respond('DELETE /me');
  const {store, services} = await renderWithProviders(<></>, {api});
  return {store, storage: services.keyValueStorage};
}

async function getUserKeys(storage, userId) {
  return (await storage.getAllKeys()).filter(key => key.includes(userId));
}

test("deletion erases only that user's keys", async () => {
  const {store, storage} = await setUpStore();
  await storage.setItem(`unsentText:${USER_ID}`, '{}');
  await storage.setItem(`unsentText:${COUNTERPARTY_ID}`, '{}');

  await act(() => store.dispatch(deleteAccount(USER_ID)));

  expect(await getUserKeys(storage, USER_ID)).toEqual([]);
  expect(await storage.getItem('currentUser')).toBeNull();
  expect(await getUserKeys(storage, COUNTERPARTY_ID)).toHaveLength(1);
});

test('a write after the deletion is discarded', async () => {
  const {store, storage} = await setUpStore();
  await act(() => store.dispatch(deleteAccount(USER_ID)));

  await store.dispatch(
    saveUnfinishedPurchase(USER_ID, {status: 'pending', requestedAt: 0}),
  );

  expect(await getUserKeys(storage, USER_ID)).toEqual([]);
});

test('a 401 that precedes the response does not hide the deletion', async () => {
  const {store} = await setUpStore();

  await act(() => {
    const deletion = store.dispatch(deleteAccount(USER_ID));
    store.dispatch(endSession('unauthorized'));
    return deletion;
  });

  expect(selectSessionEndReason(store.getState())).toBe('accountDeleted');
});

test.each([
  {isAccountDeleted: true, expected: null},
  {isAccountDeleted: undefined, expected: '{}'},
])(
  'a 401 with isAccountDeleted $isAccountDeleted leaves $expected in storage',
  async ({isAccountDeleted, expected}) => {
    const {store, storage} = await setUpStore();
    await storage.setItem(`example:${USER_ID}`, '{}');
    api.handle('DELETE /me', () =>
      buildErrorResponse(401, 'unauthorized', {isAccountDeleted}),
    );

    await act(() => store.dispatch(deleteAccount(USER_ID)));

    expect(await storage.getItem(`example:${USER_ID}`)).toBe(expected);
  },
);
