import {test as baseTest, expect} from '@playwright/test';
import type {BrowserContext, Page} from '@playwright/test';
import type {DeviceState} from '../../dev/preview/deviceState';
import {collectProblems} from './consoleProblems';
import type {TestUser} from './users';

type OpenAppOptions = Partial<DeviceState> & {
  /** Runs before the app loads, for example to intercept its first requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
  isProductionBundle?: boolean;
};

export type OpenApp = (
  user?: TestUser,
  options?: OpenAppOptions,
) => Promise<Page>;

interface Fixtures {
  /** Patterns of console errors and warnings that this test expects. */
  allowedConsoleMessages: RegExp[];
  /** Opens the app on a new phone, signed in as `user` or else signed out. */
  openApp: OpenApp;
}

/** Fails at once, with Metro's message, when the app does not compile. */
async function loadApp(page: Page, path: string): Promise<void> {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/index\.bundle/, {timeout: 0}),
    page.goto(path),
  ]);
  if (!bundleResponse.ok()) {
    const {message} = await (await fetch(bundleResponse.url())).json();
    throw new Error(`the preview bundle failed: ${message}`);
  }
}

export const test = baseTest.extend<Fixtures>({
  allowedConsoleMessages: ({}, provide) => provide([]),

  async openApp({browser, allowedConsoleMessages}, provide) {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await provide(async (user, options = {}) => {
      const {beforeLoad, isProductionBundle, ...deviceState} = options;
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript(
        state => {
          if (location.protocol === 'http:') {
            sessionStorage.deviceState ??= JSON.stringify(state);
          }
        },
        {token: user?.token, ...deviceState},
      );
      const page = await context.newPage();
      collectProblems(page, problems);
      await beforeLoad?.(page);
      await loadApp(page, isProductionBundle ? '/production' : '/');
      return page;
    });

    const unexpectedProblems = problems.filter(
      problem => !allowedConsoleMessages.some(pattern => pattern.test(problem)),
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(unexpectedProblems, 'console errors and warnings').toEqual([]);
  },
});

export {expect};
