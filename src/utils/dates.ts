import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {TFunction} from 'i18next';
import {getDateTimeFormat} from './intlFormats';

const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** An RFC 3339 string, milliseconds since the epoch, or a `Date`. */
export type DateInput = string | number | Date;

/** Returns formatters for the device's time zone. */
export function createDateFormatters(locale: string, t: TFunction) {
  function formatWith(date: DateInput, options: Intl.DateTimeFormatOptions) {
    return getDateTimeFormat(locale, options).format(new Date(date));
  }

  function formatTime(date: DateInput): string {
    return formatWith(date, {hour: 'numeric', minute: '2-digit'});
  }

  function formatDate(date: DateInput): string {
    return formatWith(date, {day: 'numeric', month: 'short', year: 'numeric'});
  }

  function formatMonth(date: DateInput): string {
    return formatWith(date, {month: 'long', year: 'numeric'});
  }

  /** For use inside a sentence: "hoy", a weekday of the coming week, or a date. */
  function formatDayInline(date: DateInput, now: DateInput): string {
    const dayOffset = differenceInCalendarDays(date, now);
    if (dayOffset === 0) {
      return t('time.today');
    }
    if (Math.abs(dayOffset) === 1) {
      return t(dayOffset > 0 ? 'time.tomorrow' : 'time.yesterday');
    }
    if (dayOffset > 0 && dayOffset < DAYS_PER_WEEK) {
      return formatWith(date, {weekday: 'long'});
    }
    return new Date(date).getFullYear() === new Date(now).getFullYear()
      ? formatWith(date, {day: 'numeric', month: 'short'})
      : formatDate(date);
  }

  function formatDay(date: DateInput, now: DateInput): string {
    const day = formatDayInline(date, now);
    return day.charAt(0).toUpperCase() + day.slice(1);
  }

  function formatDayAndTime(date: DateInput, now: DateInput): string {
    return `${formatDay(date, now)}, ${formatTime(date)}`;
  }

  /** A `date` later than `now` reads as the present. */
  function formatTimeAgo(date: DateInput, now: DateInput): string {
    const minuteCount = differenceInMinutes(now, date);
    const dayCount = differenceInCalendarDays(now, date);
    if (minuteCount < 1) {
      return t('time.now');
    }
    if (minuteCount < MINUTES_PER_HOUR) {
      return t('time.minutesAgo', {count: minuteCount});
    }
    if (minuteCount < MINUTES_PER_DAY) {
      return t('time.hoursAgo', {
        count: Math.floor(minuteCount / MINUTES_PER_HOUR),
      });
    }
    return dayCount > 1 && dayCount < DAYS_PER_WEEK
      ? t('time.daysAgo', {count: dayCount})
      : formatDayInline(date, now);
  }

  return {
    formatTime,
    formatDate,
    formatMonth,
    formatDay,
    formatDayInline,
    formatDayAndTime,
    formatTimeAgo,
  };
}
