import type {Page} from '@playwright/test';
import {addCard, createFolder, publishCard} from './cards';
import {getButton} from './offer';
import {proposeTrade} from './trades';
import {createUser, type TestUser} from './users';

const FOLDER_NAMES = ['Mazos', 'Favoritas', 'Repetidas'];

export async function createUserAtFolderLimit(): Promise<TestUser> {
  const user = await createUser();
  for (const name of FOLDER_NAMES) {
    await createFolder(user, name);
  }
  return user;
}

/** Waits for the folders first, since the limit applies to those that have loaded. */
export async function pressNewFolder(page: Page) {
  await page.getByText(FOLDER_NAMES[0]).waitFor();
  await getButton(page, 'Nueva carpeta').click();
}

export async function reachTradeLimit(user: TestUser) {
  for (let index = 0; index < user.limits.trades; index += 1) {
    const owner = await createUser();
    const listing = await publishCard(owner, await addCard(owner));
    const card = await addCard(user, {query: 'Pikachu'});
    await proposeTrade(user, listing, {
      offeredItems: [{ownedCardId: card.id, quantity: 1}],
    });
  }
}

export function startTrial(page: Page) {
  return getButton(page, 'Probar 7 días gratis').click();
}
