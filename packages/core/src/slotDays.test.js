import { DEFAULT_TIME_ZONE } from './dates';
import { buildSlotDays } from './slotDays';
import { createSlot, parseLocalTime } from './testing/factories';

function buildDays(slots, context = {}) {
  return buildSlotDays(slots, {
    now: parseLocalTime('08:00'),
    timeZone: DEFAULT_TIME_ZONE,
    earliestReachableTime: parseLocalTime('12:00'),
    currentSlotId: null,
    ...context,
  });
}

test("the window is the terminal's today and the next six days", () => {
  const days = buildDays([], { now: parseLocalTime('22:30') });

  expect(days.map(({ date }) => date.slice(-2))).toEqual(['09', '10', '11', '12', '13', '14', '15']);
});

test.each([
  ['12:00', 'unreachable'],
  ['12:01', 'bookable'],
])('with an earliest reachable time of 12:00, a slot ending at %s is %s', (end, expectedAvailability) => {
  const [today] = buildDays([createSlot({ start: '10:00', end })]);

  expect(today.options[0].availability).toBe(expectedAvailability);
});

test('a full slot is left out', () => {
  const [today] = buildDays([createSlot({ booked: 5 })]);

  expect(today.options).toEqual([]);
});

test.each([
  ['closed', []],
  ['unreachable', [createSlot({ start: '08:00', end: '10:00' })]],
  ['full', [createSlot({ start: '08:00', end: '10:00' }), createSlot({ booked: 5 })]],
  ['bookable', [createSlot({ booked: 4 })]],
])('a day can be %s', (expectedStatus, slots) => {
  expect(buildDays(slots)[0].status).toBe(expectedStatus);
});

test('bookableRatio leaves out the capacity that the truck cannot reach', () => {
  const [today] = buildDays([createSlot({ start: '08:00', end: '10:00' }), createSlot({ booked: 3 })]);

  expect(today.bookableRatio).toBe(0.2);
});

describe("yesterday's slot from 22:00 to 02:00", () => {
  const slot = createSlot({ date: '2027-03-08', start: '22:00', end: '02:00', endDate: '2027-03-09' });

  test('is listed first under today while it runs', () => {
    const [today] = buildDays([slot, createSlot()], { now: parseLocalTime('01:59') });

    expect(today.options[0]).toMatchObject({ slot, startedYesterday: true });
  });

  test('is left out once it has ended', () => {
    const [today] = buildDays([slot], { now: parseLocalTime('02:00') });

    expect(today.options).toEqual([]);
  });
});
