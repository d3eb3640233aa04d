import type { Instant } from '@arribo/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

const MAX_FRESH_AGE_MINUTES = 5;

/** True if data is old enough to be shown with its age even though no request has failed. */
export function isCacheStale(cachedAt: string, now: Instant): boolean {
  return differenceInMinutes(now, cachedAt) > MAX_FRESH_AGE_MINUTES;
}
