import { getMonthOf, shiftMonth, type IsoDate, type YearMonth } from '../calendar/dates';
import type { ConversionTarget } from '../money/conversion';
import type { EntriesByMonth } from '../spending/ledger';

const FREE_PAST_MONTH_COUNT = 12;

/** What every report is computed from. */
export interface ReportContext {
  entriesByMonth: EntriesByMonth;
  target: ConversionTarget;
  today: IsoDate;
  isPremium: boolean;
}

/** Free reports cover the current month and the 12 before it. */
export function isMonthLocked(
  month: YearMonth,
  { today, isPremium }: Pick<ReportContext, 'today' | 'isPremium'>,
): boolean {
  return !isPremium && month < shiftMonth(getMonthOf(today), -FREE_PAST_MONTH_COUNT);
}
