import {
  fillMissingDays,
  filterHistory,
  getValueChange,
  parseSnapshotDate,
  scaleAmounts,
} from '../../src/utils/valueHistory';

const buildSnapshot = (date, amount = '1.00') => ({date, amount});

test.each([
  ['week', 2],
  ['month', 4],
  ['year', 5],
  ['all', 6],
])('the range %s keeps the last %d snapshots', (range, expected) => {
  const history = [
    '2025-01-30',
    '2026-01-31',
    '2027-01-01',
    '2027-01-23',
    '2027-01-24',
    '2027-01-31',
  ].map(date => buildSnapshot(date));

  expect(filterHistory(history, range)).toHaveLength(expected);
});

test.each([
  ['0.10', '0.30', {direction: 'up', amount: '0.20', percent: 200}],
  ['80.00', '60.00', {direction: 'down', amount: '20.00', percent: 25}],
  ['5.00', '5.00', {direction: 'flat', amount: '0.00', percent: 0}],
  ['0.00', '5.00', {direction: 'up', amount: '5.00', percent: null}],
])('the change from %s to %s is exact', (first, last, expected) => {
  expect(getValueChange(first, last)).toEqual(expected);
});

test('a day without a snapshot repeats the previous snapshot', () => {
  const first = buildSnapshot('2027-01-01');
  const last = buildSnapshot('2027-01-04');

  expect(fillMissingDays([first, last])).toEqual([first, first, first, last]);
});

test('a constant value is drawn at half height', () => {
  const history = [buildSnapshot('2027-01-01'), buildSnapshot('2027-01-02')];

  expect(scaleAmounts(history)).toEqual([0.5, 0.5]);
});

test('a snapshot date is local midnight', () => {
  expect(parseSnapshotDate(buildSnapshot('2027-01-04'))).toEqual(
    new Date(2027, 0, 4),
  );
});
