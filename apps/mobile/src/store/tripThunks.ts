import {
  ApiError,
  getErrorCode,
  isOutcomeUnknown,
  type TripDetails,
  type TripQuery,
  type TripReference,
} from '@arribo/core';
import { v4 as createUuid } from 'uuid';

import { bookingsReceived } from './actions';
import { selectIsOnline, serverTimeReceived } from './deviceSlice';
import { prefetchReceipt } from './receiptThunks';
import { selectCachedTripId } from './selectors';
import type { AppThunk } from './store';
import { searchRecorded, tripReceived } from './tripsSlice';

function cacheTrip({ serverTime, ...details }: TripDetails, taxpayerId: string): AppThunk<void> {
  return (dispatch) => {
    dispatch(serverTimeReceived(serverTime));
    dispatch(tripReceived({ ...details, taxpayerId, cachedAt: serverTime }));
    if (!details.currentBooking) return;
    dispatch(bookingsReceived([details.currentBooking]));
    void dispatch(prefetchReceipt(details.currentBooking, taxpayerId));
  };
}

/** Asks the server for the trip. Without an answer it falls back to a cached trip that matches `query`. */
function findTripId(query: TripQuery): AppThunk<Promise<string>> {
  return async (dispatch, getState, { api }) => {
    try {
      if (!selectIsOnline(getState())) throw new ApiError('network_error');
      const details = await api.findTrip(query);
      dispatch(cacheTrip(details, query.taxpayerId));
      return details.trip.id;
    } catch (error) {
      const cachedTripId = selectCachedTripId(getState(), query);
      if (cachedTripId && isOutcomeUnknown(getErrorCode(error))) return cachedTripId;
      throw error;
    }
  };
}

export function searchTrip(query: TripQuery): AppThunk<Promise<TripReference>> {
  return async (dispatch) => {
    const tripId = await dispatch(findTripId(query));
    dispatch(searchRecorded({ ...query, id: createUuid(), searchedAt: new Date().toISOString(), tripId }));
    return { tripId, taxpayerId: query.taxpayerId };
  };
}

export function refreshTrip(reference: TripReference, signal: AbortSignal): AppThunk {
  return async (dispatch, _getState, { api }) => {
    dispatch(cacheTrip(await api.getTrip(reference, signal), reference.taxpayerId));
  };
}
