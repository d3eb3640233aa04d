import type { Booking, BookingReference, CancelBookingRequest, CreateBookingRequest } from '@arribo/core';

import { bookingsReceived } from './actions';
import { prefetchReceipt } from './receiptThunks';
import type { AppThunk } from './store';

export function assignSlot(request: CreateBookingRequest): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const booking = await api.createBooking(request);
    dispatch(bookingsReceived([booking]));
    void dispatch(prefetchReceipt(booking, request.taxpayerId));
  };
}

export function cancelBooking(bookingId: string, request: CancelBookingRequest): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const booking = await api.cancelBooking(bookingId, request);
    dispatch(bookingsReceived([booking]));
    void dispatch(prefetchReceipt(booking, request.taxpayerId));
  };
}

export function refreshBooking(reference: BookingReference, signal: AbortSignal): AppThunk<Promise<Booking>> {
  return async (dispatch, _getState, { api }) => {
    const booking = await api.getBooking(reference, signal);
    dispatch(bookingsReceived([booking]));
    return booking;
  };
}
