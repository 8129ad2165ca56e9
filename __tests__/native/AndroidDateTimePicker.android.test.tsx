import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import AndroidDateTimePicker from '../../src/native/AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn()},
}));

const MINIMUM_DATE = new Date('2027-03-01T12:00:00Z');
const LATER_DATE = new Date('2027-03-02T18:30:00Z');

const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

function openTimeDialog() {
  const callbacks = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(
    <AndroidDateTimePicker
      initialValue={MINIMUM_DATE}
      minimumDate={MINIMUM_DATE}
      {...callbacks}
    />,
  );
  getOpenDialog().onValueChange({}, LATER_DATE);
  return callbacks;
}

test('the time dialog starts from the chosen date', () => {
  openTimeDialog();

  expect(getOpenDialog()).toMatchObject({mode: 'time', value: LATER_DATE});
});

test('a time before minimumDate is raised to it', () => {
  const {onConfirm} = openTimeDialog();

  getOpenDialog().onValueChange({}, new Date('2027-03-01T08:00:00Z'));

  expect(onConfirm.mock.calls).toEqual([[MINIMUM_DATE]]);
});

test('dismissing the time dialog cancels the picker', () => {
  const {onCancel} = openTimeDialog();

  getOpenDialog().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
