import type {Page} from '@playwright/test';

/** The catalog lacks the name on line 4. */
export const SPANISH_SHEET = [
  'Cantidad;Nombre;Precio;Carpeta',
  '2;Lightning Bolt;1,50;Rojas',
  '1;Sol Ring;2,00;Commander',
  '3;Contrahechizzzo azul;0,75;Commander',
].join('\n');

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).click();
}

export async function pasteText(page: Page, text: string) {
  await page.getByRole('radio', {name: 'Pegar texto'}).click();
  await page.getByLabel('Lista de cartas').fill(text);
}

export async function pickFile(page: Page, name: string, content: string) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Elegir archivo'),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
