import type {Page} from '@playwright/test';
import {API_BASE_URL} from './addresses';

export const LONG_CARD_NAME = 'Charizard de la Gran Exposición Internacional '
  .repeat(4)
  .slice(0, 140);

/** Gives Charizard a 140-character name and a six-figure price in every response. */
export function interceptCardData(page: Page) {
  return page.route(
    url =>
      url.origin === API_BASE_URL &&
      /^\/(collection|catalog|imports)/.test(url.pathname),
    async route => {
      const response = await route.fetch();
      const body = (await response.text())
        .replace(/"(name|nameEs)":"Charizard"/g, `"$1":"${LONG_CARD_NAME}"`)
        .replace(/"priceUsd":"[\d.]+"/g, '"priceUsd":"125000.00"');
      await route.fulfill({response, body});
    },
  );
}
