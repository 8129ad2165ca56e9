import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Keyboard, Modal} from 'react-native';
import ActionMenu from '../../../src/components/shared/ActionMenu';
import Button from '../../../src/components/shared/Button';
import ConfirmDialog from '../../../src/components/shared/ConfirmDialog';
import PickerSheet from '../../../src/components/shared/PickerSheet';
import Stepper from '../../../src/components/shared/Stepper';
import ToastHost from '../../../src/components/shared/ToastHost';
import {useToast} from '../../../src/hooks/useToast';
import {createI18n} from '../../../src/i18n/createI18n';
import {durations} from '../../../src/theme/metrics';

const i18n = createI18n('en');

beforeEach(() => jest.useFakeTimers());

function finishModalDismissal() {
  act(() => jest.advanceTimersByTime(durations.modalDismissal));
}

function renderControl(element) {
  render(<I18nextProvider i18n={i18n}>{element}</I18nextProvider>);
  finishModalDismissal();
}

function renderPicker(props) {
  const options = [
    {value: 'ja', label: 'Japonés'},
    {value: 'fr', label: 'Francés'},
  ];
  renderControl(
    <PickerSheet
      isVisible
      title="Language"
      options={options}
      value="fr"
      {...props}
    />,
  );
}

function MenuWithDialog() {
  const [overlay, setOverlay] = useState('menu');
  return (
    <>
      <ConfirmDialog
        isVisible={overlay === 'dialog'}
        title="Sure?"
        message=""
        confirmLabel="Yes"
      />
      <ActionMenu
        isVisible={overlay === 'menu'}
        onClose={() => setOverlay(null)}
        actions={[
          {
            label: 'Delete',
            icon: 'delete',
            onPress: () => setOverlay('dialog'),
          },
        ]}
      />
    </>
  );
}

function UndoableAction({onUndo}) {
  const {showToast} = useToast();
  return (
    <>
      <Button
        label="Remove"
        onPress={() => showToast({message: 'Removed', onUndo})}
      />
      <ToastHost />
    </>
  );
}

test('Button ignores a second press while its action is pending', () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  renderControl(<Button label="Save" onPress={onPress} />);
  const button = screen.getByRole('button');

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('Button is enabled again when its action settles', async () => {
  renderControl(<Button label="Save" onPress={() => Promise.resolve()} />);

  await act(async () => fireEvent.press(screen.getByRole('button')));

  expect(screen.getByRole('button')).toBeEnabled();
});

test('Stepper restores its value when an emptied field blurs', () => {
  const onChange = jest.fn();
  renderControl(
    <Stepper label="Quantity" value={4} max={9} onChange={onChange} />,
  );
  const input = screen.getByLabelText('Quantity');

  fireEvent.changeText(input, '');
  fireEvent(input, 'blur');

  expect(input).toHaveDisplayValue('4');
  expect(onChange).not.toHaveBeenCalled();
});

test('PickerSheet searches without regard to accents', () => {
  renderPicker({searchPlaceholder: 'Search'});

  fireEvent.changeText(screen.getByLabelText('Search'), 'japones');

  expect(screen.getByRole('radio')).toHaveTextContent('Japonés');
});

test('the Android back button closes a sheet', () => {
  const onClose = jest.fn();
  renderPicker({onClose});

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a dialog waits for the dismissal of the menu that opens it', () => {
  renderControl(<MenuWithDialog />);

  fireEvent.press(screen.getByText('Delete'));

  expect(screen.queryByText('Sure?')).toBeNull();
  finishModalDismissal();
  expect(screen.getByText('Sure?')).toBeOnTheScreen();
});

test('the undo action of a toast runs once', () => {
  const onUndo = jest.fn();
  renderControl(<UndoableAction onUndo={onUndo} />);
  fireEvent.press(screen.getByText('Remove'));

  fireEvent.press(screen.getByText('Undo'));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('opening a sheet dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  renderControl(<ActionMenu isVisible onClose={jest.fn()} actions={[]} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
