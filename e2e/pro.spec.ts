import type {Page} from '@playwright/test';
import {addCard, publishCard} from './support/cards';
import {getCardTile, openFolder} from './support/collection';
import {getButton, offerOwnCard, openProposal} from './support/offer';
import {
  createUserAtFolderLimit,
  pressNewFolder,
  reachTradeLimit,
  startTrial,
} from './support/pro';
import {expect, test} from './support/test';
import {openTradeRoom} from './support/tradeRoom';
import {seedTrade} from './support/trades';
import {createUser, setPro} from './support/users';

const LIMIT_RESPONSE = /status of 402/;

function getFolderNameField(page: Page) {
  return page.getByRole('textbox', {name: 'Nombre de la carpeta'});
}

async function createFolderWithTrial(page: Page, name: string) {
  await pressNewFolder(page);
  await startTrial(page);
  await getFolderNameField(page).fill(name);
  const sync = page.waitForResponse(
    response =>
      response.url().endsWith('/collection/edits') &&
      response.request().method() === 'POST',
  );
  await getButton(page, 'Crear carpeta').click();
  await sync;
}

test('the trial resumes the new folder', async ({openApp}) => {
  const user = await createUserAtFolderLimit();
  const page = await openApp(user);

  await createFolderWithTrial(page, 'Cuarta');

  expect(await user.api.get('/me')).toMatchObject({
    isPro: true,
    hasUsedTrial: true,
    usage: {folders: 4},
  });
});

test('a dismissed Go Pro resumes nothing', async ({openApp}) => {
  const page = await openApp(await createUserAtFolderLimit());
  await pressNewFolder(page);

  await getButton(page, 'Cerrar').click();

  await expect(getButton(page, 'Nueva carpeta')).toBeVisible();
  await expect(getFolderNameField(page)).toBeHidden();
});

test('after a lapse, folders stay and another needs a subscription without a trial', async ({
  openApp,
}) => {
  const user = await createUserAtFolderLimit();
  const page = await openApp(user);
  await createFolderWithTrial(page, 'Cuarta');

  await setPro(user, false);
  const lapsedPage = await openApp(user);

  await expect(lapsedPage.getByText('Cuarta')).toBeVisible();
  await pressNewFolder(lapsedPage);
  await expect(getButton(lapsedPage, 'Suscribirme')).toBeVisible();
  await expect(lapsedPage.getByText(/días gratis/)).toBeHidden();
});

test('the trial resumes the new region', async ({openApp}) => {
  const page = await openApp(await createUser());
  await page.getByRole('tab', {name: 'Explorar'}).click();
  await getButton(page, /Cambiar de región/).click();
  await getButton(page, 'Añadir región').click();

  await startTrial(page);

  await expect(getButton(page, 'Elegir ciudad')).toBeVisible();
});

test('the trial resumes the publication', async ({
  openApp,
  allowedConsoleMessages,
}) => {
  allowedConsoleMessages.push(LIMIT_RESPONSE);
  const user = await createUser();
  for (let index = 0; index < user.limits.listings; index += 1) {
    await publishCard(user, await addCard(user));
  }
  await addCard(user, {query: 'Blastoise'});
  const page = await openApp(user);
  await openFolder(page, 'Todas las cartas');
  await getCardTile(page, 'Blastoise[^,]*').click();
  await getButton(page, 'Publicar').click();
  await getButton(page, 'Publicar anuncio').click();

  await startTrial(page);

  await expect
    .poll(async () => (await user.api.get('/me')).usage.listings)
    .toBe(user.limits.listings + 1);
});

test('the trial resumes the proposal', async ({
  openApp,
  allowedConsoleMessages,
}) => {
  allowedConsoleMessages.push(LIMIT_RESPONSE);
  const [owner, proposer] = await Promise.all([createUser(), createUser()]);
  await reachTradeLimit(proposer);
  await publishCard(owner, await addCard(owner));
  await addCard(proposer, {query: 'Blastoise'});
  const page = await openApp(proposer);
  await openProposal(page, 'Charizard', owner);
  await offerOwnCard(page, 'Blastoise');
  await getButton(page, 'Enviar propuesta').click();

  await startTrial(page);

  await expect(page.getByLabel('Paso 1 de 4: Propuesta')).toBeVisible();
});

test('the trial resumes the acceptance', async ({
  openApp,
  allowedConsoleMessages,
}) => {
  allowedConsoleMessages.push(LIMIT_RESPONSE);
  const {owner, proposer} = await seedTrade();
  await reachTradeLimit(owner);
  const page = await openApp(owner);
  await openTradeRoom(page, proposer);
  await getButton(page, 'Aceptar').click();
  await getButton(page, 'Aceptar y reservar').click();

  await startTrial(page);

  await expect(page.getByLabel(/^Paso 2 de 4/)).toBeVisible();
});
