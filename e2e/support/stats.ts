import type {Page} from '@playwright/test';
import {fulfillRoute} from './interception';
import type {TestUser} from './users';

const DAY_MS = 24 * 60 * 60 * 1000;

export function openStats(page: Page) {
  return page.getByRole('button', {name: 'Estadísticas'}).click();
}

/** Serves the user's statistics with one snapshot a day, each a multiple of today's total. */
export async function fulfillHistory(
  page: Page,
  user: TestUser,
  factors: number[],
) {
  const stats = await user.api.get('/stats');
  const history = factors.map((factor, index) => ({
    date: new Date(Date.now() - (factors.length - 1 - index) * DAY_MS)
      .toISOString()
      .slice(0, 10),
    amount: (stats.totalValue.amount * factor).toFixed(2),
  }));
  await fulfillRoute(page, 'GET /stats', {...stats, history});
}

/** Touches the chart at `fraction` of its width. Returns a function that ends the touch. */
export async function pressChart(page: Page, fraction: number) {
  const chart = page.getByRole('img', {name: /^Gráfica del valor/});
  await chart.locator('svg').first().waitFor();
  const box = await chart.boundingBox();
  if (box === null) {
    throw new Error('the chart has no bounding box');
  }
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{x: box.x + box.width * fraction, y: box.y + box.height / 2}],
  });
  return () =>
    session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
}
