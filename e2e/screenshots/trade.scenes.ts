import {captureRequestStates} from '../support/captureRequestStates';
import {captureScene} from '../support/captureScene';
import {addCard, publishCard} from '../support/cards';
import {setConnected, setLocation} from '../support/device';
import {failRoute, stallRoute} from '../support/interception';
import {interceptCardName} from '../support/longCardName';
import {LONG_DISPLAY_NAME} from '../support/longListing';
import {test} from '../support/test';
import {
  allowLocation,
  getLocationNearZone,
  openTradeRoom,
  openTradesTab,
  submitCheckIn,
} from '../support/tradeRoom';
import {
  acceptTrade,
  checkIn,
  proposeTrade,
  sendMessage,
} from '../support/trades';
import {createUser, signIn} from '../support/users';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

/** Marta offers three cards and cash for Lucía's Charizard. */
async function seedNegotiation({
  currency = 'EUR',
  amount = '100.00',
  ownerName = 'Lucía',
} = {}) {
  const proposer = await createUser({displayName: 'Marta', currency});
  const owner = await createUser({displayName: ownerName, currency});
  const listing = await publishCard(
    owner,
    await addCard(owner, {query: 'Charizard', finish: 'foil'}),
  );
  const firstCard = await addCard(proposer, {
    query: 'Blastoise',
    finish: 'foil',
  });
  const secondCard = await addCard(proposer, {
    game: 'magic',
    query: 'Sol Ring',
    quantity: 2,
  });
  const trade = await proposeTrade(proposer, listing, {
    offeredItems: [firstCard, secondCard].map(({id, quantity}) => ({
      ownedCardId: id,
      quantity,
    })),
    cash: {amount, currency, payerId: proposer.id},
  });
  await sendMessage(
    owner,
    trade,
    '¿El Blastoise tiene alguna marca por detrás?',
  );
  await sendMessage(proposer, trade, 'Ninguna, siempre en doble funda.');
  return {owner, proposer, trade};
}

const clickButton = (page, name) => page.getByRole('button', {name}).click();

test('trades tab', async ({openApp}) => {
  const page = await openApp(await signIn('marta@trocarta.test'));
  await openTradesTab(page);
  await page.getByText('Te toca responder').waitFor();
  await captureScene(page, 'trades');

  await page.getByRole('radio', {name: 'Historial'}).click();
  await captureScene(page, 'trades-history');

  await setConnected(page, false);
  await captureScene(page, 'trades-offline');
});

test('trades tab without trades', async ({openApp}) => {
  const page = await openApp(await createUser());
  await openTradesTab(page);
  await page.getByText('No tienes intercambios en curso').waitFor();
  await captureScene(page, 'trades-empty');
});

test('trades tab while loading', async ({openApp}) => {
  const page = await openApp(await createUser(), {
    beforeLoad: newPage => stallRoute(newPage, 'GET /trades'),
  });
  await openTradesTab(page);
  await captureScene(page, 'trades-loading');
});

test('trades tab after a failure', async ({openApp}) => {
  const page = await openApp(await createUser(), {
    beforeLoad: newPage => failRoute(newPage, 'GET /trades'),
  });
  await openTradesTab(page);
  await page.getByRole('button', {name: 'Reintentar'}).waitFor();
  await captureScene(page, 'trades-error');
});

test('answering an offer', async ({openApp}) => {
  const {owner, proposer} = await seedNegotiation();
  const page = await openApp(owner);
  await openTradeRoom(page, proposer);
  await captureScene(page, 'room-your-turn');

  await clickButton(page, /^Aceptar$/);
  await captureScene(page, 'room-accept');

  await clickButton(page, /^Cerrar$/);
  await clickButton(page, 'Rechazar propuesta');
  await captureScene(page, 'room-decline');

  await clickButton(page, 'Sí, rechazar');
  await page.getByRole('heading', {name: 'Propuesta rechazada'}).waitFor();
  await captureScene(page, 'room-declined');
});

test('awaiting an answer, in English and in pesos', async ({openApp}) => {
  const {owner, proposer} = await seedNegotiation({
    currency: 'COP',
    amount: '1250000',
    ownerName: LONG_DISPLAY_NAME,
  });
  const page = await openApp(proposer, {
    locale: {languageCode: 'en', countryCode: 'CO'},
  });
  await clickButton(page, 'Mi perfil');
  await clickButton(page, 'Ajustes');
  await clickButton(page, 'Idioma');
  await page.getByRole('radio', {name: 'English'}).click();
  await page.getByRole('heading', {name: 'Settings'}).waitFor();
  await page.reload();
  await page.getByRole('tab', {name: /^Trades/}).click();
  await clickButton(page, owner.displayName);
  await page.getByText('Ninguna, siempre').last().waitFor();
  await captureScene(page, 'room-awaiting');

  await clickButton(page, 'View the full offer');
  await captureScene(page, 'room-offer');
});

