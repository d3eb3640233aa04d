import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameMonth } from 'date-fns/isSameMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import type { LocalDate } from './apiTypes';

/** The zone of times that belong to no particular terminal. */
export const DEFAULT_TIME_ZONE = 'America/Argentina/Buenos_Aires';

const LOCAL_DATE_FORMAT = 'yyyy-MM-dd';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  return formatInTimeZone(instant, timeZone, LOCAL_DATE_FORMAT);
}

export function formatLocalTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'HH:mm');
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return lightFormat(addDays(parseISO(date), dayCount), LOCAL_DATE_FORMAT);
}

export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return lightFormat(addMonths(parseISO(date), monthCount), LOCAL_DATE_FORMAT);
}

/** Counts the days from `from` to `to`, both included. */
export function countDays(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
}

/** Returns the calendar page of the month of `date`: always six weeks, Monday first, so its height is constant. */
export function listMonthWeeks(date: LocalDate): { date: LocalDate; isInMonth: boolean }[][] {
  const month = startOfMonth(parseISO(date));
  return Array.from({ length: 6 }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => {
      const day = addDays(startOfISOWeek(month), weekIndex * 7 + dayIndex);
      return { date: lightFormat(day, LOCAL_DATE_FORMAT), isInMonth: isSameMonth(day, month) };
    }),
  );
}
