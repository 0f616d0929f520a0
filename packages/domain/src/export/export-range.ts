import { getMonthRange, type DateRange, type IsoDate, type YearMonth } from '../calendar/dates';
import { getPresetRange, RANGE_PRESETS, type RangePresetName } from '../calendar/range-presets';

export interface RangePreset {
  name: RangePresetName | 'everything';
  range: DateRange;
}

/** `entryMonths` lists the months that hold entries, newest first. It is empty when unknown. */
export function listRangePresets(today: IsoDate, entryMonths: readonly YearMonth[]): RangePreset[] {
  const presets = RANGE_PRESETS.map((name) => ({ name, range: getPresetRange(name, today) }));
  const [newestMonth] = entryMonths;
  const oldestMonth = entryMonths.at(-1);
  if (newestMonth === undefined || oldestMonth === undefined) return presets;
  const range = { start: getMonthRange(oldestMonth).start, end: getMonthRange(newestMonth).end };
  return [...presets, { name: 'everything', range }];
}
