import {
  getMonthOf,
  getMonthRange,
  shiftMonth,
  type DateRange,
  type IsoDate,
  type YearMonth,
} from './dates';

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export type RangePresetName = (typeof RANGE_PRESETS)[number];

export function getYearRange(month: YearMonth): DateRange {
  const year = month.slice(0, 4);
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

export function getPresetRange(preset: RangePresetName, today: IsoDate): DateRange {
  const month = getMonthOf(today);
  switch (preset) {
    case 'thisMonth':
      return getMonthRange(month);
    case 'lastMonth':
      return getMonthRange(shiftMonth(month, -1));
    case 'thisYear':
      return getYearRange(month);
    case 'lastYear':
      return getYearRange(shiftMonth(month, -12));
  }
}

export function findRangePreset(range: DateRange, today: IsoDate): RangePresetName | undefined {
  return RANGE_PRESETS.find((preset) => {
    const { start, end } = getPresetRange(preset, today);
    return start === range.start && end === range.end;
  });
}
