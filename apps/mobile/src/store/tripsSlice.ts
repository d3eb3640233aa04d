import { reconcileBooking, type Booking, type TripDetails, type TripQuery } from '@arribo/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { bookingsReceived, cacheCleared } from './actions';

const MAX_RECENT_SEARCHES = 5;
// Beyond the trips of the recent searches: enough for a dispatcher's fleet.
const MAX_OTHER_CACHED_TRIPS = 45;

export interface RecentSearch extends TripQuery {
  id: string;
  searchedAt: string;
  tripId: string;
}

export interface CachedTrip extends Omit<TripDetails, 'serverTime'> {
  /** The number with which the trip was last fetched. */
  taxpayerId: string;
  cachedAt: string;
}

interface TripsState {
  /** Newest first. */
  recentSearches: RecentSearch[];
  /** Most recently fetched first. */
  cachedTrips: CachedTrip[];
}

const initialState: TripsState = { recentSearches: [], cachedTrips: [] };

function findCachedTrip(state: TripsState, tripId: string | undefined): CachedTrip | undefined {
  return state.cachedTrips.find(({ trip }) => trip.id === tripId);
}

function evictOldTrips(state: TripsState) {
  const evictedTrips = state.cachedTrips
    .filter(({ trip }) => !state.recentSearches.some(({ tripId }) => tripId === trip.id))
    .slice(MAX_OTHER_CACHED_TRIPS);
  state.cachedTrips = state.cachedTrips.filter((cachedTrip) => !evictedTrips.includes(cachedTrip));
}

function applyBooking(cachedTrip: CachedTrip, booking: Booking) {
  const { currentBooking } = cachedTrip;
  // UUIDv7 ids sort by creation time, and a trip's current booking is its latest.
  if (currentBooking && booking.id < currentBooking.id) return;
  cachedTrip.currentBooking = currentBooking?.id === booking.id ? reconcileBooking(currentBooking, booking) : booking;
  cachedTrip.trip.currentBookingId = booking.id;
  if (booking.status === 'completed') cachedTrip.trip.isOpen = false;
}

export const tripsSlice = createSlice({
  name: 'trips',
  initialState,
  reducers: {
    searchRecorded(state, { payload: search }: PayloadAction<RecentSearch>) {
      const otherSearches = state.recentSearches.filter(({ idValue }) => idValue !== search.idValue);
      state.recentSearches = [search, ...otherSearches].slice(0, MAX_RECENT_SEARCHES);
    },
    tripReceived(state, { payload: received }: PayloadAction<CachedTrip>) {
      state.cachedTrips = [received, ...state.cachedTrips.filter(({ trip }) => trip.id !== received.trip.id)];
      evictOldTrips(state);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(bookingsReceived, (state, { payload: bookings }) => {
        for (const booking of bookings) {
          const cachedTrip = findCachedTrip(state, booking.tripId);
          if (cachedTrip) applyBooking(cachedTrip, booking);
        }
      })
      .addCase(cacheCleared, () => initialState),
  selectors: {
    selectRecentSearches: (state) => state.recentSearches,
    selectCachedTrips: (state) => state.cachedTrips,
    selectCachedTrip: findCachedTrip,
  },
});

export const { searchRecorded, tripReceived } = tripsSlice.actions;
export const { selectRecentSearches, selectCachedTrips, selectCachedTrip } = tripsSlice.selectors;
