import { getAssignedBooking, getSlotPhase, type Booking } from '@arribo/core';

import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectCachedTrips, selectRecentSearches } from '../../store/tripsSlice';

export interface SavedSlot {
  booking: Booking;
  taxpayerId: string;
}

/** Returns the cached trips' assigned slots that have not ended: the recent searches' soonest, and the rest in order. */
export function useSavedSlots(): { nextSlot: SavedSlot | undefined; otherSlots: SavedSlot[] } {
  const now = useNow();
  const recentSearches = useAppSelector(selectRecentSearches);
  const savedSlots = useAppSelector(selectCachedTrips)
    .flatMap((cachedTrip) => {
      const booking = getAssignedBooking(cachedTrip);
      return booking && getSlotPhase(booking.slot, now) !== 'ended'
        ? { booking, taxpayerId: cachedTrip.taxpayerId }
        : [];
    })
    .sort((first, second) => Date.parse(first.booking.slot.startsAt) - Date.parse(second.booking.slot.startsAt));

  const nextSlot = savedSlots.find(({ booking }) => recentSearches.some(({ tripId }) => tripId === booking.tripId));
  return { nextSlot, otherSlots: savedSlots.filter((savedSlot) => savedSlot !== nextSlot) };
}
