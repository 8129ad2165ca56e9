import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import AboutScreen from '../../../src/screens/settings/AboutScreen';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {findButton, pressButton} from '../trade/buttons';

const api = setUpFakeApi();
const about = {operatorName: 'Cartas SL', supportEmail: 'ayuda@example.com'};

test('About shows the non-affiliation notice', async () => {
  api.respond('GET /about', about);

  await renderScreen(AboutScreen, {api});

  expect(await screen.findByText(/no está afiliada/)).toBeOnTheScreen();
});

test("the support row writes to the server's address", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  api.respond('GET /about', about);
  await renderScreen(AboutScreen, {api});

  await pressButton(/^Escribir a soporte/);

  expect(openUrl).toHaveBeenCalledWith('mailto:ayuda@example.com');
});

test('a failed contact request can be retried', async () => {
  api.handle('GET /about', () => NETWORK_ERROR);
  await renderScreen(AboutScreen, {api});
  await findButton('Reintentar');

  api.respond('GET /about', about);
  await pressButton('Reintentar');

  expect(await findButton(/ayuda@example.com/)).toBeOnTheScreen();
});
