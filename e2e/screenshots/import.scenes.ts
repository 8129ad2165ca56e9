import {captureScene} from '../support/captureScene';
import {pasteText, pressButton, SPANISH_SHEET} from '../support/importing';
import {expect, test} from '../support/test';
import {createUser} from '../support/users';

// The browser logs the status of `game_required`.
test.use({allowedConsoleMessages: [/status of 4\d\d/]});

test('an import from its source to its result', async ({openApp}) => {
  const page = await openApp(await createUser());
  await expect(page.getByText('Añade tu primera carta')).toBeVisible();
  await captureScene(page, 'import-entry');

  await pressButton(page, 'Importar mi colección');
  await captureScene(page, 'import');

  await pasteText(page, '2 Zzyzx');
  await pressButton(page, 'Revisar lista');
  await expect(page.getByText('¿De qué juego son?')).toBeVisible();
  await captureScene(page, 'import-game');

  await pressButton(page, 'Cancelar');
  await pasteText(page, SPANISH_SHEET);
  await captureScene(page, 'import-text');

  await pressButton(page, 'Revisar lista');
  await expect(page.getByText(/listas para importar/)).toBeVisible();
  await captureScene(page, 'import-preview');

  await pressButton(page, /^Edición sin confirmar/);
  await expect(page.getByText(/^Línea 2/)).toBeVisible();
  await captureScene(page, 'import-rows');

  await page.getByRole('button', {name: 'Cambiar'}).first().click();
  const result = page
    .getByRole('dialog')
    .getByRole('button', {name: /Magic ·/})
    .first();
  await expect(result).toBeVisible();
  await captureScene(page, 'import-search');

  await result.click();
  await expect(page.getByText('Línea 2 corregida')).toBeVisible();
  await expect(page.getByText('Línea 2 corregida')).toBeHidden();
  await pressButton(page, 'Volver');
  await pressButton(page, 'Importar 3 cartas');
  await expect(page.getByText('3 cartas importadas')).toBeVisible();
  await captureScene(page, 'import-result');
});
