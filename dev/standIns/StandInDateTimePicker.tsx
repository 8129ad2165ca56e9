import {format, isValid, parse, startOfMinute} from 'date-fns';
import {useState} from 'react';
import {Button, Modal, StyleSheet, Text, TextInput, View} from 'react-native';
import type {DateTimePickerProps} from '../../src/types/platformServices';

const DATE_TIME_FORMAT = 'yyyy-MM-dd HH:mm';

/** Takes the device's local date and time as text. */
const StandInDateTimePicker = ({
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) => {
  const [text, setText] = useState(format(initialValue, DATE_TIME_FORMAT));
  const value = parse(text, DATE_TIME_FORMAT, initialValue);
  const isAllowed = isValid(value) && value >= startOfMinute(minimumDate);

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <Text>Date and time ({DATE_TIME_FORMAT})</Text>
          <TextInput
            accessibilityLabel="Date and time"
            style={styles.input}
            value={text}
            onChangeText={setText}
          />
          <Button
            title="Confirm date"
            disabled={!isAllowed}
            onPress={() => onConfirm(value)}
          />
          <Button title="Cancel date" color="#666666" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: 24,
    backgroundColor: '#00000080',
  },
  dialog: {gap: 12, padding: 24, borderRadius: 16, backgroundColor: '#FFFFFF'},
  input: {padding: 12, borderWidth: 1, borderRadius: 8, fontSize: 16},
});

export default StandInDateTimePicker;
