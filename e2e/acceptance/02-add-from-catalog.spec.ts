import Big from 'big.js';
import {convertMoney, formatMoney} from '../../src/utils/money';
import {createFolder} from '../support/cards';
import {getCardTile, searchCatalog} from '../support/collection';
import {expect, test} from '../support/test';
import {createUser, type TestUser} from '../support/users';

/** The value of `quantity` foil copies of the user's only card, by the server's figures. */
async function getFoilValueText(user: TestUser, quantity: number) {
  const {prices, exchangeRates} = await user.api.get('/collection/prices');
  const {priceUsd} = prices.find(({finish}) => finish === 'foil');
  const unitPrice = convertMoney(
    {amount: priceUsd, currency: 'USD'},
    'EUR',
    exchangeRates,
  );
  const amount = new Big(unitPrice.amount).times(quantity).toFixed(2);
  return formatMoney({amount, currency: 'EUR'}, 'es-ES');
}

test('a card added from the catalog appears in its folder and raises the value', async ({
  openApp,
}) => {
  const user = await createUser();
  const folder = await createFolder(user, 'Favoritas');
  const page = await openApp(user);

  await searchCatalog(page, 'char');
  await page
    .getByRole('button', {name: /^Charizard Base Set · 004\/102/})
    .click();
  await page.getByRole('radio', {name: 'NM'}).click();
  await page.getByRole('radio', {name: 'Foil / holo'}).click();
  await page.getByRole('button', {name: 'Español'}).click();
  await page.getByRole('button', {name: 'Aumentar: Cantidad'}).click();
  await page.getByRole('button', {name: /^Carpeta/}).click();
  await page.getByRole('radio', {name: 'Favoritas'}).click();
  await page.getByRole('button', {name: 'Guardar'}).click();

  await expect(page.getByRole('heading', {name: 'Favoritas'})).toBeVisible();
  await expect(getCardTile(page, 'Charizard')).toContainText(
    'NM · Foil · ES · ×2',
  );
  await expect
    .poll(async () => (await user.api.get('/collection')).cards)
    .toMatchObject([
      {
        folderId: folder.id,
        condition: 'NM',
        finish: 'foil',
        language: 'es',
        quantity: 2,
      },
    ]);
  await page.getByRole('button', {name: 'Volver'}).click();
  await expect(
    page.getByRole('button', {name: /^Todas las cartas, 2 cartas/}),
  ).toContainText(await getFoilValueText(user, 2));
});
