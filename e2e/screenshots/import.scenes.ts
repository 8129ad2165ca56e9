import {captureScene} from '../support/captureScene';
import {pasteText, pressButton, SPANISH_SHEET} from '../support/importing';
import {failRoute, stallRoute} from '../support/interception';
import {interceptCardData, LONG_CARD_NAME} from '../support/longCard';
import {expect, test} from '../support/test';
import {createUser} from '../support/users';

// The browser logs the status of `game_required`.
test.use({allowedConsoleMessages: [/status of 4\d\d/]});

test('an import from its source to its result', async ({openApp}) => {
  const page = await openApp(await createUser());
  await expect(page.getByText('Añade tu primera carta')).toBeVisible();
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

test('a refused file, the folder limit and failed rows', async ({openApp}) => {
  const page = await openApp(await createUser(), {
    beforeLoad: interceptCardData,
  });
  await pressButton(page, 'Importar mi colección');
  await pasteText(page, 'Fecha;Importe\nayer;3');
  await pressButton(page, 'Revisar lista');
  await expect(page.getByText(/^Línea 1:/)).toBeVisible();
  await captureScene(page, 'import-error');

  const folderNames = [
    'Fuego',
    'Favoritas',
    'Mazos',
    'Repetidas para cambiar en la tienda del barrio',
  ];
  await pasteText(
    page,
    [
      'Juego;Cantidad;Nombre;Carpeta',
      ...folderNames.map(name => `Pokémon;999;Charizard;${name}`),
      `Pokémon;muchas;${LONG_CARD_NAME};Fuego`,
    ].join('\n'),
  );
  await pressButton(page, 'Revisar lista');
  await page.getByText(/^Acortada de|· Acortada de/).scrollIntoViewIfNeeded();
  await captureScene(page, 'import-folder-limit');

  await pressButton(page, /^Sin resolver/);
  await expect(page.getByText(/^Línea 6/)).toBeVisible();
  await captureScene(page, 'import-rows-long');

  await pressButton(page, 'Volver');
  await failRoute(page, 'GET /imports/:id/rows');
  await pressButton(page, /^Edición sin confirmar/);
  await expect(page.getByRole('button', {name: 'Reintentar'})).toBeVisible();
  await captureScene(page, 'import-rows-error');

  await pressButton(page, 'Volver');
  await stallRoute(page, 'POST /imports/:id/commit');
  await pressButton(page, /^Importar \d/);
  await expect(page.getByText('Añadiendo tus cartas…')).toBeVisible();
  await captureScene(page, 'import-pending');
});
