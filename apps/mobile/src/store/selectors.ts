import type { Booking, TripQuery } from '@arribo/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectSubscriptions } from './alertsSlice';
import type { RootState } from './store';
import { selectRecentSearches } from './tripsSlice';

/** The distinct numbers of the recent searches, newest first, followed by those of the alert subscriptions. */
export const selectKnownTaxpayerIds = createSelector(
  [selectRecentSearches, selectSubscriptions],
  (searches, subscriptions) => [...new Set([...searches, ...subscriptions].map(({ taxpayerId }) => taxpayerId))],
);

/** Returns the id of the cached trip that `query` would find. */
export function selectCachedTripId({ trips }: RootState, query: TripQuery): string | undefined {
  const search = trips.recentSearches.find(
    ({ taxpayerId, idValue }) => taxpayerId === query.taxpayerId && idValue === query.idValue,
  );
  const cachedTrip = trips.cachedTrips.find(
    ({ taxpayerId, trip }) => taxpayerId === query.taxpayerId && trip[query.idType] === query.idValue && trip.isOpen,
  );
  return cachedTrip?.trip.id ?? search?.tripId;
}

/** Returns the booking from whichever slice holds it; `bookingsReceived` keeps the copies equally recent. */
export function selectCachedBooking(state: RootState, bookingId: string): Booking | undefined {
  return (
    state.receipts.files[bookingId]?.latestBooking ??
    state.trips.cachedTrips.find(({ currentBooking }) => currentBooking?.id === bookingId)?.currentBooking ??
    state.history.list?.bookings.find(({ id }) => id === bookingId)
  );
}

export function selectHasCachedData({ trips, history, receipts }: RootState): boolean {
  return trips.cachedTrips.length > 0 || history.taxpayerId !== null || Object.keys(receipts.files).length > 0;
}
