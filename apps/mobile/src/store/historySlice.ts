import {
  DEFAULT_HISTORY_RANGE,
  reconcileBooking,
  type Booking,
  type BookingPage,
  type HistoryRange,
} from '@arribo/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { bookingsReceived, cacheCleared } from './actions';
import { searchRecorded } from './tripsSlice';

export interface HistoryQuery {
  taxpayerId: string;
  range: HistoryRange;
}

export interface CachedBookingList extends HistoryQuery, Omit<BookingPage, 'serverTime'> {
  cachedAt: string;
  /** True if older bookings were dropped when the list was persisted. */
  isTruncated: boolean;
}

interface HistoryState {
  taxpayerId: string | null;
  range: HistoryRange;
  /** The last list fetched, which may belong to an earlier number or range. */
  list: CachedBookingList | null;
}

const initialState: HistoryState = { taxpayerId: null, range: DEFAULT_HISTORY_RANGE, list: null };

/**
 * Returns the bookings of `previous` that follow the refetched first page, so that a refetch keeps the reader's
 * scroll position. Returns none if one of them was still active, since its status may have changed.
 */
function getReusableBookings(previous: CachedBookingList, next: CachedBookingList): Booking[] {
  const isSameQuery = previous.taxpayerId === next.taxpayerId && previous.from === next.from && previous.to === next.to;
  const lastIndex = previous.bookings.findIndex(({ id }) => id === next.bookings.at(-1)?.id);
  if (!isSameQuery || previous.isTruncated || next.nextCursor === null || lastIndex === -1) return [];

  const olderBookings = previous.bookings.slice(lastIndex + 1);
  const hasActiveBooking = olderBookings.some(
    ({ status, slot }) => status === 'assigned' && Date.parse(slot.endsAt) > Date.parse(previous.cachedAt),
  );
  return hasActiveBooking ? [] : olderBookings;
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    historyTaxpayerChanged(state, { payload: taxpayerId }: PayloadAction<string>) {
      state.taxpayerId = taxpayerId;
    },
    historyRangeChanged(state, { payload: range }: PayloadAction<HistoryRange>) {
      state.range = range;
    },
    firstPageReceived(state, { payload }: PayloadAction<{ query: HistoryQuery; page: BookingPage }>) {
      const { serverTime, ...page } = payload.page;
      const previous = original(state)?.list;
      const next = { ...payload.query, ...page, cachedAt: serverTime, isTruncated: false };
      const olderBookings = previous ? getReusableBookings(previous, next) : [];
      state.list =
        previous && olderBookings.length > 0
          ? { ...next, bookings: [...next.bookings, ...olderBookings], nextCursor: previous.nextCursor }
          : next;
    },
    nextPageReceived({ list }, { payload: page }: PayloadAction<BookingPage>) {
      if (!list) return;
      list.bookings.push(...page.bookings);
      list.nextCursor = page.nextCursor;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(searchRecorded, (state, { payload: search }) => {
        state.taxpayerId = search.taxpayerId;
      })
      .addCase(bookingsReceived, ({ list }, { payload: bookings }) => {
        if (!list) return;
        const tripIds = new Set(bookings.map(({ tripId }) => tripId));
        // Reading the original avoids creating an Immer proxy for each of thousands of rows.
        original(list)?.bookings.forEach((cached, index) => {
          if (tripIds.has(cached.tripId)) list.bookings[index] = bookings.reduce(reconcileBooking, cached);
        });
      })
      .addCase(cacheCleared, () => initialState),
  selectors: {
    selectHistoryTaxpayerId: (state) => state.taxpayerId,
    selectHistoryRange: (state) => state.range,
    /** Never returns another taxpayer number's list. */
    selectHistoryList: ({ list, taxpayerId }) => (list?.taxpayerId === taxpayerId ? list : null),
  },
});

export const { historyTaxpayerChanged, historyRangeChanged, firstPageReceived, nextPageReceived } =
  historySlice.actions;
export const { selectHistoryTaxpayerId, selectHistoryRange, selectHistoryList } = historySlice.selectors;
