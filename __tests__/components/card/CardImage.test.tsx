import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {View} from 'react-native';
import {RadialGradient} from 'react-native-svg';
import CardImage, {FACE_DELAY_MS} from '../../../src/components/card/CardImage';
import {PlatformContext} from '../../../src/context/PlatformContext';
import {createI18n} from '../../../src/i18n/createI18n';
import {buildCatalogCard} from '../../support/factories';

const HIDDEN = {includeHiddenElements: true};
const i18n = createI18n('es');
const platformServices = {
  CachedImage: props => <View testID="image" {...props} />,
};

function wrapper({children}) {
  return (
    <PlatformContext value={platformServices}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </PlatformContext>
  );
}

function buildImage(name, width = 120) {
  return (
    <CardImage
      card={buildCatalogCard({name, imageUrl: `https://images.test/${name}`})}
      width={width}
    />
  );
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the generated face shows while a slow image loads', () => {
  render(buildImage('Mew'), {wrapper});

  advanceTime(FACE_DELAY_MS);

  expect(screen.getByText('Mew', HIDDEN)).toBeOnTheScreen();
});

test('an image that loads within the delay never draws a face', () => {
  render(buildImage('Mew'), {wrapper});
  fireEvent(screen.getByTestId('image', HIDDEN), 'load');

  advanceTime(FACE_DELAY_MS);

  expect(screen.queryByText('Mew', HIDDEN)).toBeNull();
});

test('a recycled instance restarts the delay', () => {
  render(buildImage('Mew'), {wrapper});
  advanceTime(FACE_DELAY_MS - 1);

  screen.rerender(buildImage('Gengar'));
  advanceTime(FACE_DELAY_MS - 1);

  expect(screen.queryByText('Gengar', HIDDEN)).toBeNull();
});

test('no face is drawn before the delay ends', () => {
  render(buildImage('Mew'), {wrapper});

  advanceTime(FACE_DELAY_MS - 1);

  expect(screen.queryByText('Mew', HIDDEN)).toBeNull();
});

test('the generated face shows when the image fails', () => {
  render(buildImage('Mew'), {wrapper});

  fireEvent(screen.getByTestId('image', HIDDEN), 'error');

  expect(screen.getByText('Mew', HIDDEN)).toBeOnTheScreen();
});

test('a recycled instance does not apply a failure to the next image', () => {
  render(buildImage('Mew'), {wrapper});
  fireEvent(screen.getByTestId('image', HIDDEN), 'error');

  screen.rerender(buildImage('Gengar'));

  expect(screen.queryByText('Gengar', HIDDEN)).toBeNull();
});

test('an image that loads after a failure replaces the face', () => {
  render(buildImage('Mew'), {wrapper});
  fireEvent(screen.getByTestId('image', HIDDEN), 'error');

  fireEvent(screen.getByTestId('image', HIDDEN), 'load');

  expect(screen.queryByText('Mew', HIDDEN)).toBeNull();
});

test('a face narrower than 84 points has no caption', () => {
  render(buildImage('Mew', 83), {wrapper});

  fireEvent(screen.getByTestId('image', HIDDEN), 'error');

  expect(screen.queryByText('Mew', HIDDEN)).toBeNull();
});

test('two faces of one card have distinct gradient ids', () => {
  const card = buildCatalogCard({imageUrl: null});
  render(
    <>
      <CardImage card={card} width={120} />
      <CardImage card={card} width={120} />
    </>,
    {wrapper},
  );

  const [first, second] = screen.UNSAFE_getAllByType(RadialGradient);

  expect(first.props.id).not.toBe(second.props.id);
});
