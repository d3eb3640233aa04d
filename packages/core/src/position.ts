import { millisecondsInMinute } from 'date-fns/constants';

import type { Instant } from './dates';

export const MIN_KM_REMAINING = 1;
export const MAX_KM_REMAINING = 3000;
const ORIGIN_TRAVEL_MINUTES = 30;

export type Position =
  { positionMode: 'origin'; kmRemaining: null } | { positionMode: 'en_route'; kmRemaining: number };

/** Returns a whole number of kilometres within the limits, or null. Accepts "1.200" and "240 km". */
export function parseKmRemaining(input: string): number | null {
  const match = /^(\d+|[1-9][., ]\d{3})\s*(km)?$/i.exec(input.trim());
  if (!match) return null;
  const kmRemaining = Number(match[0].replace(/\D/g, ''));
  return kmRemaining >= MIN_KM_REMAINING && kmRemaining <= MAX_KM_REMAINING ? kmRemaining : null;
}

export function calculateTravelMinutes(position: Position, avgSpeedKmh: number): number {
  if (position.positionMode === 'origin') return ORIGIN_TRAVEL_MINUTES;
  // Dividing first would turn 31 km at 60 km/h into 31.000000000000004 minutes.
  return Math.ceil((position.kmRemaining * 60) / avgSpeedKmh);
}

export function calculateEarliestReachableTime(now: Instant, position: Position, avgSpeedKmh: number): Instant {
  return now + calculateTravelMinutes(position, avgSpeedKmh) * millisecondsInMinute;
}
