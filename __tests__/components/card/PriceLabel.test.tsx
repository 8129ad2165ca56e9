import {screen} from '@testing-library/react-native';
import PriceLabel from '../../../src/components/card/PriceLabel';
import {lightColors} from '../../../src/theme/colors';
import {buildReferencePrice} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderWithProviders} from '../../support/render';

const api = setUpFakeApi();
const money = {amount: '9.00', currency: 'EUR'};

test('an unknown price is a dash', async () => {
  await renderWithProviders(<PriceLabel money={null} />, {api});

  expect(screen.getByLabelText('Sin precio')).toHaveTextContent('—');
});

test('a demo price is labelled as demo data', async () => {
  await renderWithProviders(
    <PriceLabel
      money={money}
      reference={buildReferencePrice({source: 'demo'})}
      hasSource
    />,
    {api},
  );

  expect(screen.getByText(/^Datos de demo/)).toBeOnTheScreen();
});

test('a stale price is grey and dated', async () => {
  const reference = buildReferencePrice({fetchedAt: '2020-03-02T12:00:00'});

  await renderWithProviders(
    <PriceLabel money={money} reference={reference} color="success" />,
    {api},
  );

  expect(screen.getByText('9,00 €')).toHaveStyle({
    color: lightColors.secondary,
  });
  expect(screen.getByText('2 mar 2020')).toBeOnTheScreen();
});
