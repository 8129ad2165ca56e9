import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createStandInServices} from '../../../dev/standIns/createStandInServices';
import FolderScreen from '../../../src/screens/collection/FolderScreen';
import {updateCard} from '../../../src/store/collection/editThunks';
import {settingsChanged} from '../../../src/store/settings/settingsSlice';
import {
  answerEdits,
  getSentEdits,
  serveCollection,
} from '../../support/collectionApi';
import {
  buildCatalogCard,
  buildFolder,
  buildOwnedCard,
} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const folder = buildFolder();
const charizard = buildOwnedCard({folderId: folder.id, quantity: 2});
const pikachu = buildOwnedCard({catalogCardId: 'pikachu'});

beforeEach(() => {
  serveCollection(api, {
    folders: [folder],
    cards: [charizard, pikachu],
    catalogCards: [
      buildCatalogCard(),
      buildCatalogCard({id: 'pikachu', name: 'Pikachu'}),
    ],
  });
  answerEdits(api);
});

async function renderFolder(folderKey: string, options = {}) {
  const view = await renderScreen(FolderScreen, {
    api,
    params: {folderKey},
    ...options,
  });
  await screen.findAllByLabelText(/, NM · ES/);
  return view;
}

const getTileLabels = () =>
  screen
    .getAllByLabelText(/, NM · ES/)
    .map(({props}) => props.accessibilityLabel);

test('a folder shows only its own cards', async () => {
  await renderFolder(folder.id);

  expect(getTileLabels()).toEqual([
    expect.stringMatching(/^Charizard, NM · ES · ×2, 9,00/),
  ]);
});

test('searching keeps the matching cards', async () => {
  await renderFolder('all');

  fireEvent.changeText(screen.getByLabelText('Buscar en mis cartas'), 'pika');

  await waitFor(() =>
    expect(getTileLabels()).toEqual([expect.stringMatching(/^Pikachu/)]),
  );
});

test('deleting a folder asks first', async () => {
  await renderFolder(folder.id);
  fireEvent.press(screen.getByRole('button', {name: 'Más opciones'}));
  fireEvent.press(
    await screen.findByRole('button', {name: 'Eliminar carpeta'}),
  );

  fireEvent.press(await screen.findByRole('button', {name: 'Eliminar'}));

  await waitFor(() =>
    expect(getSentEdits(api)).toMatchObject([
      {type: 'deleteFolder', folder: {id: folder.id}},
    ]),
  );
});

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', {name}));

test('the chosen view is restored after a restart', async () => {
  const {services, unmount} = await renderFolder('all');
  await pressButton('Vista: Cuadrícula');
  fireEvent.press(await screen.findByRole('radio', {name: /^Lista/}));
  await screen.findByRole('button', {name: 'Vista: Lista'});
  unmount();

  await renderFolder('all', {services});

  expect(screen.getByRole('button', {name: 'Vista: Lista'})).toBeOnTheScreen();
});

test('a filter keeps the matching cards and is counted', async () => {
  await renderFolder('all');
  await pressButton('Filtros');

  fireEvent.press(
    await screen.findByRole('checkbox', {name: 'Solo repetidas'}),
  );
  await pressButton('Ver 2 cartas');

  expect(getTileLabels()).toEqual([expect.stringMatching(/^Charizard/)]);
  expect(
    screen.getByRole('button', {name: 'Filtros: 1 activo'}),
  ).toBeOnTheScreen();
});

test('filters that match nothing can be cleared', async () => {
  await renderFolder('unfiled');
  await pressButton('Filtros');
  fireEvent.press(
    await screen.findByRole('checkbox', {name: 'Solo repetidas'}),
  );
  await pressButton('Ver 0 cartas');

  await pressButton('Quitar filtros');

  expect(await screen.findByLabelText(/^Pikachu/)).toBeOnTheScreen();
});

test('the menu of All cards opens the import', async () => {
  const {navigationRequests} = await renderFolder('all');
  await pressButton('Más opciones');

  await pressButton('Importar mi colección');

  expect(navigationRequests).toEqual([{name: 'Import'}]);
});

describe.each(['grid', 'list', 'binder'])(
  'the %s view of 10,000 cards',
  folderView => {
    const catalogCard = buildCatalogCard({
      imageUrl: 'https://images.test/card.png',
    });
    const cards = Array.from({length: 10_000}, () => buildOwnedCard());

    beforeEach(() =>
      serveCollection(api, {cards, catalogCards: [catalogCard]}),
    );

    async function renderView(options = {}) {
      const view = await renderFolder('all', options);
      await act(async () => view.store.dispatch(settingsChanged({folderView})));
      return view;
    }

    test('fewer than 60 tiles are mounted', async () => {
      await renderView();

      expect(getTileLabels().length).toBeLessThan(60);
    });

    test('an edit renders one tile again', async () => {
      const services = createStandInServices(api.baseUrl);
      const {store} = await renderView({services});
      await act(async () => services.connectivity.setConnected(false));
      // A tile creates a new press handler on each render.
      const getHandlers = () =>
        screen.UNSAFE_root.findAll(
          ({type, props}) =>
            type.name === 'Touchable' && /, NM · ES/.test(props['aria-label']),
        ).map(({props}) => props.onPress);
      const previousHandlers = getHandlers();
      const [firstId] = cards.map(({id}) => id).sort();

      await act(async () => store.dispatch(updateCard(firstId, {quantity: 2})));

      expect(
        getHandlers().filter(handler => !previousHandlers.includes(handler)),
      ).toHaveLength(1);
    });
  },
);
