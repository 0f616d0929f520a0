import { shiftDate, type IsoDate } from '../calendar/dates';

const MILESTONE_DAYS = [3, 7, 14, 21, 30, 50, 75];
const RECENT_DAY_COUNT = 7;

export interface StreakDay {
  date: IsoDate;
  isLogged: boolean;
}

/** After the early milestones, every hundredth day and every full year is one. */
export function isStreakMilestone(streakDays: number): boolean {
  if (streakDays === 0) return false;
  return MILESTONE_DAYS.includes(streakDays) || streakDays % 100 === 0 || streakDays % 365 === 0;
}

export function getNextMilestone(streakDays: number): number {
  let milestone = streakDays + 1;
  while (!isStreakMilestone(milestone)) milestone += 1;
  return milestone;
}

/** Lists the seven days that end with `today`, oldest first. */
export function listRecentDays(loggedDays: readonly IsoDate[], today: IsoDate): StreakDay[] {
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const date = shiftDate(today, index + 1 - RECENT_DAY_COUNT);
    return { date, isLogged: loggedDays.includes(date) };
  });
}
