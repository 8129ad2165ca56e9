import type {Page} from '@playwright/test';
import type {Trade} from '../../src/services/generatedApi';
import type {Coordinates} from '../../src/types/platformServices';

const METERS_PER_DEGREE_LATITUDE = 111_195;

export function openTradesTab(page: Page) {
  return page.getByRole('tab', {name: /^Intercambios/}).click();
}

/** Opens the room of the pending trade with `partner`. */
export async function openTradeRoom(
  page: Page,
  partner: {displayName: string},
) {
  await openTradesTab(page);
  await page
    .getByRole('button', {name: new RegExp(`^${partner.displayName} ·`)})
    .click();
  await page.getByRole('textbox', {name: 'Mensaje'}).waitFor();
}

export function getLocationNearZone(
  {safeZone}: Trade,
  distanceMeters: number,
): Coordinates {
  return {
    lat: safeZone.lat + distanceMeters / METERS_PER_DEGREE_LATITUDE,
    lng: safeZone.lng,
  };
}

export function allowLocation(page: Page) {
  return page.getByRole('button', {name: 'Usar mi ubicación'}).click();
}

export async function submitCheckIn(page: Page) {
  await allowLocation(page);
  await page.getByRole('button', {name: /^Check-in · estás a/}).click();
  await page
    .getByRole('button', {name: 'Todo correcto, hacer check-in'})
    .click();
}

export async function submitMessage(page: Page, text: string) {
  await page.getByRole('textbox', {name: 'Mensaje'}).fill(text);
  await page.getByRole('button', {name: 'Enviar', exact: true}).click();
}
