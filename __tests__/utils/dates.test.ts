import {createI18n} from '../../src/i18n/createI18n';
import {createDateFormatters} from '../../src/utils/dates';

// Without an offset, these times are local in every time zone.
const NOW = '2026-03-11T12:00:00';
const formatters = createDateFormatters('es-ES', createI18n('es').t);

test.each([
  ['2026-03-11T18:00:00', 'Hoy, 18:00'],
  ['2026-03-12T00:05:00', 'Mañana, 0:05'],
  ['2026-03-10T23:59:00', 'Ayer, 23:59'],
  ['2026-03-14T12:00:00', 'Sábado, 12:00'],
  ['2026-03-18T12:00:00', '18 mar, 12:00'],
  ['2025-03-11T12:00:00', '11 mar 2025, 12:00'],
])('formatDayAndTime formats %s as %s', (date, expected) => {
  expect(formatters.formatDayAndTime(date, NOW)).toBe(expected);
});

test.each([
  ['2026-03-11T12:05:00', 'ahora'],
  ['2026-03-11T11:48:00', 'hace 12 min'],
  ['2026-03-11T09:00:00', 'hace 3 h'],
  ['2026-03-10T09:00:00', 'ayer'],
  ['2026-03-08T09:00:00', 'hace 3 días'],
  ['2026-02-01T09:00:00', '1 feb'],
])('formatTimeAgo formats %s as %s', (date, expected) => {
  expect(formatters.formatTimeAgo(date, NOW)).toBe(expected);
});
