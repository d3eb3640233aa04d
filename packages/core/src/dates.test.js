import { countDays, formatLocalTime, listMonthWeeks } from './dates';

test.each([
  ['2027-01-15T15:00:00Z', '12:00'],
  ['2027-07-15T15:00:00Z', '11:00'],
])('formatLocalTime follows daylight saving: %s is %s in Santiago', (instant, expectedTime) => {
  expect(formatLocalTime(Date.parse(instant), 'America/Santiago')).toBe(expectedTime);
});

test('countDays includes both ends', () => {
  expect(countDays('2027-03-10', '2027-03-31')).toBe(22);
});

test('listMonthWeeks starts on the Monday of the first week', () => {
  expect(listMonthWeeks('2027-04-20')[0][0]).toEqual({ date: '2027-03-29', isInMonth: false });
});
