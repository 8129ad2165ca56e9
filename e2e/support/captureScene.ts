import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Page} from '@playwright/test';
import {setColorScheme} from './device';
import {PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT} from './viewports';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Skeletons and spinners never stop changing. */
const MAX_CAPTURE_COUNT = 5;

function waitForPaint(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Captures until two consecutive images match, so that transitions have ended. */
async function saveStableScreenshot(page: Page, fileName: string) {
  let image = Buffer.alloc(0);
  for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
    const previousImage = image;
    await waitForPaint(page);
    image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
  }
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), image);
}

/** Writes `<name>.dark.png`, `<name>.light.png` and, on request, `<name>.small.png`. */
export async function captureScene(
  page: Page,
  name: string,
  {includeSmall = false} = {},
) {
  // A pointer left over a control would show a hover state that phones lack.
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    await saveStableScreenshot(page, `${name}.${colorScheme}.png`);
  }
  if (includeSmall) {
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await saveStableScreenshot(page, `${name}.small.png`);
    await page.setViewportSize(PHONE_VIEWPORT);
  }
}
