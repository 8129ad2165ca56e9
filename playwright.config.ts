import {defineConfig} from '@playwright/test';
import {
  API_BASE_URL,
  API_PORT,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';
import {findChromium} from './e2e/support/findChromium';
import {PHONE_VIEWPORT} from './e2e/support/viewports';

const sharedServerOptions = {
  env: {
    PORT: String(API_PORT),
    PREVIEW_PORT: String(PREVIEW_PORT),
    TEMPORARY_DATABASE: 'true',
  },
  reuseExistingServer: !process.env.CI,
  // A cold Go build or Metro transform takes minutes on a small machine.
  timeout: 600_000,
  gracefulShutdown: {signal: 'SIGTERM', timeout: 15_000},
} as const;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'es-ES',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-gpu',
        '--no-proxy-server',
        // Fails every request to another host. Unlike `route`, this covers
        // WebSockets and the browser's own requests, and keeps the HTTP cache.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.scenes.ts',
      timeout: 600_000,
      teardown: 'contact-sheets',
    },
    {
      name: 'contact-sheets',
      testDir: 'e2e/screenshots',
      testMatch: 'contactSheets.teardown.ts',
    },
    {
      name: 'bench',
      testDir: 'e2e/benchmarks',
      testMatch: '*.bench.ts',
      timeout: 1_800_000,
      use: {actionTimeout: 120_000},
    },
  ],
  webServer: [
    {
      ...sharedServerOptions,
      name: 'server',
      command: 'go -C server run ./dev',
      url: `${API_BASE_URL}/healthz`,
    },
    {
      ...sharedServerOptions,
      name: 'preview',
      command: 'npm run dev:preview',
      url: PREVIEW_URL,
    },
  ],
});
