import {
  pasteText,
  pickFile,
  pressButton,
  SPANISH_SHEET,
} from './support/importing';
import {expect, test} from './support/test';
import {createUser} from './support/users';

test('a pasted sheet is corrected, committed and undone', async ({openApp}) => {
  const user = await createUser();
  const page = await openApp(user);
  await pressButton(page, 'Importar mi colección');
  await pasteText(page, SPANISH_SHEET);
  await pressButton(page, 'Revisar lista');

  await pressButton(page, /^Sin resolver/);
  await expect(page.getByText(/^Línea 4/)).toBeVisible();
  await pressButton(page, 'Buscar carta');
  const sheet = page.getByRole('dialog');
  await sheet.locator('input').fill('Sol Ring');
  await sheet
    .getByRole('button', {name: /Magic ·/})
    .first()
    .click();
  await pressButton(page, 'Volver al resumen');
  await pressButton(page, 'Importar 6 cartas');
  await expect(page.getByText('6 cartas importadas')).toBeVisible();

  await pressButton(page, 'Deshacer importación');
  await pressButton(page, 'Deshacer');
  await expect(page.getByText('Importación deshecha')).toBeVisible();
  await pressButton(page, 'Ver mi colección');
  await expect(page.getByText('Añade tu primera carta')).toBeVisible();
});

test('a file is imported into its folder', async ({openApp}) => {
  const page = await openApp(await createUser());
  await pressButton(page, 'Importar mi colección');

  await pickFile(
    page,
    'cartas.csv',
    'Juego,Cantidad,Nombre,Carpeta\nMagic,4,Sol Ring,Commander\n',
  );
  await pressButton(page, 'Importar 4 cartas');
  await pressButton(page, 'Ver mi colección');

  await expect(
    page.getByRole('button', {name: /Commander.*4 cartas/}),
  ).toBeVisible();
});
