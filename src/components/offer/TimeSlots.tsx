import {startOfMinute} from 'date-fns/startOfMinute';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {usePlatform} from '../../hooks/usePlatform';
import {getDefaultMeetingTime, getMeetingSlots} from '../../utils/meetingSlots';
import AppText from '../shared/AppText';
import Chip from '../shared/Chip';
import ChipRow from '../shared/ChipRow';

interface TimeSlotsProps {
  /** Milliseconds since the epoch. */
  value: number;
  serverTime: number;
  onChange: (value: number) => void;
}

function TimeSlots({value, serverTime, onChange}: TimeSlotsProps) {
  const {t} = useTranslation('offer');
  const {formatDayAndTime} = useFormatters();
  const {DateTimePicker} = usePlatform();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // Keeps its chip, so that the user can return to the time of a counteroffer.
  const [initialValue] = useState(value);
  const hasPassed = value <= serverTime;
  const slots = [
    ...new Set([...getMeetingSlots(serverTime), initialValue, value]),
  ]
    .filter(slot => slot > serverTime)
    .sort((first, second) => first - second);

  return (
    <>
      {hasPassed && (
        <AppText variant="metadata" color="error">
          {t('time.passed', {time: formatDayAndTime(value, serverTime)})}
        </AppText>
      )}
      <ChipRow layout="wrap">
        {slots.map(slot => (
          <Chip
            key={slot}
            label={formatDayAndTime(slot, serverTime)}
            isSelected={slot === value}
            onPress={() => onChange(slot)}
          />
        ))}
        <Chip
          label={t('time.custom')}
          icon="calendar"
          onPress={() => setIsPickerVisible(true)}
        />
      </ChipRow>
      {isPickerVisible && (
        <DateTimePicker
          initialValue={
            new Date(hasPassed ? getDefaultMeetingTime(serverTime) : value)
          }
          minimumDate={new Date(serverTime)}
          onCancel={() => setIsPickerVisible(false)}
          onConfirm={date => {
            setIsPickerVisible(false);
            onChange(startOfMinute(date).getTime());
          }}
        />
      )}
    </>
  );
}

export default TimeSlots;
