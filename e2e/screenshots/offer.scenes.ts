import {captureScene} from '../support/captureScene';
import {addCard, publishCard} from '../support/cards';
import {fulfillEmptyPage} from '../support/interception';
import {getButton, getCardOption, openProposal} from '../support/offer';
import {expect, test} from '../support/test';
import {openTradeRoom} from '../support/tradeRoom';
import {seedTrade} from '../support/trades';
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
  await captureScene(page, 'propose', {includeSmall: true});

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
  await captureScene(page, 'propose-suggestions', {includeSmall: true});

  await getButton(page, 'Ofrecer Blastoise').click();
  await getButton(page, 'Enviar propuesta').click();
  await expect(page.getByText('Hace falta una zona segura')).toBeVisible();
  await captureScene(page, 'propose-no-zone');
});

test('a counteroffer, then a newer revision', async ({openApp}) => {
  const {owner, proposer, trade, listing, offeredCard} = await seedTrade();
  const page = await openApp(owner);
  await openTradeRoom(page, proposer);
  await getButton(page, 'Contraofertar').click();
  await expect(getButton(page, /Cambiar$/)).toBeVisible();
  await captureScene(page, 'counteroffer', {includeSmall: true});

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
