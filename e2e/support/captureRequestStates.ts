import type {Page} from '@playwright/test';
import {captureScene} from './captureScene';
import {setConnected} from './device';
import {failRoute, stallRoute} from './interception';
import {pressButtons} from './market';

interface RequestStateOptions {
  name: string;
  /** The request that the screen depends on, as in `GET /blocks`. */
  route: string;
  openScreen: () => Promise<unknown>;
}

/** Captures `<name>-loading`, `<name>-offline` and `<name>-error`, and leaves the error on screen. */
export async function captureRequestStates(
  page: Page,
  {name, route, openScreen}: RequestStateOptions,
) {
  await stallRoute(page, route);
  await openScreen();
  await captureScene(page, `${name}-loading`);

  await setConnected(page, false);
  // The stalled request may have timed out before the disconnection.
  await pressButtons(page, 'Reintentar');
  await page.getByRole('heading', {name: 'Sin conexión'}).waitFor();
  await captureScene(page, `${name}-offline`);

  await failRoute(page, route);
  await setConnected(page, true);
  await pressButtons(page, 'Reintentar');
  await page.getByRole('heading', {name: 'No se pudo cargar'}).waitFor();
  await captureScene(page, `${name}-error`);
}
