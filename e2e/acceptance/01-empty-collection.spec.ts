import {expect, test} from '../support/test';
import {createUser} from '../support/users';

test('a new user sees the empty state, an add button and a total of 0', async ({
  openApp,
}) => {
  const user = await createUser();

  const page = await openApp(user);

  await expect(
    page.getByRole('heading', {name: 'Añade tu primera carta'}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Añadir carta'})).toBeVisible();
  await expect(page.getByText('0,00 €', {exact: true})).toBeVisible();
});
