import { set } from 'date-fns/set';

import { formatIsoDate, parseIsoDate, shiftDate, type IsoDate } from '../calendar/dates';
import type { Personality } from '../documents/pet';
import { getLineOfDay, VOICES } from './voices/voices';

/** iOS keeps at most 64 pending notifications, and each voice has this many lines. */
export const REMINDER_DAY_COUNT = 30;

export const DEFAULT_REMINDER_TIME = '20:00';

interface ReminderSettings {
  /** `HH:mm` in local time. */
  reminderTime: string;
  personality: Personality;
  loggedDays: readonly IsoDate[];
}

export interface PlannedReminder {
  time: Date;
  text: string;
}

/**
 * Plans one reminder per day, without past times and logged days. Each time is set on its own
 * local date, so it stays at the same wall-clock time across a daylight-saving change.
 */
export function planReminders(
  { reminderTime, personality, loggedDays }: ReminderSettings,
  now: Date,
): PlannedReminder[] {
  const [hours, minutes] = reminderTime.split(':').map(Number);
  const today = formatIsoDate(now);

  return Array.from({ length: REMINDER_DAY_COUNT + 1 }, (_, index) => shiftDate(today, index))
    .filter((date) => !loggedDays.includes(date))
    .map((date) => ({
      time: set(parseIsoDate(date), { hours, minutes }),
      text: getLineOfDay(VOICES[personality].reminders, date),
    }))
    .filter(({ time }) => time > now)
    .slice(0, REMINDER_DAY_COUNT);
}
