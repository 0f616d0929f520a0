import { millisecondsInDay } from 'date-fns/constants';

import { shiftDate, type IsoDate } from '../calendar/dates';
import type { Stage } from './forms';

export const ENTRY_XP = 10;
export const DAILY_BONUS_XP = 20;
export const FEEDING_XP = 5;

/** The XP at which each stage begins. */
export const STAGE_THRESHOLDS: Record<Stage, number> = { 0: 0, 1: 100, 2: 400, 3: 1000, 4: 2500 };

export function getStageForXp(xp: number): Stage {
  return ([4, 3, 2, 1] as const).find((stage) => xp >= STAGE_THRESHOLDS[stage]) ?? 0;
}

/**
 * Counts the consecutive days that end the sorted `loggedDays`, or 0 when the last is before
 * yesterday. The last day can be after `today` following travel west.
 */
export function getStreakDays(loggedDays: readonly IsoDate[], today: IsoDate): number {
  const lastDay = loggedDays.at(-1);
  if (lastDay === undefined || lastDay < shiftDate(today, -1)) return 0;

  // `Date.parse` reads a date as UTC, in which every day has the same length.
  const getDaysBeforeLast = (day = ''): number =>
    (Date.parse(lastDay) - Date.parse(day)) / millisecondsInDay;
  let streakDays = 1;
  while (getDaysBeforeLast(loggedDays.at(-1 - streakDays)) === streakDays) streakDays += 1;
  return streakDays;
}
