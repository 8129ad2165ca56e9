import {fireEvent, screen} from '@testing-library/react-native';
import MyListingsScreen from '../../../src/screens/explore/MyListingsScreen';
import {buildListing, buildPage, buildUser} from '../../support/factories';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();

async function turnBoostOn(isPro) {
  api.respond('GET /listings', buildPage([buildListing()]));
  const view = await renderScreen(MyListingsScreen, {
    api,
    user: buildUser({isPro}),
  });
  fireEvent(await screen.findByLabelText('Destacar'), 'valueChange', true);
  return view;
}

test('the switch takes a free user to Go Pro', async () => {
  const {navigationRequests} = await turnBoostOn(false);

  expect(navigationRequests).toMatchObject([{name: 'GoPro'}]);
});

test('a failed request turns the switch off again', async () => {
  api.handle('PUT /listings/:id/boost', () => NETWORK_ERROR);

  await turnBoostOn(true);

  await screen.findByText(/conexión/i);
  expect(screen.getByLabelText('Destacar')).toHaveProp('value', false);
});
