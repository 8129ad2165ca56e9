import {captureScene} from '../support/captureScene';
import {addCard} from '../support/cards';
import {setConnected} from '../support/device';
import {
  failRoute,
  fulfillEmptyPage,
  fulfillRoute,
  stallRoute,
} from '../support/interception';
import {pressButtons} from '../support/market';
import {fulfillHistory, openStats, pressChart} from '../support/stats';
import {expect, test} from '../support/test';
import {createUser} from '../support/users';

const MISSING_CARDS_ROUTE = 'GET /stats/missing-cards';
const LONG_CARD_NAME = 'Dragón ancestral de las siete lunas '
  .repeat(4)
  .slice(0, 140);
const HISTORY_FACTORS = Array.from(
  {length: 61},
  (_, index) => 1 - (60 - index) / 400 + Math.sin(60 - index) / 150,
);

test('statistics and missing cards in pesos', async ({openApp}) => {
  const user = await createUser({isPro: true, currency: 'COP'});
  await addCard(user, {finish: 'foil', quantity: 12});
  for (const query of ['Gengar', 'Mew ex', 'Lugia']) {
    await addCard(user, {query});
  }
  await addCard(user, {game: 'magic', query: 'Sol Ring', quantity: 2});
  await addCard(user, {game: 'lorcana', query: 'Elsa'});
  await addCard(user, {game: 'yugioh', query: 'Dark Magician'});
  const page = await openApp(user);
  await fulfillHistory(page, user, HISTORY_FACTORS);
  await openStats(page);
  await expect(page.getByText(/en 30 días/)).toBeVisible();
  await captureScene(page, 'stats');

  const releaseChart = await pressChart(page, 0.6);
  await captureScene(page, 'stats-scrub');
  await releaseChart();

  await page
    .getByText(/más valiosas/)
    .evaluate(element => element.scrollIntoView());
  await captureScene(page, 'stats-top-cards');

  await page.getByRole('button', {name: /^Ver las/}).click();
  await captureScene(page, 'stats-sets');

  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Base Set/})
    .first()
    .click();
  await page
    .getByRole('button', {name: /^Seguir /})
    .first()
    .click();
  await captureScene(page, 'stats-missing');
});

test('first day', async ({openApp}) => {
  const user = await createUser({isPro: true});
  await addCard(user, {finish: 'foil'});
  const page = await openApp(user);
  await openStats(page);
  await expect(page.getByText(/Vuelve mañana/)).toBeVisible();
  await captureScene(page, 'stats-first-day');
});

test('loading, failed and empty missing cards', async ({openApp}) => {
  const user = await createUser({isPro: true});
  await addCard(user);
  const page = await openApp(user);
  await stallRoute(page, MISSING_CARDS_ROUTE);
  await openStats(page);
  await pressButtons(page, /^Base Set/);
  await captureScene(page, 'stats-missing-loading');

  await failRoute(page, MISSING_CARDS_ROUTE);
  await page.reload();
  await openStats(page);
  await pressButtons(page, /^Base Set/);
  await page.getByText('Reintentar').waitFor();
  await captureScene(page, 'stats-missing-error');

  await fulfillEmptyPage(page, MISSING_CARDS_ROUTE);
  await pressButtons(page, 'Reintentar');
  await page.getByText('¡Edición completa!').waitFor();
  await captureScene(page, 'stats-missing-empty');
});

test('a long card name, offline', async ({openApp}) => {
  const user = await createUser({isPro: true, currency: 'COP'});
  await addCard(user, {finish: 'foil', quantity: 99});
  const stats = await user.api.get('/stats');
  stats.topCards[0].card.nameEs = LONG_CARD_NAME;
  const page = await openApp(user);
  await fulfillRoute(page, 'GET /stats', stats);
  await openStats(page);
  await page.getByText(LONG_CARD_NAME).last().waitFor();
  await setConnected(page, false);
  await captureScene(page, 'stats-offline');
});

test('failed, empty and loading statistics', async ({openApp}) => {
  const page = await openApp(await createUser({isPro: true}));
  await stallRoute(page, 'GET /stats');
  await openStats(page);
  await captureScene(page, 'stats-loading');

  await failRoute(page, 'GET /stats');
  await page.reload();
  await openStats(page);
  await expect(page.getByRole('button', {name: 'Reintentar'})).toBeVisible();
  await captureScene(page, 'stats-error');

  await page.unrouteAll();
  await page.getByRole('button', {name: 'Reintentar'}).click();
  await expect(page.getByText('Aún no hay nada que medir')).toBeVisible();
  await captureScene(page, 'stats-empty');
});

test('free user', async ({openApp}) => {
  const page = await openApp(await createUser());
  await expect(page.getByText('Añade tu primera carta')).toBeVisible();
  await captureScene(page, 'stats-entry');

  await openStats(page);
  await captureScene(page, 'stats-free');
});
