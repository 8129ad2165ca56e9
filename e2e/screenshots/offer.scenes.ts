import {captureScene} from '../support/captureScene';
import {addCard, publishCard} from '../support/cards';
import {setConnected} from '../support/device';
import {failRoute, fulfillEmptyPage, stallRoute} from '../support/interception';
import {interceptCardName} from '../support/longCardName';
import {LONG_DISPLAY_NAME} from '../support/longListing';
import {
  confirmZonePosition,
  getButton,
  getCardOption,
  openProposal,
  openProposeAgain,
} from '../support/offer';
import {expect, test} from '../support/test';
import {openTradeRoom} from '../support/tradeRoom';
import {proposeTrade, seedTrade} from '../support/trades';
import {createUser} from '../support/users';

async function seedMarket(displayName: string, terms, proposerOptions = {}) {
  const [owner, proposer] = await Promise.all([
    createUser({displayName}),
    createUser(proposerOptions),
  ]);
  await publishCard(owner, await addCard(owner, {finish: 'foil'}), terms);
  await publishCard(
    owner,
    await addCard(owner, {query: 'Mewtwo', quantity: 3}),
    {quantity: 3, mode: 'trade'},
  );
  for (const query of ['Blastoise', 'Venusaur', 'Pikachu']) {
    await addCard(proposer, {query, quantity: 2});
  }
  return {owner, proposer};
}

const askPrice = {amount: '295.00', currency: 'EUR'};

test('a proposal and its sheets', async ({openApp}) => {
  const {owner, proposer} = await seedMarket('Lucía R.', {askPrice});
  const page = await openApp(proposer);
  await openProposal(page, 'Charizard', owner);
  await expect(getButton(page, /Cambiar$/)).toBeVisible();
  await captureScene(page, 'propose-default');

  await getButton(page, 'Mis cartas').click();
  await getCardOption(page, 'Venusaur').click();
  await getCardOption(page, 'Pikachu').click();
  await captureScene(page, 'propose-own-cards');
  await getButton(page, /^Listo/).click();
  await captureScene(page, 'propose');

  await getButton(page, /^Pikachu/).click();
  await expect(getButton(page, 'Quitar de la oferta')).toBeVisible();
  await captureScene(page, 'propose-card');
  await getButton(page, 'Listo').click();

  await getButton(page, /^(Añadir efectivo|Efectivo)/).click();
  await expect(getButton(page, 'Guardar')).toBeVisible();
  await captureScene(page, 'propose-cash');
  await getButton(page, 'Guardar').click();

  await getButton(page, 'Sus anuncios').click();
  await getCardOption(page, 'Mewtwo').click();
  await captureScene(page, 'propose-listings');
  await getButton(page, /^Listo/).click();

  await getButton(page, /Cambiar$/).click();
  await expect(page.getByText('Elige una zona segura')).toBeVisible();
  await captureScene(page, 'propose-zones');

  await page.getByRole('radio', {name: 'Mapa'}).click();
  await expect(getButton(page, 'Elegir esta zona')).toBeVisible();
  await captureScene(page, 'propose-zone-map');
});

test('a proposal for a trade-only listing, with no zone nearby', async ({
  openApp,
}) => {
  const {owner, proposer} = await seedMarket(
    'Andrés M.',
    {mode: 'trade'},
    {currency: 'COP'},
  );
  const page = await openApp(proposer);
  await fulfillEmptyPage(page, 'GET /safe-zones');
  await openProposal(page, 'Charizard', owner);
  await expect(getButton(page, 'Ofrecer Blastoise')).toBeVisible();
  await captureScene(page, 'propose-suggestions');

  await getButton(page, 'Ofrecer Blastoise').click();
  await getButton(page, 'Enviar propuesta').click();
  await expect(page.getByText('Hace falta una zona segura')).toBeVisible();
  await captureScene(page, 'propose-no-zone');

  await getButton(page, 'Sugerir una zona').click();
  await expect(getButton(page, 'Es aquí')).toBeVisible();
  await captureScene(page, 'zone-suggestion-position');

  await confirmZonePosition(page);
  await page.getByLabel('Nombre del lugar').fill('Dragón de Cartón');
  await captureScene(page, 'zone-suggestion-details');

  await getButton(page, 'Enviar sugerencia').click();
  await expect(page.getByText('Gracias por tu sugerencia')).toBeVisible();
  await captureScene(page, 'zone-suggestion-sent');
});

