import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import PublishListingScreen from '../../../src/screens/explore/PublishListingScreen';
import {loadSamplePhoto} from '../../../dev/standIns/photoPicker';
import {
  buildCatalogCard,
  buildCollectionDelta,
  buildListing,
  buildOwnedCard,
  buildPage,
  buildUser,
} from '../../support/factories';
import {NETWORK_ERROR, setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const ownedCard = buildOwnedCard();

function renderForm({isPro = true, listings = []} = {}) {
  api.respond(
    'GET /collection',
    buildCollectionDelta({
      cards: [ownedCard],
      catalogCards: [buildCatalogCard()],
    }),
  );
  api.respond('GET /listings', buildPage(listings));
  api.respond('POST /listings', buildListing());
  api.respondByDefault('POST /photos', {key: 'new-key'});
  return renderScreen(PublishListingScreen, {
    api,
    params: {ownedCardId: ownedCard.id},
    user: buildUser({isPro}),
  });
}

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
  }
}

async function addPhoto() {
  await pressButtons('Añadir foto', 'Tomar una foto');
  await screen.findByLabelText('Quitar la foto 1');
}

async function publishListing() {
  await pressButtons('Publicar anuncio');
  await screen.findByText('Anuncio publicado');
  return api.getRequests('POST /listings')[0].body;
}

test('a photo is uploaded as the multipart field "file"', async () => {
  await renderForm();

  await addPhoto();

  await waitFor(() =>
    expect(api.getRequests('POST /photos')).toMatchObject([
      {
        query: {purpose: 'listing'},
        body: expect.stringMatching(/name="file"[^]*JFIF/),
      },
    ]),
  );
});

test('publishing is disabled while a photo uploads', async () => {
  api.handle('POST /photos', () => new Promise(() => {}));
  await renderForm();

  await addPhoto();

  expect(screen.getByRole('button', {name: 'Subiendo fotos…'})).toBeDisabled();
});

test('a retried upload attaches its key', async () => {
  api.handle('POST /photos', () => NETWORK_ERROR);
  await renderForm();
  await addPhoto();
  await screen.findByLabelText('Reintentar la foto 1');
  api.respond('POST /photos', {key: 'retried-key'});

  await pressButtons('Reintentar la foto 1');

  expect(await publishListing()).toMatchObject({photoKeys: ['retried-key']});
});

test('a photo removed during its upload is not attached', async () => {
  api.handle('POST /photos', () => new Promise(() => {}));
  await renderForm();
  await addPhoto();

  await pressButtons('Quitar la foto 1');

  expect(await publishListing()).toMatchObject({photoKeys: []});
});

test('files beyond the fourth are not uploaded', async () => {
  const {services} = await renderForm({
    listings: [buildListing({photoKeys: ['a', 'b', 'c']})],
  });
  services.photoPicker.setResult({
    status: 'picked',
    files: await Promise.all([0, 1].map(loadSamplePhoto)),
  });

  await pressButtons('Añadir foto', 'Elegir de la galería');

  await screen.findByText('4/4');
  await screen.findByText('Guardar cambios');
  expect(api.getRequests('POST /photos')).toHaveLength(1);
});

test('a denied camera permission offers the settings', async () => {
  const {services} = await renderForm();
  services.photoPicker.setCameraAllowed(false);

  await pressButtons('Añadir foto', 'Tomar una foto', 'Abrir ajustes');

  await waitFor(() =>
    expect(services.photoPicker.getOpenSettingsCount()).toBe(1),
  );
});

test('adding a photo takes a free user to Go Pro', async () => {
  const {navigationRequests} = await renderForm({isPro: false});

  await pressButtons('Añadir foto');

  expect(navigationRequests).toMatchObject([{name: 'GoPro'}]);
});

test('the boost switch takes a free user to Go Pro', async () => {
  const {navigationRequests} = await renderForm({isPro: false});

  fireEvent(await screen.findByLabelText('Destacar'), 'valueChange', true);

  expect(navigationRequests).toMatchObject([{name: 'GoPro'}]);
});

test('a Pro user publishes with boost', async () => {
  await renderForm();

  fireEvent(await screen.findByLabelText('Destacar'), 'valueChange', true);

  expect(await publishListing()).toMatchObject({boostRequested: true});
});
