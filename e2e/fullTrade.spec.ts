import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {getCardTile, openFolder, searchCatalog} from './support/collection';
import {setLocation} from './support/device';
import {
  getButton,
  openProposal,
  pickTimeInOneHour,
  setCash,
} from './support/offer';
import {expect, test} from './support/test';
import {
  getLocationNearZone,
  openTradeRoom,
  submitCheckIn,
  submitMessage,
} from './support/tradeRoom';
import {createEmail, getSignInCode, signIn} from './support/users';

async function registerUser(page: Page, firstName: string) {
  const email = createEmail();
  const displayName = `${firstName} ${randomUUID().slice(0, 6)}`;
  await page.getByLabel('Correo electrónico').fill(email);
  await getButton(page, 'Enviarme un código').click();
  await page.getByText('Revisa tu correo').waitFor();
  await page.getByLabel('Código de 6 dígitos').fill(await getSignInCode(email));
  await page.getByLabel('Tu nombre').fill(displayName);
  await getButton(page, 'Pokémon').click();
  await getButton(page, 'Usar mi ubicación').click();
  await page.getByText('Madrid').waitFor();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Empezar').click();
  return {email, displayName};
}

async function addBaseSetCard(page: Page, cardName: string) {
  await searchCatalog(page, cardName);
  await getButton(page, new RegExp(`^${cardName} Base Set ·`)).click();
  await getButton(page, 'Guardar').click();
  await getCardTile(page, cardName).waitFor();
}

async function returnToTabs(page: Page, screenCount: number) {
  for (let count = 0; count < screenCount; count += 1) {
    await getButton(page, 'Volver').click();
  }
}

async function ratePartner(page: Page, partner: {displayName: string}) {
  await getButton(page, `Valorar a ${partner.displayName}`).click();
  await page.getByRole('radio', {name: '5 estrellas'}).click();
  await getButton(page, 'Enviar valoración').click();
  await expect(page.getByText('Lo valoraste con 5 estrellas.')).toBeVisible();
}

async function expectOnlyCard(
  page: Page,
  expectedName: string,
  tradedName: string,
) {
  await returnToTabs(page, 1);
  await page.getByRole('tab', {name: 'Colección'}).click();
  await openFolder(page, 'Todas las cartas');
  await expect(getCardTile(page, expectedName)).toBeVisible();
  await expect(getCardTile(page, tradedName)).toBeHidden();
}

test('two new collectors complete a trade through the app', async ({
  openApp,
}) => {
  test.slow();
  const [ownerPage, proposerPage] = await Promise.all([openApp(), openApp()]);
  const [owner, proposer] = await test.step('both sign in by code', () =>
    Promise.all([
      registerUser(ownerPage, 'Olga'),
      registerUser(proposerPage, 'Pau'),
    ]));

  await test.step('the owner adds and publishes a card', async () => {
    await addBaseSetCard(ownerPage, 'Charizard');
    await getCardTile(ownerPage, 'Charizard').click();
    await getButton(ownerPage, 'Publicar').click();
    await getButton(ownerPage, 'Publicar anuncio').click();
    await expect(getButton(ownerPage, 'Cerrar anuncio')).toBeVisible();
    await returnToTabs(ownerPage, 3);
  });

  await test.step('the proposer finds it and offers a card', async () => {
    await addBaseSetCard(proposerPage, 'Blastoise');
    await returnToTabs(proposerPage, 1);
    await openProposal(proposerPage, 'Charizard', owner);
    await getButton(proposerPage, 'Ofrecer Blastoise').click();
    await getButton(proposerPage, 'Enviar propuesta').click();
    await expect(
      proposerPage.getByLabel('Paso 1 de 4: Propuesta'),
    ).toBeVisible();
  });

  await test.step('they chat', async () => {
    await openTradeRoom(ownerPage, proposer);
    await submitMessage(proposerPage, '¿Te encaja?');
    await expect(
      ownerPage.getByLabel(/, \d+:\d\d: ¿Te encaja\?/),
    ).toBeVisible();
    await submitMessage(ownerPage, 'Con 15 € más, sí');
    await expect(
      proposerPage.getByLabel(/, \d+:\d\d: Con 15 € más, sí/),
    ).toBeVisible();
  });

  await test.step('the owner counters and the proposer accepts', async () => {
    await getButton(ownerPage, 'Contraofertar').click();
    await setCash(ownerPage, '15', `Paga ${proposer.displayName}`);
    await pickTimeInOneHour(ownerPage);
    await getButton(ownerPage, 'Enviar contraoferta').click();
    await getButton(proposerPage, 'Aceptar').click();
    await expect(proposerPage.getByRole('dialog')).toContainText('15,00 €');
    await getButton(proposerPage, 'Aceptar y reservar').click();
    await expect(ownerPage.getByLabel('Paso 2 de 4: Aceptado')).toBeVisible();
  });

  await test.step('both check in at the zone', async () => {
    const {api} = await signIn(owner.email);
    const {items: trades} = await api.get('/trades');
    for (const page of [ownerPage, proposerPage]) {
      await setLocation(page, getLocationNearZone(trades[0], 40));
      await submitCheckIn(page);
    }
    for (const page of [ownerPage, proposerPage]) {
      await expect(page.getByText('¡Trato hecho!')).toBeVisible();
    }
  });

  await test.step('both rate', async () => {
    await ratePartner(ownerPage, proposer);
    await ratePartner(proposerPage, owner);
  });

  await test.step('the cards have changed collections', async () => {
    await expectOnlyCard(ownerPage, 'Blastoise', 'Charizard');
    await returnToTabs(proposerPage, 1);
    await expectOnlyCard(proposerPage, 'Charizard', 'Blastoise');
  });
});
