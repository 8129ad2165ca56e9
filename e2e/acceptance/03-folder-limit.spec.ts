import {createUserAtFolderLimit, pressNewFolder} from '../support/pro';
import {expect, test} from '../support/test';

test('a free user with 3 folders who taps New folder sees Go Pro', async ({
  openApp,
}) => {
  const page = await openApp(await createUserAtFolderLimit());

  await pressNewFolder(page);

  await expect(page.getByRole('heading', {name: 'Trocarta Pro'})).toBeVisible();
  await expect(page.getByText('Ya usas tus 3 carpetas gratis.')).toBeVisible();
});
