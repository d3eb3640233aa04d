import { getAssignedBooking, getSlotPhase, type Booking, type TripReference } from '@arribo/core';

import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectCachedTrips, selectRecentSearches } from '../../store/tripsSlice';

export interface AssignedTrip extends TripReference {
  booking: Booking;
  cachedAt: string;
}

/** Returns the cached trips whose assigned slot has not ended: the recent searches' soonest, and the rest in order. */
export function useAssignedTrips(): { nextTrip: AssignedTrip | undefined; otherTrips: AssignedTrip[] } {
  const now = useNow();
  const recentSearches = useAppSelector(selectRecentSearches);
  const assignedTrips = useAppSelector(selectCachedTrips)
    .flatMap((cachedTrip) => {
      const booking = getAssignedBooking(cachedTrip);
      if (!booking || getSlotPhase(booking.slot, now) === 'ended') return [];
      return { booking, tripId: booking.tripId, taxpayerId: cachedTrip.taxpayerId, cachedAt: cachedTrip.cachedAt };
    })
    .sort((first, second) => Date.parse(first.booking.slot.startsAt) - Date.parse(second.booking.slot.startsAt));

  const nextTrip = assignedTrips.find((trip) => recentSearches.some(({ tripId }) => tripId === trip.tripId));
  return { nextTrip, otherTrips: assignedTrips.filter((trip) => trip !== nextTrip) };
}
