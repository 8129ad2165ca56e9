import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {max} from 'date-fns';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../types/platformServices';

/** Android has no combined picker: a date dialog opens, then a time dialog. */
function AndroidDateTimePicker({
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  // The time dialog ignores `minimumDate`.
  const confirm = useEffectEvent((value: Date) =>
    onConfirm(max([value, minimumDate])),
  );
  const cancel = useEffectEvent(() => onCancel());

  const openDialogs = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialValue,
      minimumDate,
      onDismiss: () => cancel(),
      onError: () => cancel(),
      onValueChange: (_dateEvent, date) =>
        DateTimePickerAndroid.open({
          mode: 'time',
          value: date,
          onDismiss: () => cancel(),
          onError: () => cancel(),
          onValueChange: (_timeEvent, dateAndTime) => confirm(dateAndTime),
        }),
    }),
  );

  useEffect(() => {
    openDialogs();
  }, []);

  return null;
}

export default AndroidDateTimePicker;
