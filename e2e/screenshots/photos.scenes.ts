import {captureScene} from '../support/captureScene';
import {setConnected} from '../support/device';
import {pressButtons} from '../support/market';
import {addPhotos, openListingForm, seedProListing} from '../support/photos';
import {expect, test} from '../support/test';
import {setPro} from '../support/users';

test('photos, boost and the Pro filters', async ({openApp}) => {
  test.slow();
  const {seller, buyer} = await seedProListing();
  const sellerPage = await openApp(seller);
  await openListingForm(sellerPage);
  await addPhotos(sellerPage, 3);
  await sellerPage.getByRole('switch').last().click();
  await captureScene(sellerPage, 'photos-form');
  await pressButtons(sellerPage, 'Guardar cambios');
  await expect(sellerPage.getByText('Anuncio actualizado')).toBeVisible();
  await pressButtons(sellerPage, /^(Volver|Atrás)$/);
  await captureScene(sellerPage, 'photos-my-listings');

  await setPro(buyer, true);
  const page = await openApp(buyer);
  await page.getByRole('tab', {name: 'Explorar'}).click();
  await expect(page.getByText('3 fotos')).toBeVisible();
  await captureScene(page, 'photos-explore');
  await pressButtons(page, /3 fotos/);
  await page.getByLabel('Ver la foto 2').scrollIntoViewIfNeeded();
  await captureScene(page, 'photos-listing');
  await pressButtons(page, 'Ver la foto 2');
  await expect(page.getByText('2 de 3')).toBeVisible();
  await captureScene(page, 'photos-pager');
});

test('a denied camera and a failed upload', async ({openApp}) => {
  const {seller} = await seedProListing();
  const page = await openApp(seller, {isCameraAllowed: false});
  await openListingForm(page);
  await pressButtons(page, 'Añadir foto', 'Tomar una foto');
  await expect(page.getByText('Sin acceso a la cámara')).toBeVisible();
  await captureScene(page, 'photos-denied');

  await pressButtons(page, 'Cancelar');
  await page.getByLabel('Añadir foto').scrollIntoViewIfNeeded();
  await setConnected(page, false);
  await addPhotos(page, 1);
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await captureScene(page, 'photos-failed');
});

test('the avatar menu', async ({openApp}) => {
  const page = await openApp((await seedProListing()).seller);
  await pressButtons(
    page,
    /perfil/i,
    'Cambiar foto de perfil',
    'Tomar una foto',
  );
  await expect(page.getByText('Foto de perfil actualizada')).toBeVisible();
  await pressButtons(page, 'Cambiar foto de perfil');
  await captureScene(page, 'photos-avatar');
});
