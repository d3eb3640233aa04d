import { applySlotUpdate } from './liveSlots';
import { createSlot } from './testing/factories';

const firstSlot = createSlot({ start: '12:00', end: '14:00' });
const secondSlot = createSlot();
const current = { slots: [firstSlot, secondSlot], serverTime: '2027-03-09T11:00:01Z' };
const laterTime = '2027-03-09T11:00:02Z';

test('a partial update replaces slots by id', () => {
  const changedSlot = { ...secondSlot, booked: 3 };

  const { slots } = applySlotUpdate(current, { slots: [changedSlot], serverTime: laterTime, isPartial: true });

  expect(slots).toEqual([firstSlot, changedSlot]);
});

test('a complete update replaces the list', () => {
  const { slots } = applySlotUpdate(current, { slots: [secondSlot], serverTime: laterTime, isPartial: false });

  expect(slots).toEqual([secondSlot]);
});

test('a complete update that is older than the list is ignored', () => {
  expect(applySlotUpdate(current, { slots: [], serverTime: '2027-03-09T11:00:00Z', isPartial: false })).toBe(current);
});
