import {addCard, publishCard} from '../support/cards';
import {createRemoteRegion, pressButtons} from '../support/market';
import {expect, test} from '../support/test';
import {createUser} from '../support/users';

test('a boosted listing precedes a newer one', async ({openApp}) => {
  const region = createRemoteRegion();
  const [proSeller, freeSeller, buyer] = await Promise.all([
    createUser({region, displayName: 'Diego', isPro: true}),
    createUser({region, displayName: 'Elena'}),
    createUser({region}),
  ]);
  await publishCard(proSeller, await addCard(proSeller));
  await publishCard(freeSeller, await addCard(freeSeller));
  const sellerPage = await openApp(proSeller);
  await sellerPage.getByRole('tab', {name: 'Explorar'}).click();
  await pressButtons(sellerPage, 'Mis anuncios');

  await Promise.all([
    sellerPage.waitForResponse(/\/boost$/),
    sellerPage.getByRole('switch', {name: 'Destacar'}).click(),
  ]);

  const buyerPage = await openApp(buyer);
  await buyerPage.getByRole('tab', {name: 'Explorar'}).click();
  await expect(buyerPage.getByRole('button', {name: /Diego|Elena/})).toHaveText(
    [/Destacado.*Diego/, /Elena/],
  );
});
