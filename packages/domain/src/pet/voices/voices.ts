import { countDaysBetween, type IsoDate } from '../../calendar/dates';
import type { Personality } from '../../documents/pet';
import { CHEERFUL_VOICE } from './cheerful';
import { INTUITIVE_VOICE } from './intuitive';
import { KIND_VOICE } from './kind';
import { LOGICAL_VOICE } from './logical';
import { STRICT_VOICE } from './strict';
import type { Voice } from './voice';

export const VOICES: Record<Personality, Voice> = {
  kind: KIND_VOICE,
  strict: STRICT_VOICE,
  intuitive: INTUITIVE_VOICE,
  logical: LOGICAL_VOICE,
  cheerful: CHEERFUL_VOICE,
};

export function getLineAt(lines: readonly string[], index: number): string {
  const line = lines[index];
  if (line === undefined) throw new RangeError(`index ${index} is outside ${lines.length} lines`);
  return line;
}

/** Rotates through `lines` by date, so consecutive days differ however often it is called. */
export function getLineOfDay(lines: readonly string[], date: IsoDate): string {
  return getLineAt(lines, countDaysBetween('1970-01-01', date) % lines.length);
}
