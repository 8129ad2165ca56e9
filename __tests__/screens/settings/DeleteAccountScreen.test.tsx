import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import DeleteAccountScreen from '../../../src/screens/settings/DeleteAccountScreen';
import {buildUser} from '../../support/factories';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {findButton, pressButton} from '../trade/buttons';

const api = setUpFakeApi();

const typeConfirmation = text =>
  fireEvent.changeText(screen.getByLabelText(/^Escribe ELIMINAR/), text);

test('the button stays disabled for another word', async () => {
  await renderScreen(DeleteAccountScreen, {api});

  typeConfirmation('ELIMINA');

  expect(await findButton('Eliminar mi cuenta')).toBeDisabled();
});

test('a failed deletion shows its error and keeps the session', async () => {
  api.handle('DELETE /me', () => NETWORK_ERROR);
  const {services} = await renderScreen(DeleteAccountScreen, {api});

  typeConfirmation('eliminar ');
  await pressButton('Eliminar mi cuenta');

  expect(await screen.findByText(/^(?!CSV).*conexión/)).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).not.toBeNull();
});

test("a subscriber can open their store's subscriptions", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const subscription = {
    store: 'app_store',
    productId: 'pro',
    isTrial: false,
    willRenew: true,
  };
  await renderScreen(DeleteAccountScreen, {
    api,
    user: buildUser({subscription}),
  });

  await pressButton('Gestionar suscripción');

  expect(openUrl).toHaveBeenCalledWith(
    'https://apps.apple.com/account/subscriptions',
  );
});
