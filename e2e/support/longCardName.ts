import type {Page} from '@playwright/test';
import {API_BASE_URL} from './addresses';

const LONG_CARD_NAME = 'Charizard de la Gran Exposición Internacional '
  .repeat(4)
  .slice(0, 140);

/** Gives Charizard a 140-character name in the responses for paths that match `pathPattern`. */
export function interceptCardName(page: Page, pathPattern: RegExp) {
  return page.route(
    url => url.origin === API_BASE_URL && pathPattern.test(url.pathname),
    async route => {
      const response = await route.fetch();
      const body = (await response.text()).replaceAll(
        '"Charizard"',
        `"${LONG_CARD_NAME}"`,
      );
      await route.fulfill({response, body});
    },
  );
}
