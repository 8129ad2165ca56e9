import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Fails the test at its end, so that one run reports every scene's violations. */
export async function checkAccessibility(page: Page, sceneName: string) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    // react-native-web drops the role of a sheet that another one covers.
    .exclude('[aria-modal]:not([role])')
    .withTags(WCAG_AA_TAGS)
    .analyze();
  const descriptions = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(descriptions, `accessibility of ${sceneName}`).toEqual([]);
}
