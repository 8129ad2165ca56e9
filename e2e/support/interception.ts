import type {Page, Route} from '@playwright/test';
import type {ErrorCode} from '../../src/services/generatedApi';
import {API_BASE_URL} from './addresses';

const failedUrlsByPage = new WeakMap<Page, Set<string>>();

/** Chromium logs each error response; those that `failRoute` made are expected. */
export function isInterceptedFailure(page: Page, url: string): boolean {
  return failedUrlsByPage.get(page)?.has(url) ?? false;
}

/**
 * `route` is a method and a path, as in `GET /trades/:id`. The latest
 * interception wins, and `page.unrouteAll()` removes them all.
 */
function interceptRoute(
  page: Page,
  route: string,
  handler: (route: Route) => unknown,
) {
  const [method, path] = route.split(' ');
  const pathPattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);
  return page.route(
    url => url.origin === API_BASE_URL && pathPattern.test(url.pathname),
    match =>
      match.request().method() === method ? handler(match) : match.fallback(),
  );
}

/** Never responds, which shows the loading state until the app's timeout. */
export function stallRoute(page: Page, route: string) {
  return interceptRoute(page, route, () => undefined);
}

export function fulfillRoute(page: Page, route: string, json: unknown) {
  return interceptRoute(page, route, match => match.fulfill({json}));
}

export function fulfillEmptyPage(page: Page, route: string) {
  return fulfillRoute(page, route, {items: [], nextCursor: null});
}

export function failRoute(
  page: Page,
  route: string,
  status = 500,
  code: ErrorCode = 'internal_error',
) {
  return interceptRoute(page, route, match => {
    const failedUrls = failedUrlsByPage.get(page) ?? new Set();
    failedUrlsByPage.set(page, failedUrls.add(match.request().url()));
    return match.fulfill({status, json: {code, message: code}});
  });
}
