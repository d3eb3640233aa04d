import type { Instant } from '@arribo/core';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { getServerTime, selectClockOffsetMs } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';

function subscribeToClock(onTick: () => void) {
  const timer = setInterval(onTick, millisecondsInSecond);
  return () => clearInterval(timer);
}

/** Returns the start of the current minute on the server's clock, and re-renders when it changes. */
export function useNow(): Instant {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(getServerTime(clockOffsetMs) / millisecondsInMinute) * millisecondsInMinute,
  );
}