test('a counteroffer, then a newer revision', async ({openApp}) => {
  const {owner, proposer, trade, listing, offeredCard} = await seedTrade();
  const page = await openApp(owner);
  await openTradeRoom(page, proposer);
  await getButton(page, 'Contraofertar').click();
  await expect(getButton(page, /Cambiar$/)).toBeVisible();
  await captureScene(page, 'counteroffer');

  await getButton(page, 'Igualar con efectivo').click();
  await proposer.api.post(`/trades/${trade.id}/counter`, {
    revision: trade.revision,
    requestedItems: [{listingId: listing.id, quantity: 1}],
    offeredItems: [{ownedCardId: offeredCard.id, quantity: 1}],
    cash: {amount: '40.00', currency: 'EUR', payerId: proposer.id},
    safeZoneId: trade.safeZoneId,
    meetAt: trade.meetAt,
  });
  await expect(getButton(page, 'Revisarla')).toBeVisible();
  await captureScene(page, 'counteroffer-outdated');

  await getButton(page, 'Revisarla').click();
  await expect(getButton(page, 'Mantener mis cambios')).toBeVisible();
  await captureScene(page, 'counteroffer-review');
});

test('proposing again without an unavailable card', async ({openApp}) => {
  const {owner, proposer, trade, listing, offeredCard} = await seedTrade();
  const mewtwo = await publishCard(
    owner,
    await addCard(owner, {query: 'Mewtwo'}),
  );
  await proposer.api.post(`/trades/${trade.id}/counter`, {
    revision: trade.revision,
    requestedItems: [listing, mewtwo].map(({id}) => ({
      listingId: id,
      quantity: 1,
    })),
    offeredItems: [{ownedCardId: offeredCard.id, quantity: 1}],
    safeZoneId: trade.safeZoneId,
    meetAt: trade.meetAt,
  });
  const page = await openApp(proposer);
  await openProposeAgain(page, owner, async () => {
    await proposer.api.post(`/trades/${trade.id}/cancel`);
    await owner.api.post(`/listings/${mewtwo.id}/close`);
  });
  await expect(page.getByText('Quitamos «Mewtwo»')).toBeVisible();
  await captureScene(page, 'propose-again');
});

test('a seller proposes again, with long texts', async ({openApp}) => {
  const [owner, proposer] = await Promise.all([
    createUser({currency: 'COP'}),
    createUser({displayName: LONG_DISPLAY_NAME}),
  ]);
  const listing = await publishCard(owner, await addCard(owner), {
    askPrice: {amount: '12500000', currency: 'COP'},
  });
  const trade = await proposeTrade(proposer, listing, {
    cash: {amount: '11250000', currency: 'COP', payerId: proposer.id},
  });
  const page = await openApp(owner, {
    beforeLoad: newPage => interceptCardName(newPage, /^\/(trades|users)/),
  });
  await failRoute(page, 'GET /users/:id/listings');
  await openProposeAgain(page, proposer, () =>
    proposer.api.post(`/trades/${trade.id}/cancel`),
  );
  await getButton(page, 'Reintentar').waitFor();
  await captureScene(page, 'propose-again-error');

  await page.unrouteAll();
  await interceptCardName(page, /^\/(trades|users)/);
  await getButton(page, 'Reintentar').click();
  await getButton(page, /Cambiar$/).waitFor();
  await captureScene(page, 'propose-again-long-texts');

  await setConnected(page, false);
  await captureScene(page, 'propose-offline');
});

test('a proposal while it loads', async ({openApp}) => {
  const {owner, proposer} = await seedMarket('Irene S.', {askPrice});
  const page = await openApp(proposer);
  await stallRoute(page, 'GET /safe-zones');
  await openProposal(page, 'Charizard', owner);
  await captureScene(page, 'propose-loading');
});
