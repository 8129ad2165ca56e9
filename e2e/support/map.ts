import type {Page} from '@playwright/test';

export async function openExploreMap(page: Page) {
  await page.getByLabel('Explorar', {exact: true}).click();
  await page.getByRole('button', {name: 'Ver el mapa'}).click();
}

/** Drags the map down by `distance` pixels, which moves its center north. */
export async function dragMapDown(page: Page, distance: number) {
  const map = page.getByTestId('map');
  await map.hover({position: {x: 40, y: 40}});
  await page.mouse.down();
  await map.hover({position: {x: 40, y: 40 + distance}});
  await page.mouse.up();
}
