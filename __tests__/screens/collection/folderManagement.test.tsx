import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import CollectionScreen from '../../../src/screens/collection/CollectionScreen';
import {
  answerEdits,
  getSentEdits,
  serveCollection,
} from '../../support/collectionApi';
import {buildFolder} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const folders = ['Uno', 'Dos', 'Tres'].map((name, sortOrder) =>
  buildFolder({name, sortOrder}),
);

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

async function renderOrganizer() {
  serveCollection(api, {folders});
  answerEdits(api);
  const view = await renderScreen(CollectionScreen, {api});
  await pressButton('Organizar carpetas');
  return view;
}

test.each([
  ['Subir Tres', ['Uno', 'Tres', 'Dos']],
  ['Bajar Uno', ['Dos', 'Uno', 'Tres']],
])('"%s" orders the folders as %p', async (label, expected) => {
  await renderOrganizer();

  await pressButton(label);

  const actual = screen
    .getAllByText(/^(Uno|Dos|Tres)$/)
    .map(text => text.props.children);
  expect(actual).toEqual(expected);
});

test.each(['Subir Uno', 'Bajar Tres'])('"%s" is disabled', async name => {
  await renderOrganizer();

  expect(screen.getByRole('button', {name})).toBeDisabled();
});

test('renaming sends the new name', async () => {
  await renderOrganizer();
  await pressButton('Opciones de Dos');
  await pressButton('Cambiar nombre');

  fireEvent.changeText(
    await screen.findByLabelText('Nombre de la carpeta'),
    'Mazos',
  );
  await pressButton('Guardar');

  await waitFor(() =>
    expect(getSentEdits(api)).toMatchObject([
      {type: 'saveFolder', folder: {id: folders[1].id, name: 'Mazos'}},
    ]),
  );
});

test('deleting stays on the Collection tab', async () => {
  const {hasGoneBack} = await renderOrganizer();
  await pressButton('Opciones de Dos');
  await pressButton('Eliminar carpeta');

  await pressButton('Eliminar');

  await waitFor(() =>
    expect(getSentEdits(api)).toMatchObject([
      {type: 'deleteFolder', folder: {id: folders[1].id}},
    ]),
  );
  expect(hasGoneBack()).toBe(false);
});
