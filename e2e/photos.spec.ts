import {pressButtons} from './support/market';
import {addPhotos, openListingForm, seedProListing} from './support/photos';
import {expect, test} from './support/test';
import {createUser} from './support/users';

test('a buyer pages through the photos of a listing', async ({openApp}) => {
  const {seller, buyer} = await seedProListing();
  const sellerPage = await openApp(seller);
  await openListingForm(sellerPage);
  await addPhotos(sellerPage, 2);
  await pressButtons(sellerPage, 'Guardar cambios');
  await expect(sellerPage.getByText('Anuncio actualizado')).toBeVisible();
  const page = await openApp(buyer);
  await page.getByRole('tab', {name: 'Explorar'}).click();

  await pressButtons(page, /2 fotos/, 'Ver la foto 2');
  await expect(page.getByText('2 de 2')).toBeVisible();
  await pressButtons(page, 'Foto anterior');

  await expect(page.getByText('1 de 2')).toBeVisible();
  await expect(
    page.getByRole('dialog').locator('img').first(),
  ).toHaveJSProperty('naturalWidth', 360);
});

test('a free user sets an avatar and removes it', async ({openApp}) => {
  const page = await openApp(await createUser());
  const image = page.getByLabel('Cambiar foto de perfil').locator('img');
  await pressButtons(page, /perfil/i);

  await pressButtons(page, 'Cambiar foto de perfil', 'Tomar una foto');
  await expect(image).toBeAttached();
  await pressButtons(page, 'Cambiar foto de perfil', 'Quitar foto');

  await expect(image).not.toBeAttached();
});
