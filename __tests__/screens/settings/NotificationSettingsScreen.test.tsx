import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createStandInServices} from '../../../dev/standIns/createStandInServices';
import NotificationSettingsScreen from '../../../src/screens/settings/NotificationSettingsScreen';
import {buildUser} from '../../support/factories';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const user = buildUser({mutedTopics: ['ratings']});

test.each([
  ['Mensajes', false, ['ratings', 'messages']],
  ['Valoraciones', true, []],
])(
  'setting %s to %s saves the muted topics',
  async (label, value, expected) => {
    api.respond('PATCH /me', buildUser({mutedTopics: expected}));
    await renderScreen(NotificationSettingsScreen, {api, user});

    fireEvent(screen.getByLabelText(label), 'valueChange', value);

    await waitFor(() =>
      expect(api.getRequests('PATCH /me')[0].body).toEqual({
        mutedTopics: expected,
      }),
    );
  },
);

test('a failed save restores the switch', async () => {
  api.handle('PATCH /me', () => NETWORK_ERROR);
  await renderScreen(NotificationSettingsScreen, {api, user});

  fireEvent(screen.getByLabelText('Mensajes'), 'valueChange', false);

  await screen.findByText(/conexión/);
  await waitFor(() =>
    expect(screen.getByLabelText('Mensajes')).toHaveProp('value', true),
  );
});

test('a device without a push token is told so', async () => {
  const services = createStandInServices(api.baseUrl);
  services.push.registerDevice = async () => null;

  await renderScreen(NotificationSettingsScreen, {api, services});

  expect(await screen.findByText(/no están disponibles/)).toBeOnTheScreen();
});
