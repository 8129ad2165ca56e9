import {screen} from '@testing-library/react-native';
import SetPickerSheet from '../../../src/components/folder/SetPickerSheet';
import {buildCatalogCard, buildOwnedCard} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderWithProviders} from '../../support/render';

const api = setUpFakeApi();

test('sets are listed in natural order', async () => {
  const items = ['Series 10', 'series 2', 'Éxodo'].map((setName, index) => ({
    ...buildOwnedCard(),
    card: buildCatalogCard({setName, setCode: `s${index}`}),
  }));
  await renderWithProviders(
    <SetPickerSheet
      isVisible
      title="Edición"
      items={items}
      setKey={null}
      onSelect={jest.fn()}
      onClose={jest.fn()}
    />,
    {api},
  );

  const labels = await screen.findAllByText(/^(Series|Éxodo)/i);

  expect(labels.map(({props}) => props.children)).toEqual([
    'Éxodo',
    'series 2',
    'Series 10',
  ]);
});
