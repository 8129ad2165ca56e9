import {readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from '@playwright/test';
import {SCREENSHOT_DIRECTORY} from '../support/captureScene';

const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'sheets');
const VARIANTS = ['light', 'dark', 'small', 'large-text'];
const IMAGES_PER_SHEET = 10;
const SHEET_CSS = `
  body {display: grid; grid-template-columns: repeat(5, max-content); gap: 12px;
    width: max-content; margin: 0; padding: 12px; background: #888; font: 15px sans-serif}
  figure {margin: 0}`;

function buildSheetHtml(imagePaths: string[]): string {
  const figures = imagePaths.map(
    imagePath => `<figure>
      <figcaption>${path.basename(imagePath, '.png')}</figcaption>
      <img src="data:image/png;base64,${readFileSync(imagePath, 'base64')}">
    </figure>`,
  );
  return `<!doctype html><style>${SHEET_CSS}</style>${figures.join('')}`;
}

test('contact sheets', async ({page}) => {
  rmSync(SHEET_DIRECTORY, {recursive: true, force: true});
  const imagePaths = readdirSync(SCREENSHOT_DIRECTORY, {recursive: true})
    .map(name => path.join(SCREENSHOT_DIRECTORY, String(name)))
    .sort();

  for (const variant of VARIANTS) {
    const remainingPaths = imagePaths.filter(imagePath =>
      imagePath.endsWith(`.${variant}.png`),
    );
    expect(remainingPaths, `${variant} screenshots`).not.toEqual([]);
    for (let sheetNumber = 1; remainingPaths.length > 0; sheetNumber += 1) {
      await page.setContent(
        buildSheetHtml(remainingPaths.splice(0, IMAGES_PER_SHEET)),
      );
      await page.locator('body').screenshot({
        path: path.join(SHEET_DIRECTORY, `${variant}-${sheetNumber}.png`),
      });
    }
  }
});
