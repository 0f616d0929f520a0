import { formatIsoDate, type IsoDate } from '../calendar/dates';
import type { Personality } from '../documents/pet';
import type { Profile } from '../documents/profile';
import type { Tone } from '../documents/reply';
import { getStreakDays } from './progress';
import { getLineOfDay, VOICES } from './voices/voices';

const SLEEP_START_HOUR = 23;
const SLEEP_END_HOUR = 6;
const AWAKE_DURATION_MS = 10 * 60_000;

interface Speech {
  text: string;
  tone: Tone;
}

/** The pet sleeps at night, except shortly after `lastActivityTime`, an entry or a touch. */
export function isPetAsleep(now: Date, lastActivityTime: number): boolean {
  const isNight = now.getHours() >= SLEEP_START_HOUR || now.getHours() < SLEEP_END_HOUR;
  return isNight && now.getTime() - lastActivityTime > AWAKE_DURATION_MS;
}

/** Returns what the pet says on Home. A reply is repeated only on the day it was given. */
export function getHomeSpeech(
  { loggedDays, latestReply }: Pick<Profile, 'loggedDays' | 'latestReply'>,
  personality: Personality,
  today: IsoDate,
): Speech {
  const voice = VOICES[personality];

  if (loggedDays.length === 0) return { text: voice.firstLogRequest, tone: 'neutral' };
  if (latestReply !== null && formatIsoDate(new Date(latestReply.createdAt)) === today) {
    return { text: latestReply.text, tone: latestReply.tone };
  }
  if (getStreakDays(loggedDays, today) === 0) return { text: voice.lapsedStreak, tone: 'neutral' };
  return { text: getLineOfDay(voice.greetings, today), tone: 'neutral' };
}
