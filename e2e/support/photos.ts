import type {Page} from '@playwright/test';
import {addCard, publishCard} from './cards';
import {createRemoteRegion, pressButtons} from './market';
import {expect} from './test';
import {createUser} from './users';

/** Diego, who is Pro, lists a Charizard, and only Marta is in range. */
export async function seedProListing() {
  const region = createRemoteRegion();
  const [seller, buyer] = await Promise.all([
    createUser({region, displayName: 'Diego', isPro: true}),
    createUser({region, displayName: 'Marta'}),
  ]);
  await publishCard(seller, await addCard(seller));
  return {seller, buyer};
}

export async function openListingForm(page: Page) {
  await page.getByRole('tab', {name: 'Explorar'}).click();
  await pressButtons(page, 'Mis anuncios', /^Opciones de/, 'Editar anuncio');
}

export async function addPhotos(page: Page, count: number) {
  for (let number = 1; number <= count; number++) {
    await pressButtons(page, 'Añadir foto', 'Elegir de la galería');
    await expect(page.getByLabel(`Quitar la foto ${number}`)).toBeAttached();
  }
}
