import {act, render, screen, within} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Modal} from 'react-native';
import AppModal from '../../../src/components/shared/AppModal';
import ToastHost from '../../../src/components/shared/ToastHost';
import {useToast} from '../../../src/hooks/useToast';
import {createI18n} from '../../../src/i18n/createI18n';
import {durations} from '../../../src/theme/metrics';

const i18n = createI18n('en');

let showToast;

beforeEach(() => jest.useFakeTimers());

function Subject({isModalVisible}) {
  showToast = useToast().showToast;
  return (
    <I18nextProvider i18n={i18n}>
      <AppModal isVisible={isModalVisible} onClose={jest.fn()}>
        {null}
      </AppModal>
      <ToastHost />
    </I18nextProvider>
  );
}

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

const closeModal = () => screen.rerender(<Subject isModalVisible={false} />);

function showToastInModal() {
  render(<Subject isModalVisible />);
  advanceTime(durations.modalDismissal);
  act(() => showToast({message: 'Saved'}));
}

test('a toast appears inside the open modal', () => {
  showToastInModal();

  const modal = within(screen.UNSAFE_getByType(Modal));

  expect(modal.getByText('Saved')).toBeOnTheScreen();
});

test('a toast outlasts the modal that showed it', () => {
  showToastInModal();

  closeModal();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a toast that changes host keeps its expiry time', () => {
  showToastInModal();
  advanceTime(durations.toast - 1);
  closeModal();

  advanceTime(1);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('an expired toast does not return when the modal closes', () => {
  showToastInModal();
  advanceTime(durations.toast);

  closeModal();

  expect(screen.queryByText('Saved')).toBeNull();
});
