import type {Page} from '@playwright/test';
import {captureScene} from '../support/captureScene';
import {addCard, publishCard} from '../support/cards';
import {pressButtons} from '../support/market';
import {fulfillHistory} from '../support/stats';
import {test} from '../support/test';
import {seedTrade} from '../support/trades';
import {createUser, setPro} from '../support/users';

const LOCALE = {languageCode: 'en', countryCode: 'US'};

async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await page.getByText(text).filter({visible: true}).last().waitFor();
  await captureScene(page, `english-${name}`);
}

async function selectEnglish(page: Page) {
  await pressButtons(page, 'Mi perfil', 'Ajustes', /^Idioma/);
  await page.getByRole('radio', {name: 'English'}).click();
}

test('Welcome', async ({openApp}) => {
  const page = await openApp(undefined, {locale: LOCALE});
  await pressButtons(page, 'English');
  await captureWithText(page, 'Send me a code', 'welcome');
});

test('main screens', async ({openApp}) => {
  const {owner, proposer: user} = await seedTrade('accepted');
  await addCard(user, {game: 'magic', query: 'Sol Ring', quantity: 2});
  const seller = await createUser({displayName: 'Diego'});
  await publishCard(seller, await addCard(seller, {query: 'Blastoise'}));
  const page = await openApp(user, {locale: LOCALE});
  await selectEnglish(page);
  await captureWithText(page, 'Edit profile', 'settings');

  await pressButtons(page, /^Subscription/);
  await captureWithText(page, 'Restore purchases', 'go-pro');

  await setPro(user, true);
  await fulfillHistory(page, user, [0.9, 0.96, 0.93, 1]);
  await page.reload();
  await captureWithText(page, 'All cards', 'collection');

  await pressButtons(page, 'Statistics');
  await captureWithText(page, 'Collection value', 'stats');

  await pressButtons(page, /Sol Ring/);
  await captureWithText(page, 'Reference prices', 'card');

  await pressButtons(page, 'Back', 'Back');
  await page.getByRole('tab', {name: 'Explore'}).click();
  await captureWithText(page, 'Blastoise', 'explore');

  await page
    .getByRole('button', {name: /Blastoise/})
    .first()
    .click();
  await captureWithText(page, 'Make an offer', 'listing');

  await pressButtons(page, 'Make an offer');
  await captureWithText(page, 'Send offer', 'offer');

  await page.reload();
  await page.getByRole('tab', {name: /^Trades/}).click();
  await captureWithText(page, 'Upcoming meetups', 'trades');

  await pressButtons(page, new RegExp(owner.displayName));
  await captureWithText(page, 'Cards reserved', 'trade-room');
});
