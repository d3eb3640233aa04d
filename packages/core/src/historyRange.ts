import type { LocalDate } from './apiTypes';
import { addLocalDays, DEFAULT_TIME_ZONE, getLocalDate, type Instant } from './dates';

export const MAX_HISTORY_DAYS = 365;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export type HistoryRange = { kind: 'preset'; dayCount: number } | ({ kind: 'custom' } & DateRange);

export const DEFAULT_HISTORY_RANGE = { kind: 'preset', dayCount: 30 } as const satisfies HistoryRange;

export function resolveRange(range: HistoryRange, now: Instant): DateRange {
  if (range.kind === 'custom') return { from: range.from, to: range.to };
  const today = getLocalDate(now, DEFAULT_TIME_ZONE);
  return { from: addLocalDays(today, 1 - range.dayCount), to: today };
}

/** Returns the query parameters for `range`. A preset omits `to`, so that it never hides a new booking. */
export function getRangeParams(range: HistoryRange, now: Instant): Partial<DateRange> {
  const { from, to } = resolveRange(range, now);
  if (range.kind === 'custom') return { from, to };
  // The server applies the default range itself, which also works when the phone's clock is wrong.
  return range.dayCount === DEFAULT_HISTORY_RANGE.dayCount ? {} : { from };
}
