import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createStandInServices} from '../../../dev/standIns/createStandInServices';
import FolderScreen from '../../../src/screens/collection/FolderScreen';
import {updateCard} from '../../../src/store/collection/editThunks';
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

describe('with 10,000 cards', () => {
  const catalogCard = buildCatalogCard({
    imageUrl: 'https://images.test/card.png',
  });
  const cards = Array.from({length: 10_000}, () => buildOwnedCard());

  beforeEach(() => serveCollection(api, {cards, catalogCards: [catalogCard]}));

  test('fewer than 60 tiles are mounted', async () => {
    await renderFolder('all');

    expect(getTileLabels().length).toBeLessThan(60);
  });

  test('an edit renders one tile again', async () => {
    const services = createStandInServices(api.baseUrl);
    const {store} = await renderFolder('all', {services});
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
});
