import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import ErrorBoundary from '../../../src/components/app/ErrorBoundary';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderWithProviders} from '../../support/render';

const api = setUpFakeApi();
const renderError = new Error('render failed');
let shouldThrow;

function FailingContent() {
  if (shouldThrow) {
    throw renderError;
  }
  return <Text>content</Text>;
}

async function renderCrash() {
  const reportError = jest.fn();
  shouldThrow = true;
  await renderWithProviders(
    <ErrorBoundary crashReporter={{reportError}}>
      <FailingContent />
    </ErrorBoundary>,
    {api},
  );
  return reportError;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a render error is reported', async () => {
  const reportError = await renderCrash();

  expect(reportError).toHaveBeenCalledWith(renderError);
});

test('restarting renders the content again', async () => {
  await renderCrash();
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', {name: 'Volver al inicio'}));

  expect(screen.getByText('content')).toBeOnTheScreen();
});
