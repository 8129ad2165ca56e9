import {expect, type Page} from '@playwright/test';
import {getCardTile, openFolder} from './collection';
import {setConnected} from './device';

/** Disconnects, and sets the quantity of the unfiled Charizard. */
export async function editQuantityOffline(page: Page, quantity: number) {
  await openFolder(page, 'Sin carpeta');
  await getCardTile(page, 'Charizard').click();
  await setConnected(page, false);
  await page.getByRole('button', {name: 'Editar'}).click();
  await page.getByRole('textbox', {name: 'Cantidad'}).fill(String(quantity));
  await page.getByRole('button', {name: 'Guardar'}).click();
  await expect(getCardTile(page, 'Charizard')).toHaveAccessibleName(
    /Sin sincronizar/,
  );
}
