import { useCallback } from 'react';

import { useQuery } from '../../hooks/useQuery';
import type { StackScreenProps } from '../../navigation/types';
import { refreshBooking } from '../../store/bookingThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCachedBooking } from '../../store/selectors';
import { selectCachedTrip } from '../../store/tripsSlice';
import { refreshTrip } from '../../store/tripThunks';

export function useTrip({ navigation, route }: StackScreenProps<'Trip'>) {
  const dispatch = useAppDispatch();
  const { taxpayerId, tripId, bookingId } = route.params;
  const cachedTrip = useAppSelector((state) => {
    const alertBooking = bookingId ? selectCachedBooking(state, bookingId) : undefined;
    return selectCachedTrip(state, tripId ?? alertBooking?.tripId);
  });

  const query = useQuery(
    useCallback(
      async (signal) => {
        if (tripId) {
          await dispatch(refreshTrip({ tripId, taxpayerId }, signal));
        } else if (bookingId) {
          const booking = await dispatch(refreshBooking({ bookingId, taxpayerId }, signal));
          // The new parameter starts the query again.
          navigation.setParams({ tripId: booking.tripId });
        }
      },
      [bookingId, dispatch, navigation, taxpayerId, tripId],
    ),
  );

  return { cachedTrip, query };
}
