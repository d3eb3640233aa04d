import type { LocalDate, Slot } from './apiTypes';
import { addLocalDays, getLocalDate, type Instant } from './dates';

const BOOKING_WINDOW_DAYS = 7;

export interface SlotOption {
  slot: Slot;
  availability: 'bookable' | 'unreachable' | 'current';
  remainingCapacity: number;
  startedYesterday: boolean;
}

export interface SlotDay {
  date: LocalDate;
  /** In order of start. Full slots are left out, except the trip's own. */
  options: SlotOption[];
  /** "closed" has no slots, "unreachable" has none that the truck can reach, and "full" has no room in those it can. */
  status: 'bookable' | 'full' | 'unreachable' | 'closed';
  /** The bookable share of the day's capacity, from 0 to 1. */
  bookableRatio: number;
}

interface SlotContext {
  now: Instant;
  timeZone: string;
  earliestReachableTime: Instant;
  currentSlotId: string | null;
}

export function isSlotReachable(slot: Slot, earliestReachableTime: Instant): boolean {
  return Date.parse(slot.endsAt) > earliestReachableTime;
}

export function formatSlotTimes(slot: Slot): string {
  return `${slot.start}–${slot.end}`;
}

/** Groups `slots`, which are in order of start, into the days of the booking window. */
export function buildSlotDays(slots: Slot[], context: SlotContext): SlotDay[] {
  const today = getLocalDate(context.now, context.timeZone);
  const overnightSlots = slots.filter((slot) => slot.date < today && Date.parse(slot.endsAt) > context.now);
  return Array.from({ length: BOOKING_WINDOW_DAYS }, (_, dayIndex) => {
    const date = addLocalDays(today, dayIndex);
    const daySlots = slots.filter((slot) => slot.date === date);
    return buildSlotDay(date, date === today ? [...overnightSlots, ...daySlots] : daySlots, context);
  });
}

function buildSlotDay(date: LocalDate, slots: Slot[], context: SlotContext): SlotDay {
  const options = slots
    .map((slot) => ({
      slot,
      availability: getAvailability(slot, context),
      remainingCapacity: slot.capacity - slot.booked,
      startedYesterday: slot.date < date,
    }))
    .filter((option) => option.remainingCapacity > 0 || option.availability === 'current');
  const totalCapacity = slots.reduce((total, slot) => total + slot.capacity, 0);
  const bookableCapacity = options
    .filter((option) => option.availability === 'bookable')
    .reduce((total, option) => total + option.remainingCapacity, 0);

  if (bookableCapacity > 0) {
    return { date, options, status: 'bookable', bookableRatio: bookableCapacity / totalCapacity };
  }
  return { date, options, status: getUnbookableStatus(slots, context), bookableRatio: 0 };
}

function getAvailability(slot: Slot, context: SlotContext): SlotOption['availability'] {
  if (slot.id === context.currentSlotId) return 'current';
  return isSlotReachable(slot, context.earliestReachableTime) ? 'bookable' : 'unreachable';
}

function getUnbookableStatus(slots: Slot[], context: SlotContext): SlotDay['status'] {
  if (slots.length === 0) return 'closed';
  return slots.some((slot) => isSlotReachable(slot, context.earliestReachableTime)) ? 'full' : 'unreachable';
}
