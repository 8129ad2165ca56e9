import {addDays} from 'date-fns/addDays';
import {nextSaturday} from 'date-fns/nextSaturday';
import {setHours} from 'date-fns/setHours';
import {startOfDay} from 'date-fns/startOfDay';

const EVENING_HOUR = 18;
const MIDDAY_HOUR = 12;
const MIN_NOTICE_MS = 2 * 60 * 60 * 1000;

function getTimeOnDay(day: Date | number, hour: number): number {
  return setHours(startOfDay(day), hour).getTime();
}

/** Tomorrow evening, which leaves the other party time to answer. */
export function getDefaultMeetingTime(serverTime: number): number {
  return getTimeOnDay(addDays(serverTime, 1), EVENING_HOUR);
}

/** Three daytime slots in the device's time zone, earliest first: the next two evenings and a Saturday. */
export function getMeetingSlots(serverTime: number): number[] {
  const isTodayPossible =
    getTimeOnDay(serverTime, EVENING_HOUR) - serverTime >= MIN_NOTICE_MS;
  const firstDay = addDays(serverTime, isTodayPossible ? 0 : 1);
  const secondDay = addDays(firstDay, 1);
  return [
    getTimeOnDay(firstDay, EVENING_HOUR),
    getTimeOnDay(secondDay, EVENING_HOUR),
    getTimeOnDay(nextSaturday(secondDay), MIDDAY_HOUR),
  ];
}
