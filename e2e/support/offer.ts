import type {Page} from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

/** Finds the listing in Explore and opens its Propose screen. */
export async function openProposal(
  page: Page,
  cardName: string,
  owner: {displayName: string},
) {
  await page.getByRole('tab', {name: 'Explorar'}).click();
  await page
    .getByRole('searchbox', {name: 'Buscar una carta cerca'})
    .fill(cardName);
  await page
    .getByRole('button')
    .filter({hasText: cardName})
    .filter({hasText: owner.displayName})
    .click();
  await getButton(page, 'Proponer').click();
  await page.getByText(`Proponer a ${owner.displayName}`).waitFor();
}

/** Matches a row of an open card picker. */
export function getCardOption(page: Page, cardName: string) {
  return page.getByRole('checkbox', {name: new RegExp(`^${cardName}`)});
}

export async function offerOwnCard(page: Page, cardName: string) {
  await getButton(page, 'Mis cartas').click();
  await getCardOption(page, cardName).click();
  await getButton(page, /^Listo/).click();
}

export async function setCash(page: Page, amount: string, payerLabel: string) {
  await getButton(page, /^(Añadir efectivo|Efectivo)/).click();
  await page.getByRole('textbox', {name: 'Importe'}).fill(amount);
  await page.getByRole('radio', {name: payerLabel}).click();
  await getButton(page, 'Guardar').click();
}
