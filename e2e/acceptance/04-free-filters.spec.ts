import {pressButtons, seedMarket} from '../support/market';
import {expect, test} from '../support/test';
import {setPro} from '../support/users';

test('only Pro adds the condition, foil and set filters', async ({openApp}) => {
  const {buyer} = await seedMarket();
  const page = await openApp(buyer);
  const exploreTab = page.getByRole('tab', {name: 'Explorar'});
  const proFilters = page.getByRole('button', {
    name: /^(Estado|Foil|Edición)$/,
  });
  const tiles = page.getByRole('button', {name: /Diego/});

  await test.step('as a free user', async () => {
    await exploreTab.click();

    await expect(tiles).toHaveCount(2);
    await expect(
      page.getByRole('button', {name: 'Magic', exact: true}),
    ).toBeVisible();
    await expect(proFilters).toHaveCount(0);
  });

  await test.step('as a Pro user', async () => {
    await setPro(buyer, true);
    await page.reload();
    await exploreTab.click();
    await expect(proFilters).toHaveCount(3);

    await pressButtons(page, 'Foil');

    await expect(tiles).toHaveText([/Blastoise/]);
  });
});
