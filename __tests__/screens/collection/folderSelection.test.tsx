import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import FolderScreen from '../../../src/screens/collection/FolderScreen';
import {moveCards} from '../../../src/store/collection/bulkEditThunks';
import {selectItems} from '../../../src/store/collection/selectors';
import {answerEdits, serveCollection} from '../../support/collectionApi';
import {
  buildCatalogCard,
  buildFolder,
  buildListing,
  buildOwnedCard,
  buildReferencePrice,
} from '../../support/factories';
import {
  buildErrorResponse,
  NETWORK_ERROR,
  setUpFakeApi,
} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const folder = buildFolder({name: 'Mazos'});
const reservedCard = buildOwnedCard({
  reservedQty: 1,
  createdAt: '2026-03-01T00:00:00Z',
});
const pricedCard = buildOwnedCard({createdAt: '2026-02-01T00:00:00Z'});
const unpricedCard = buildOwnedCard({
  catalogCardId: 'pikachu',
  createdAt: '2026-01-01T00:00:00Z',
});

async function pressButton(name) {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
}

const getSentListings = () =>
  api.getRequests('POST /listings').map(({body}) => body);

async function renderAllSelected(pricedCatalogCard = buildCatalogCard()) {
  serveCollection(api, {
    folders: [folder],
    cards: [reservedCard, pricedCard, unpricedCard],
    catalogCards: [
      pricedCatalogCard,
      buildCatalogCard({id: 'pikachu', name: 'Pikachu', prices: []}),
    ],
  });
  answerEdits(api);
  api.respondByDefault('POST /listings', buildListing());
  const view = await renderScreen(FolderScreen, {
    api,
    params: {folderKey: 'all'},
  });
  fireEvent(await screen.findByLabelText(/^Pikachu/), 'longPress');
  await pressButton('Todas');
  return {...view, getItems: () => selectItems(view.store.getState())};
}

async function publishSelection() {
  await pressButton('Publicar');
  await pressButton('Publicar 3 cartas');
}

test('going back leaves selection mode and keeps the screen', async () => {
  const {hasGoneBack} = await renderAllSelected();

  act(() => screen.UNSAFE_getByType(FolderScreen).props.navigation.goBack());

  expect(screen.queryAllByRole('checkbox')).toEqual([]);
  expect(hasGoneBack()).toBe(false);
});

test('a selection survives a search', async () => {
  await renderAllSelected();

  fireEvent.changeText(screen.getByLabelText('Buscar en mis cartas'), 'pika');

  await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(1));
  expect(screen.getByText('3 seleccionadas')).toBeOnTheScreen();
});

test('selecting all keeps the selected cards that a search hides', async () => {
  await renderAllSelected();
  fireEvent.press(screen.getByLabelText(/^Pikachu/));
  fireEvent.changeText(screen.getByLabelText('Buscar en mis cartas'), 'pika');
  await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(1));

  await pressButton('Todas');

  expect(screen.getByText('3 seleccionadas')).toBeOnTheScreen();
});

test('the move toast omits the cards already in the destination', async () => {
  const {store, services} = await renderAllSelected();
  await act(async () => services.connectivity.setConnected(false));
  await act(async () => store.dispatch(moveCards([pricedCard.id], folder.id)));

  await pressButton('Mover');
  await pressButton('Mazos');

  expect(
    await screen.findByText('2 cartas movidas a «Mazos»'),
  ).toBeOnTheScreen();
});

test('moving cards to their own folder says that they are already there', async () => {
  await renderAllSelected();

  await pressButton('Mover');
  await pressButton('Sin carpeta');

  expect(
    await screen.findByText('Ya están en «Sin carpeta»'),
  ).toBeOnTheScreen();
});

test('the delete confirmation says that undo does not reopen listings', async () => {
  await renderAllSelected();

  await pressButton('Eliminar');

  expect(await screen.findByText(/volver a publicarlos/)).toBeOnTheScreen();
});

test('moving files every selected card', async () => {
  const {getItems, services} = await renderAllSelected();
  await act(async () => services.connectivity.setConnected(false));

  await pressButton('Mover');
  await pressButton('Mazos');

  expect(getItems().map(item => item.folderId)).toEqual(
    Array(3).fill(folder.id),
  );
});

test('deleting keeps a reserved card and says why', async () => {
  const {getItems, services} = await renderAllSelected();
  await act(async () => services.connectivity.setConnected(false));
  await pressButton('Eliminar');
  await screen.findByText(/1 carta está reservada/);

  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', {name: 'Eliminar'}).at(-1)),
  );

  expect(getItems().map(item => item.id)).toEqual([reservedCard.id]);
});

test('publishing asks the reference price where there is one', async () => {
  await renderAllSelected();

  await publishSelection();

  await screen.findByText('2 anuncios publicados');
  expect(getSentListings()).toMatchObject([
    {
      ownedCardId: pricedCard.id,
      quantity: 1,
      askPrice: {amount: '9.00', currency: 'EUR'},
    },
    {ownedCardId: unpricedCard.id, quantity: 1, askPrice: null},
  ]);
});

test('publishing leaves a card with a stale price open to offers', async () => {
  const stalePrice = buildReferencePrice({fetchedAt: '2020-01-01T00:00:00Z'});
  await renderAllSelected(buildCatalogCard({prices: [stalePrice]}));

  await publishSelection();

  await screen.findByText('2 anuncios publicados');
  expect(getSentListings()[0]).toMatchObject({
    ownedCardId: pricedCard.id,
    askPrice: null,
  });
});

test('publishing sends the chosen terms', async () => {
  await renderAllSelected();
  await pressButton('Publicar');
  fireEvent.press(await screen.findByRole('radio', {name: 'Venta'}));
  fireEvent.press(screen.getByRole('radio', {name: 'A convenir'}));

  await pressButton('Publicar 3 cartas');

  await screen.findByText('2 anuncios publicados');
  expect(getSentListings()[0]).toMatchObject({mode: 'sell', askPrice: null});
});

test('publishing stops at the free limit', async () => {
  await renderAllSelected();
  api.handle('POST /listings', () => buildErrorResponse(402, 'limit_reached'));

  await publishSelection();

  await screen.findByText(/límite del plan gratuito\. Quedan 2 cartas/);
  expect(getSentListings()).toHaveLength(1);
});

test('a network failure keeps the unpublished cards selected', async () => {
  await renderAllSelected();
  api.handle('POST /listings', () => NETWORK_ERROR);
  await publishSelection();

  await pressButton('Listo');

  expect(screen.getByText('2 seleccionadas')).toBeOnTheScreen();
});
