import {fireEvent, screen} from '@testing-library/react-native';
import OwnedCardPicker from '../../../src/components/collection/OwnedCardPicker';
import {serveCollection} from '../../support/collectionApi';
import {buildOwnedCard} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderWithProviders} from '../../support/render';

const api = setUpFakeApi();

test('a fully reserved card is disabled and says why', async () => {
  serveCollection(api, {cards: [buildOwnedCard({reservedQty: 1})]});

  await renderWithProviders(<OwnedCardPicker onSelect={jest.fn()} />, {api});

  const name = /No hay suficientes disponibles/;
  expect(await screen.findByRole('button', {name})).toBeDisabled();
});

test('a selected quantity stops at the unreserved copies', async () => {
  const row = buildOwnedCard({quantity: 5, reservedQty: 2});
  serveCollection(api, {cards: [row]});
  const onSelect = jest.fn();
  await renderWithProviders(
    <OwnedCardPicker quantities={{[row.id]: 1}} onSelect={onSelect} />,
    {api},
  );

  fireEvent.changeText(
    await screen.findByLabelText('Copias de Charizard'),
    '5',
  );

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining(row), 3);
});
