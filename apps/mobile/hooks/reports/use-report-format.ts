import { getDayOfMonth, getMonthOf, type DateRange } from '@tallypaw/domain/calendar/dates';
import type { MonthComparison } from '@tallypaw/domain/reports/compare-months';
import type { Delta } from '@tallypaw/domain/reports/delta';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/ui/use-date-format';

interface ReportFormat {
  /** `20%`, or `<1%`, for a fraction of 1. */
  formatShare: (share: number) => string;
  /** `+6%`, `−12%`, `New` or `No change`. */
  formatDelta: (delta: Delta) => string;
  /** `February`, or `February 1–21` for one side of a partial comparison. */
  formatPeriod: (range: DateRange, comparison: MonthComparison) => string;
  /** `8% less than February 1–21`. */
  formatComparison: (comparison: MonthComparison) => string;
}

export function useReportFormat(): ReportFormat {
  const { t } = useTranslation('reports');
  const { formatMonthName } = useDateFormat();

  function formatPercent(percent: number): string {
    return percent < 1 ? t('tinyShare') : t('share', { percent });
  }

  function formatDeltaPercent(delta: Delta): string {
    return 'percent' in delta ? formatPercent(delta.percent) : '';
  }

  function formatDays(range: DateRange, isPartial: boolean): string {
    const month = formatMonthName(getMonthOf(range.start));
    const lastDay = getDayOfMonth(range.end);
    if (!isPartial) return month;
    return lastDay === 1 ? t('firstDay', { month }) : t('dayRange', { month, lastDay });
  }

  function formatPeriod(range: DateRange, comparison: MonthComparison): string {
    const period = formatDays(range, comparison.isPartial);
    const isSameMonthName =
      comparison.baseRange.start.slice(4) === comparison.currentRange.start.slice(4);
    return isSameMonthName
      ? t('periodWithYear', { period, year: range.start.slice(0, 4) })
      : period;
  }

  return {
    formatShare: (share) => formatPercent(Math.round(share * 100)),
    formatDelta: (delta) => t(`delta.${delta.kind}`, { percent: formatDeltaPercent(delta) }),
    formatPeriod,
    formatComparison: (comparison) =>
      t(`comparison.${comparison.delta.kind}`, {
        percent: formatDeltaPercent(comparison.delta),
        period: formatPeriod(comparison.baseRange, comparison),
      }),
  };
}
