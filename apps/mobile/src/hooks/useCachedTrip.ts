import { useAppSelector } from '../store/hooks';
import { selectCachedTrip, type CachedTrip } from '../store/tripsSlice';

/** For screens that open from the Trip screen, which has cached the trip. */
export function useCachedTrip(tripId: string): CachedTrip {
  const cachedTrip = useAppSelector((state) => selectCachedTrip(state, tripId));
  if (!cachedTrip) throw new Error(`tripId ${tripId} is not in the cache`);
  return cachedTrip;
}
