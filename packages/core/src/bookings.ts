import { millisecondsInMinute } from 'date-fns/constants';

import type { Booking, Slot, TripDetails } from './apiTypes';
import type { Instant } from './dates';

const CANCELLATION_CUTOFF_MINUTES = 60;
export const MIN_CANCEL_NOTE_LENGTH = 5;
export const MAX_CANCEL_NOTE_LENGTH = 200;

type SlotPhase = 'upcoming' | 'inside_cutoff' | 'in_progress' | 'ended';

/** Returns the last instant at which a booking of `slot` can be cancelled. */
export function getCancellationCutoff(slot: Slot): Instant {
  return Date.parse(slot.startsAt) - CANCELLATION_CUTOFF_MINUTES * millisecondsInMinute;
}

export function getSlotPhase(slot: Slot, now: Instant): SlotPhase {
  if (now >= Date.parse(slot.endsAt)) return 'ended';
  if (now >= Date.parse(slot.startsAt)) return 'in_progress';
  return now > getCancellationCutoff(slot) ? 'inside_cutoff' : 'upcoming';
}

export function getAssignedBooking({ currentBooking }: Pick<TripDetails, 'currentBooking'>): Booking | null {
  return currentBooking?.status === 'assigned' ? currentBooking : null;
}

/** Counts characters as the server does: code points, in NFC, with whitespace collapsed. */
export function countNoteCharacters(note: string): number {
  return [...note.normalize('NFC').trim().replace(/\s+/g, ' ')].length;
}

/** Returns `cached` as it must be now, given that the server has sent `received`. */
export function reconcileBooking(cached: Booking, received: Booking): Booking {
  if (received.id === cached.id) {
    return Date.parse(received.updatedAt) > Date.parse(cached.updatedAt) ? received : cached;
  }
  // A trip has one assigned booking, and UUIDv7 ids sort by creation time.
  const isSuperseded = cached.status === 'assigned' && received.tripId === cached.tripId && received.id > cached.id;
  return isSuperseded ? { ...cached, status: 'replaced' } : cached;
}
