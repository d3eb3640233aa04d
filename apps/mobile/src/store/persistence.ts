import type { Reducer } from '@reduxjs/toolkit';
import { createTransform, persistReducer, type PersistConfig, type WebStorage } from 'redux-persist';

import type { CachedBookingList } from './historySlice';

/** To change the shape of a persisted slice, increment this and pass a `migrate` function to persistSlice. */
const PERSISTED_STATE_VERSION = 1;

// About 400 KB. Android cannot read back an AsyncStorage value over 2 MB.
const MAX_PERSISTED_BOOKINGS = 500;

function truncateBookingList(list: CachedBookingList | null): CachedBookingList | null {
  if (!list || list.bookings.length <= MAX_PERSISTED_BOOKINGS) return list;
  return { ...list, bookings: list.bookings.slice(0, MAX_PERSISTED_BOOKINGS), nextCursor: null, isTruncated: true };
}

export const bookingListTransform = createTransform(truncateBookingList, null, { whitelist: ['list'] });

/** Persists a slice under a key of its own, so that one unreadable value cannot take the others with it. */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  storage: WebStorage,
  options: Pick<PersistConfig<State>, 'transforms' | 'migrate'> = {},
) {
  // With the default timeout of 5 s, a slow read would start from the initial state and overwrite the stored one.
  const config = { key: slice.name, version: PERSISTED_STATE_VERSION, storage, timeout: 0, ...options };
  return persistReducer(config, slice.reducer);
}
