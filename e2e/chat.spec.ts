import {setConnected} from './support/device';
import {expect, test} from './support/test';
import {openTradeRoom, submitMessage} from './support/tradeRoom';
import {seedTrade, sendMessage} from './support/trades';
import {SMALL_PHONE_VIEWPORT} from './support/viewports';

const MESSAGE_PAGE_SIZE = 50;

async function openBothRooms(openApp) {
  const {owner, proposer} = await seedTrade('proposed');
  const ownerPage = await openApp(owner);
  const proposerPage = await openApp(proposer);
  await openTradeRoom(ownerPage, proposer);
  await openTradeRoom(proposerPage, owner);
  return {owner, ownerPage, proposerPage};
}

/** Oldest first. The list is inverted, so its DOM order is newest first. */
async function getDeliveredTexts(page) {
  const labels = await page
    .getByLabel(/^[^,·]+, \d+:\d\d: /)
    .evaluateAll(bubbles => bubbles.map(bubble => bubble.ariaLabel));
  return labels.map(label => label.split(': ').at(-1)).reverse();
}

test('both parties see typing and messages live', async ({openApp}) => {
  const {ownerPage, proposerPage} = await openBothRooms(openApp);
  const expected = ['¿Tiene marcas?', 'Ninguna'];

  await submitMessage(proposerPage, expected[0]);
  await expect.poll(() => getDeliveredTexts(ownerPage)).toEqual([expected[0]]);
  await ownerPage.getByRole('textbox', {name: 'Mensaje'}).fill('Nin');
  await expect(proposerPage.getByText('escribiendo…')).toBeVisible();
  await submitMessage(ownerPage, expected[1]);

  await expect.poll(() => getDeliveredTexts(proposerPage)).toEqual(expected);
  await expect.poll(() => getDeliveredTexts(ownerPage)).toEqual(expected);
});

test('messages sent during an outage arrive in order afterwards', async ({
  openApp,
}) => {
  const {ownerPage, proposerPage} = await openBothRooms(openApp);
  const expected = ['uno', 'dos', 'tres'];
  await setConnected(ownerPage, false);
  for (const text of expected) {
    await submitMessage(proposerPage, text);
  }
  await expect.poll(() => getDeliveredTexts(proposerPage)).toEqual(expected);

  await setConnected(ownerPage, true);

  await expect.poll(() => getDeliveredTexts(ownerPage)).toEqual(expected);
});

test("an acceptance appears in the proposer's thread", async ({openApp}) => {
  const {owner, ownerPage, proposerPage} = await openBothRooms(openApp);

  await ownerPage.getByRole('button', {name: 'Aceptar', exact: true}).click();
  await ownerPage.getByRole('button', {name: 'Aceptar y reservar'}).click();

  await expect(proposerPage.getByLabel('Paso 2 de 4: Aceptado')).toBeVisible();
  await expect(
    proposerPage
      .getByText(`${owner.displayName} aceptó la propuesta.`)
      .filter({visible: true}),
  ).toBeVisible();
});

test('scrolling back reaches the start of a long thread', async ({openApp}) => {
  const {owner, proposer, trade} = await seedTrade('proposed');
  for (let index = 0; index < MESSAGE_PAGE_SIZE + 5; index += 1) {
    await sendMessage(proposer, trade, `Mensaje ${index}`);
  }
  const page = await openApp(owner);
  await openTradeRoom(page, proposer);
  await page.getByText('Mensaje 54', {exact: true}).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Mensaje 0', {exact: true})).toBeInViewport({
      timeout: 500,
    });
  }).toPass({timeout: 30_000});
});

test('a small phone shows four messages below a counteroffer', async ({
  openApp,
}) => {
  const {owner, proposer, trade, listing, offeredCard} = await seedTrade();
  await proposer.api.post(`/trades/${trade.id}/counter`, {
    revision: trade.revision,
    requestedItems: [{listingId: listing.id, quantity: 1}],
    offeredItems: [{ownedCardId: offeredCard.id, quantity: 1}],
    cash: {amount: '40.00', currency: 'EUR', payerId: proposer.id},
    safeZoneId: trade.safeZoneId,
    meetAt: trade.meetAt,
  });
  for (const text of ['Uno', 'Dos', 'Tres', 'Cuatro']) {
    await sendMessage(proposer, trade, text);
  }
  const page = await openApp(owner);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);

  await openTradeRoom(page, proposer);

  await expect(page.getByLabel(/\d: Uno$/)).toBeInViewport({ratio: 0.9});
});
