import {pressButtons, seedMarket} from '../support/market';
import {expect, test} from '../support/test';

test('deleting the account signs the user out and removes their listings', async ({
  openApp,
  allowedConsoleMessages,
}) => {
  // A request that is pending during the deletion finds no session.
  allowedConsoleMessages.push(/status of 401/);
  const {seller, buyer} = await seedMarket();
  const buyerPage = await openApp(buyer);
  const exploreTab = buyerPage.getByRole('tab', {name: 'Explorar'});
  const listings = buyerPage.getByRole('button', {name: /Diego/});
  await exploreTab.click();
  await expect(listings).toHaveCount(2);
  const sellerPage = await openApp(seller);
  await pressButtons(sellerPage, 'Mi perfil', 'Ajustes', /^Eliminar cuenta/);

  await sellerPage
    .getByLabel('Escribe ELIMINAR para confirmar')
    .fill('ELIMINAR');
  await pressButtons(sellerPage, 'Eliminar mi cuenta');

  await expect(sellerPage.getByText(/Tu cuenta se eliminó/)).toBeVisible();
  await sellerPage.reload();
  await expect(sellerPage.getByLabel('Correo electrónico')).toBeVisible();
  await buyerPage.reload();
  await exploreTab.click();
  await expect(buyerPage.getByText('Aún no hay anuncios cerca')).toBeVisible();
  await expect(listings).toHaveCount(0);
});
