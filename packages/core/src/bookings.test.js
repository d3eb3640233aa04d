import { countNoteCharacters, getSlotPhase, reconcileBooking } from './bookings';
import { createBooking, createId, createSlot, parseLocalTime } from './testing/factories';

test.each([
  ['13:00', 'upcoming'],
  ['13:01', 'inside_cutoff'],
  ['14:00', 'in_progress'],
  ['16:00', 'ended'],
])('at %s, a slot from 14:00 to 16:00 is %s', (time, expectedPhase) => {
  expect(getSlotPhase(createSlot(), parseLocalTime(time))).toBe(expectedPhase);
});

test.each([
  ['surrounding and repeated whitespace', '  a \n b ', 3],
  ['an emoji', '🚚', 1],
  ['a decomposed accent', 'n\u0303', 1],
])('countNoteCharacters handles %s', (_name, note, expectedCount) => {
  expect(countNoteCharacters(note)).toBe(expectedCount);
});

describe('reconcileBooking', () => {
  const assigned = createBooking();
  const cancelled = createBooking({ status: 'cancelled', updatedAt: '2027-03-09T11:00:00.001Z' });

  test('takes a newer copy', () => {
    expect(reconcileBooking(assigned, cancelled)).toBe(cancelled);
  });

  test('ignores an older copy', () => {
    expect(reconcileBooking(cancelled, assigned)).toBe(cancelled);
  });

  test('marks an assigned booking replaced when its trip has a later one', () => {
    expect(reconcileBooking(assigned, createBooking({ id: createId(2) })).status).toBe('replaced');
  });

  test('leaves a cancelled booking cancelled when its trip has a later one', () => {
    expect(reconcileBooking(cancelled, createBooking({ id: createId(2) }))).toBe(cancelled);
  });

  test("ignores another trip's booking", () => {
    expect(reconcileBooking(assigned, createBooking({ id: createId(2), tripId: createId(2) }))).toBe(assigned);
  });
});
