import type {Page} from '@playwright/test';
import {openTradeRoom} from './tradeRoom';

const ONE_HOUR_MS = 60 * 60 * 1000;

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

/** Finds the listing in Explore and opens its detail screen. */
export async function openListing(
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
}

export async function openProposal(
  page: Page,
  cardName: string,
  owner: {displayName: string},
) {
  await openListing(page, cardName, owner);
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

/** Opens the pending trade with `partner`, awaits `closeTrade`, and proposes it again. */
export async function openProposeAgain(
  page: Page,
  partner: {displayName: string},
  closeTrade: () => Promise<unknown>,
) {
  await openTradeRoom(page, partner);
  await closeTrade();
  await getButton(page, 'Proponer de nuevo').click();
}

/** Zooms the suggestion's map in until its position can be confirmed. */
export async function confirmZonePosition(page: Page) {
  const zoomButton = page
    .getByRole('dialog')
    .getByRole('button', {name: /^Acercar/});
  await zoomButton.click();
  await zoomButton.click();
  await getButton(page, 'Es aquí').click();
}

/** An hour ahead opens check-in at once, so the shared server clock stays unchanged. */
export async function pickTimeInOneHour(page: Page) {
  // The Swedish format is `yyyy-MM-dd HH:mm`, here in the browser's time zone.
  const localTime = await page.evaluate(
    time =>
      new Date(time).toLocaleString('sv-SE', {
        dateStyle: 'short',
        timeStyle: 'short',
      }),
    Date.now() + ONE_HOUR_MS,
  );
  await getButton(page, 'Otra fecha').click();
  await page.getByLabel('Date and time').fill(localTime);
  await getButton(page, 'Confirm date').click();
}
