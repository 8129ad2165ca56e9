import {screen} from '@testing-library/react-native';
import RatingSummary from '../../../src/components/user/RatingSummary';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderWithProviders} from '../../support/render';

const api = setUpFakeApi();

test.each([
  [2, 'Nuevo'],
  [3, '4,5'],
])('a user with %d ratings shows "%s"', async (ratingCount, expected) => {
  await renderWithProviders(
    <RatingSummary user={{ratingAvg: 4.5, ratingCount}} />,
    {api},
  );

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
