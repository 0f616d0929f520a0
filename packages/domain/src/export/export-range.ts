import {
  getMonthOf,
  getMonthRange,
  shiftMonth,
  type DateRange,
  type IsoDate,
  type YearMonth,
} from '../calendar/dates';
import { MAX_PDF_ENTRY_COUNT } from './pdf-document';

export const EXPORT_FORMATS = ['csv', 'pdf'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface RangePreset {
  name: 'thisMonth' | 'lastMonth' | 'thisYear' | 'lastYear' | 'everything';
  range: DateRange;
}

export function getYearRange(month: YearMonth): DateRange {
  const year = month.slice(0, 4);
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

/** `entryMonths` lists the months that hold entries, newest first. It is empty when unknown. */
export function listRangePresets(today: IsoDate, entryMonths: readonly YearMonth[]): RangePreset[] {
  const month = getMonthOf(today);
  const presets: RangePreset[] = [
    { name: 'thisMonth', range: getMonthRange(month) },
    { name: 'lastMonth', range: getMonthRange(shiftMonth(month, -1)) },
    { name: 'thisYear', range: getYearRange(month) },
    { name: 'lastYear', range: getYearRange(shiftMonth(month, -12)) },
  ];
  const [newestMonth] = entryMonths;
  const oldestMonth = entryMonths[entryMonths.length - 1];
  if (newestMonth === undefined || oldestMonth === undefined) return presets;
  const range = { start: getMonthRange(oldestMonth).start, end: getMonthRange(newestMonth).end };
  return [...presets, { name: 'everything', range }];
}

/** Returns why `entryCount` entries cannot be exported in `format`, or null when they can. */
export function findSizeProblem(
  entryCount: number,
  format: ExportFormat,
): 'empty' | 'tooLong' | null {
  if (entryCount === 0) return 'empty';
  return format === 'pdf' && entryCount > MAX_PDF_ENTRY_COUNT ? 'tooLong' : null;
}
