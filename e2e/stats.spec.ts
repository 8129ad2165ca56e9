import {addCard} from './support/cards';
import {fulfillHistory, openStats, pressChart} from './support/stats';
import {expect, test} from './support/test';
import {createUser} from './support/users';

test('the statistics total equals the Collection total', async ({openApp}) => {
  const user = await createUser({isPro: true});
  await addCard(user, {finish: 'foil', quantity: 3});
  await addCard(user, {
    query: 'Pikachu',
    quantity: 7,
    estPrice: {amount: '33.33', currency: 'MXN'},
  });
  const page = await openApp(user);
  const expected = await page
    .getByText('Valor estimado')
    .locator('..')
    .getByText(/€/)
    .innerText();

  await openStats(page);

  const actual = page
    .getByText('Valor de la colección')
    .locator('..')
    .getByText(/€/);
  await expect(actual).toHaveText(expected);
});

test('one tap adds a missing card to the watchlist', async ({openApp}) => {
  const user = await createUser({isPro: true});
  await addCard(user);
  const page = await openApp(user);
  await openStats(page);
  await page.getByRole('button', {name: /tienes 1 de/}).click();

  await page
    .getByRole('button', {name: /^Seguir /})
    .first()
    .click();

  await expect(
    page.getByRole('button', {name: /^Dejar de seguir /}).first(),
  ).toBeVisible();
  expect((await user.api.get('/watchlist')).items).toHaveLength(1);
});

test('the header follows the finger until it lifts', async ({openApp}) => {
  const user = await createUser({isPro: true});
  await addCard(user, {estPrice: {amount: '100.00', currency: 'EUR'}});
  const page = await openApp(user);
  await fulfillHistory(page, user, [0.5, 0.75, 1]);
  await openStats(page);

  const releaseChart = await pressChart(page, 0.5);
  await expect(page.getByText('75,00 €', {exact: true})).toBeVisible();
  await releaseChart();

  await expect(page.getByText('Valor de la colección')).toBeVisible();
});