test('a counteroffer and the inbox', async ({openApp}) => {
  const {owner, proposer, trade} = await seedNegotiation();
  const page = await openApp(proposer);
  await openTradesTab(page);
  await page.getByText('Esperando respuesta').waitFor();
  const solRing = trade.items.find(item => item.quantity === 2);
  await owner.api.post(`/trades/${trade.id}/counter`, {
    revision: trade.revision,
    requestedItems: [{listingId: trade.listingId, quantity: 1}],
    offeredItems: [{ownedCardId: solRing.ownedCardId, quantity: 1}],
    cash: {...trade.cash, amount: '180.00'},
    safeZoneId: trade.safeZoneId,
    meetAt: new Date(Date.parse(trade.meetAt) + ONE_DAY_MS).toISOString(),
  });
  await page.getByRole('button', {name: 'Ocultar aviso'}).waitFor();
  await captureScene(page, 'notification-notice');

  await clickButton(page, /^Notificaciones/);
  await page.getByText('Lucía te escribió').waitFor();
  await captureScene(page, 'inbox');

  await clickButton(page, /^Lucía te envió una contraoferta/);
  await page.getByRole('textbox', {name: 'Mensaje'}).waitFor();
  await captureScene(page, 'room-counteroffer');

  await clickButton(page, /cambios respecto/);
  await captureScene(page, 'room-changes');

  await clickButton(page, /^Cerrar$/);
  await clickButton(page, 'Más opciones');
  await clickButton(page, 'Bloquear a Lucía');
  await clickButton(page, /^Bloquear$/);
  await page.getByText('El chat está cerrado.').waitFor();
  await captureScene(page, 'room-blocked');
});

test('an empty inbox', async ({openApp}) => {
  const page = await openApp(await createUser());
  await openTradesTab(page);
  await clickButton(page, 'Notificaciones');
  await page.getByText('Estás al día').waitFor();
  await captureScene(page, 'inbox-empty');
});

test('the request states of the inbox', async ({openApp}) => {
  const page = await openApp(await createUser());
  await openTradesTab(page);
  await captureRequestStates(page, {
    name: 'inbox',
    route: 'GET /notifications',
    openScreen: () => clickButton(page, 'Notificaciones'),
  });
});

test('the request states of the room', async ({openApp}) => {
  const {owner} = await seedNegotiation();
  const page = await openApp(owner);
  await openTradesTab(page);
  await captureRequestStates(page, {
    name: 'room-request',
    route: 'GET /trades/:id',
    openScreen: () => clickButton(page, /^Marta ·/),
  });
});

test('a handover with long texts and a full collection', async ({openApp}) => {
  const {owner, proposer, trade} = await seedNegotiation({
    currency: 'COP',
    amount: '12500000',
    ownerName: LONG_DISPLAY_NAME,
  });
  await acceptTrade(owner, trade);
  await checkIn(owner, trade);
  const page = await openApp(proposer, {
    location: getLocationNearZone(trade, 40),
    beforeLoad: newPage => interceptCardName(newPage, /^\/trades/),
  });
  await openTradesTab(page);
  await page.getByText('Próximos encuentros').waitFor();
  await captureScene(page, 'trades-long-texts');

  await openTradeRoom(page, owner);
  await failRoute(
    page,
    'POST /trades/:id/check-in',
    409,
    'trade_collection_full',
  );
  await submitCheckIn(page);
  await page.getByText('Una de las dos colecciones está llena').waitFor();
  await captureScene(page, 'room-collection-full');

  await checkIn(proposer, trade);
  await page.getByText('¡Trato hecho!').waitFor();
  await captureScene(page, 'trade-completed-long-texts');

  await clickButton(page, /^Valorar a/);
  await clickButton(page, 'Enviar valoración');
  await page.getByText('Elige de 1 a 5 estrellas.').waitFor();
  await captureScene(page, 'rate-invalid');
});

test('checking in and rating', async ({openApp}) => {
  const {owner, proposer, trade} = await seedNegotiation();
  await acceptTrade(owner, trade);
  await sendMessage(owner, trade, 'Te paso mi número: 612 345 678');
  await sendMessage(proposer, trade, 'Mejor por aquí. ¡Voy de camino!');
  const page = await openApp(proposer, {
    location: getLocationNearZone(trade, 500),
  });
  await openTradeRoom(page, owner);
  await captureScene(page, 'room-location-consent');

  await allowLocation(page);
  await captureScene(page, 'room-accepted');

  await setLocation(page, 'denied');
  await captureScene(page, 'room-location-denied');

  await setLocation(page, getLocationNearZone(trade, 40));
  await setConnected(page, false);
  await captureScene(page, 'room-offline');

  await setConnected(page, true);
  await checkIn(owner, trade);
  await page.getByText('Lucía ya hizo check-in').waitFor();
  await clickButton(page, /^Check-in · estás a/);
  await captureScene(page, 'room-check-in');

  await clickButton(page, 'Todo correcto, hacer check-in');
  await page.getByText('¡Trato hecho!').waitFor();
  await captureScene(page, 'trade-completed');

  await clickButton(page, /^Cerrar$/);
  await captureScene(page, 'room-completed');

  await clickButton(page, 'Valorar a Lucía');
  await page.getByRole('radio', {name: '4 estrellas'}).click();
  await captureScene(page, 'rate');
});
