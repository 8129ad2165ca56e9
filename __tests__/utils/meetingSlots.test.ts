import fc from 'fast-check';
import {
  getDefaultMeetingTime,
  getMeetingSlots,
} from '../../src/utils/meetingSlots';

/** 1 March 2027 is a Monday. */
const getMarchTime = (day, hour) => new Date(2027, 2, day, hour).getTime();

test('a morning offers this evening, tomorrow and Saturday', () => {
  const expected = [
    getMarchTime(1, 18),
    getMarchTime(2, 18),
    getMarchTime(6, 12),
  ];

  expect(getMeetingSlots(getMarchTime(1, 9))).toEqual(expected);
});

test('this evening is dropped with less than two hours of notice', () => {
  const [actual] = getMeetingSlots(getMarchTime(1, 17));

  expect(actual).toBe(getMarchTime(2, 18));
});

test('the default time is always one of the slots', () => {
  const serverTimes = fc.integer({
    min: getMarchTime(1, 0),
    max: getMarchTime(366, 0),
  });

  fc.assert(
    fc.property(serverTimes, time => {
      expect(getMeetingSlots(time)).toContain(getDefaultMeetingTime(time));
    }),
    {seed: 1},
  );
});
