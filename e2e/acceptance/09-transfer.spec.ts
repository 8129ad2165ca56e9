import type {Page} from '@playwright/test';
import {addCard, createFolder, publishCard} from '../support/cards';
import {expect, test} from '../support/test';
import {
  getLocationNearZone,
  openTradeRoom,
  submitCheckIn,
} from '../support/tradeRoom';
import {acceptTrade, proposeTrade} from '../support/trades';
import {createUser} from '../support/users';

async function returnToCollection(page: Page) {
  await page.getByRole('button', {name: 'Ver mi colección'}).click();
}

test("two check-ins move the card to the receiver's Unfiled folder", async ({
  openApp,
}) => {
  const [sender, receiver] = await Promise.all([createUser(), createUser()]);
  const folder = await createFolder(sender, 'Repetidas');
  const card = await addCard(sender, {quantity: 3, folderId: folder.id});
  const trade = await proposeTrade(receiver, await publishCard(sender, card), {
    cash: {amount: '20.00', currency: 'EUR', payerId: receiver.id},
  });
  await acceptTrade(sender, trade);
  const location = getLocationNearZone(trade, 40);
  const senderPage = await openApp(sender, {location});
  const receiverPage = await openApp(receiver, {location});
  await openTradeRoom(senderPage, receiver);
  await openTradeRoom(receiverPage, sender);

  await submitCheckIn(senderPage);
  await receiverPage
    .getByText(`${sender.displayName} ya hizo check-in`)
    .waitFor();
  await submitCheckIn(receiverPage);

  for (const page of [senderPage, receiverPage]) {
    await expect(page.getByText('¡Trato hecho!')).toBeVisible();
    await returnToCollection(page);
  }
  await expect(
    senderPage.getByRole('button', {name: 'Repetidas, 2 cartas'}),
  ).toBeVisible();
  await receiverPage
    .getByRole('button', {name: 'Sin carpeta, 1 carta'})
    .click();
  await expect(
    receiverPage.getByRole('button', {name: /^Charizard/}),
  ).toBeVisible();
});
