import type {Page} from '@playwright/test';

/** Opens a row of the Collection tab. */
export function openFolder(page: Page, name: string) {
  return page.getByRole('button', {name: new RegExp(`^${name},`)}).click();
}

/** Matches a folder's tile, whose label is the name, the grading, the price and the status. */
export function getCardTile(page: Page, name: string) {
  return page.getByRole('button', {name: new RegExp(`^${name},`)});
}

export async function searchCatalog(page: Page, query: string) {
  await page.getByRole('button', {name: 'Añadir carta'}).click();
  await page
    .getByRole('searchbox', {name: 'Nombre o número de la carta'})
    .fill(query);
}
