import type {Page} from '@playwright/test';

export async function selectAllCards(page: Page) {
  await page.getByRole('button', {name: 'Más opciones'}).click();
  await page.getByRole('button', {name: 'Seleccionar cartas'}).click();
  await page.getByRole('button', {name: 'Todas', exact: true}).click();
}

export async function chooseView(page: Page, name: string) {
  await page.getByRole('button', {name: /^Vista/}).click();
  await page.getByRole('radio', {name}).click();
  await page.getByRole('radio').first().waitFor({state: 'detached'});
}
