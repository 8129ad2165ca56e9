import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {test, type Page} from '@playwright/test';
import {checkAccessibility} from './accessibility';
import {setColorScheme} from './device';
import {
  LARGE_PHONE_VIEWPORT,
  PHONE_VIEWPORT,
  SMALL_PHONE_VIEWPORT,
} from './viewports';

export const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Skeletons and spinners never stop changing. */
const MAX_CAPTURE_COUNT = 4;
/** Approximates the system's text size, which react-native-web ignores. Icons do not scale on a phone. */
const LARGE_TEXT_CSS =
  '[dir="auto"]:not([style*="MaterialDesignIcons"]) {zoom: 1.3}';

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
  const areaName = path.basename(test.info().file, '.scenes.ts');
  const areaDirectory = path.join(SCREENSHOT_DIRECTORY, areaName);
  await mkdir(areaDirectory, {recursive: true});
  await writeFile(path.join(areaDirectory, fileName), image);
}

/** Writes `<name>.<variant>.png` for each variant, and checks accessibility in both themes. */
export async function captureScene(page: Page, name: string) {
  // A pointer left over a control would show a hover state that phones lack.
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    await saveStableScreenshot(page, `${name}.${colorScheme}.png`);
    await checkAccessibility(page, `${name}.${colorScheme}`);
  }

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveStableScreenshot(page, `${name}.small.png`);

  await page.setViewportSize(LARGE_PHONE_VIEWPORT);
  const styleTag = await page.addStyleTag({content: LARGE_TEXT_CSS});
  await saveStableScreenshot(page, `${name}.large-text.png`);
  await styleTag.evaluate((element: HTMLElement) => element.remove());
  await page.setViewportSize(PHONE_VIEWPORT);
}
