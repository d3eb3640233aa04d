// Events that several slices handle.
import type { Booking } from '@arribo/core';
import { createAction } from '@reduxjs/toolkit';

/** The server sent these bookings. Each slice that holds a copy of one brings it up to date. */
export const bookingsReceived = createAction<Booking[]>('bookingsReceived');

export const cacheCleared = createAction('cacheCleared');
