import { addLocalDays, formatLocalTime, getLocalDate, type Instant, type LocalDate } from '@arribo/core';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { useNow } from './useNow';

const DATE_PATTERNS = {
  weekday: 'EEE',
  weekdayInitial: 'EEEEE',
  dayOfMonth: 'd',
  dayAndMonth: 'd MMM',
  withWeekday: 'EEE d MMM',
  withYear: 'd MMM yyyy',
  monthAndYear: 'MMMM yyyy',
};

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns date formatters for the app's language and the current time. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const locale = i18n.language === 'es' ? es : enUS;

  function formatDate(date: LocalDate, pattern: keyof typeof DATE_PATTERNS = 'withWeekday'): string {
    return format(parseISO(date), DATE_PATTERNS[pattern], { locale });
  }

  /** Returns "today", "tomorrow" or "yesterday", or null for any other date. */
  function getRelativeDayName(date: LocalDate, timeZone: string): string | null {
    const today = getLocalDate(now, timeZone);
    if (date === today) return t('dates.today');
    if (date === addLocalDays(today, 1)) return t('dates.tomorrow');
    return date === addLocalDays(today, -1) ? t('dates.yesterday') : null;
  }

  function formatRelativeDate(date: LocalDate, timeZone: string): string {
    return getRelativeDayName(date, timeZone) ?? formatDate(date);
  }

  /** Formats the time of day in `timeZone`, after the date unless that is today. */
  function formatInstant(instant: Instant, timeZone: string): string {
    const date = getLocalDate(instant, timeZone);
    const time = formatLocalTime(instant, timeZone);
    return date === getLocalDate(now, timeZone) ? time : `${formatRelativeDate(date, timeZone)}, ${time}`;
  }

  return { formatDate, getRelativeDayName, formatRelativeDate, formatInstant };
}

/** Formats 90 as "1 h 30 min", and 3000 as "2 d 2 h". The unit symbols are the same in both languages. */
export function formatDuration(totalMinutes: number): string {
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = days > 0 ? 0 : totalMinutes % minutesInHour;
  return Object.entries({ d: days, h: hours, min: minutes })
    .filter(([, value]) => value > 0)
    .map(([unit, value]) => `${value} ${unit}`)
    .join(' ');
}
