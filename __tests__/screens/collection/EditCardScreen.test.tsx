import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import CardDetailScreen from '../../../src/screens/collection/CardDetailScreen';
import EditCardScreen from '../../../src/screens/collection/EditCardScreen';
import {
  answerEdits,
  getSentEdits,
  serveCollection,
} from '../../support/collectionApi';
import {buildOwnedCard} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();
const row = buildOwnedCard({quantity: 4});
const params = {ownedCardId: row.id};

async function renderForm(overrides = {}) {
  serveCollection(api, {cards: [{...row, ...overrides}]});
  answerEdits(api);
  await renderScreen(EditCardScreen, {api, params});
  await screen.findByRole('button', {name: 'Guardar'});
}

const pressButton = (name: string) =>
  fireEvent.press(screen.getByRole('button', {name}));

test('saving sends only the changed fields', async () => {
  await renderForm({estPrice: {amount: '5.00', currency: 'EUR'}});

  pressButton('Aumentar: Cantidad');
  pressButton('Guardar');

  await waitFor(() =>
    expect(getSentEdits(api).map(({card}) => card)).toEqual([
      {id: row.id, quantity: 5},
    ]),
  );
});

test('a quantity is based on the version that the form showed', async () => {
  await renderForm();
  pressButton('Aumentar: Cantidad');
  serveCollection(api, {
    version: '2',
    cards: [{...row, quantity: 2, reservedQty: 1}],
  });
  await waitFor(() => {
    api.socket.emit('collection:changed');
    expect(screen.getByText(/1 copia reservada/)).toBeOnTheScreen();
  });

  pressButton('Guardar');

  await waitFor(() =>
    expect(getSentEdits(api)).toMatchObject([
      {baseVersion: '1', card: {quantity: 5}},
    ]),
  );
});

test('an estimate keeps its currency', async () => {
  await renderForm({estPrice: {amount: '5.00', currency: 'MXN'}});

  fireEvent.changeText(screen.getByLabelText('Mi precio'), '1,50');
  pressButton('Guardar');

  const expected = [{card: {estPrice: {amount: '1.50', currency: 'MXN'}}}];
  await waitFor(() => expect(getSentEdits(api)).toMatchObject(expected));
});

test('an invalid estimate is refused at the field', async () => {
  await renderForm();

  fireEvent.changeText(screen.getByLabelText('Mi precio'), '1,2,3');
  pressButton('Guardar');

  expect(
    await screen.findByText('Escribe un importe válido, como 12,50.'),
  ).toBeOnTheScreen();
});

test('reserved copies cannot be deleted, regraded or removed', async () => {
  await renderForm({reservedQty: 4});

  expect(screen.getByRole('button', {name: 'Eliminar carta'})).toBeDisabled();
  expect(
    screen.getByRole('button', {name: 'Reducir: Cantidad'}),
  ).toBeDisabled();
  expect(screen.queryByRole('radio', {name: 'LP'})).toBeNull();
});

test('deleting asks first', async () => {
  await renderForm();
  pressButton('Eliminar carta');

  fireEvent.press(await screen.findByRole('button', {name: 'Eliminar'}));

  await waitFor(() =>
    expect(getSentEdits(api)).toMatchObject([
      {type: 'deleteCard', card: {id: row.id}},
    ]),
  );
});

test("the detail screen shows a price's source and date", async () => {
  serveCollection(api, {cards: [row]});

  await renderScreen(CardDetailScreen, {api, params});

  expect(await screen.findByText('Datos de demo · hoy')).toBeOnTheScreen();
});

test('the detail screen says when its card is gone', async () => {
  await renderScreen(CardDetailScreen, {api, params});

  expect(
    await screen.findByText('Esta carta ya no está en tu colección'),
  ).toBeOnTheScreen();
});
