import {fireEvent, screen} from '@testing-library/react-native';
import GoProScreen from '../../../src/screens/pro/GoProScreen';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();

test.each([
  ['folders', 'Ya usas tus 3 carpetas gratis.'],
  ['regions', 'Ya usas tu región gratis.'],
  [undefined, 'Saca más partido a tu colección.'],
])('the limit %s reads "%s"', async (limit, expected) => {
  await renderScreen(GoProScreen, {api, params: {limit}});

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('dismissing returns to the previous screen', async () => {
  const {hasGoneBack} = await renderScreen(GoProScreen, {api, params: {}});

  fireEvent.press(screen.getByRole('button', {name: 'Entendido'}));

  expect(hasGoneBack()).toBe(true);
});
