import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {max} from 'date-fns';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import BottomSheet from '../components/shared/BottomSheet';
import Button from '../components/shared/Button';
import {useFormatLocale} from '../hooks/useFormatLocale';
import {useTheme} from '../hooks/useTheme';
import type {DateTimePickerProps} from '../types/platformServices';

function IosDateTimePicker({
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const locale = useFormatLocale();
  const [value, setValue] = useState(max([initialValue, minimumDate]));

  return (
    <BottomSheet
      isVisible
      onClose={onCancel}
      layout="rows"
      footer={
        <Button label={t('actions.done')} onPress={() => onConfirm(value)} />
      }>
      <NativeDateTimePicker
        mode="datetime"
        display="spinner"
        locale={locale}
        themeVariant={isDark ? 'dark' : 'light'}
        value={value}
        minimumDate={minimumDate}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});

export default IosDateTimePicker;
