import { shiftMonth, type YearMonth } from '@tallypaw/domain/calendar/dates';
import { buildMonthReport, type MonthReport } from '@tallypaw/domain/reports/month-report';
import {
  buildYearReport,
  getFirstReportMonth,
  type YearReport,
} from '@tallypaw/domain/reports/year-report';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/ui/use-date-format';

import { useReportSource, type ReportSource } from './use-report-source';
import { useSelectedMonth } from './use-selected-month';

interface YearReportViewModel {
  source: ReportSource;
  title: string;
  /** The 12 months and the selected one among them. Null until `source.status` is `ready`. */
  reports: { year: YearReport; month: MonthReport } | null;
  selectMonth: (month: YearMonth) => void;
  showEarlierYear: () => void;
  /** Undefined at the last 12 months. */
  showLaterYear: (() => void) | undefined;
}

export function useYearReportViewModel(scope: LedgerScope): YearReportViewModel {
  const { t } = useTranslation('reports');
  const { formatMonth } = useDateFormat();
  const { month: lastMonth, currentMonth, setMonth: setLastMonth } = useSelectedMonth();
  const [touchedMonth, selectMonth] = useState(lastMonth);
  const firstMonth = getFirstReportMonth(lastMonth);
  const baseMonth = shiftMonth(firstMonth, -1);
  const source = useReportSource(scope, { firstMonth, lastMonth, baseMonth });
  const selectedMonth =
    touchedMonth >= firstMonth && touchedMonth <= lastMonth ? touchedMonth : lastMonth;
  const isRecent = lastMonth === currentMonth;

  return {
    source,
    title: isRecent
      ? t('year.recent')
      : t('year.range', { first: formatMonth(firstMonth), last: formatMonth(lastMonth) }),
    reports:
      source.status === 'ready'
        ? {
            year: buildYearReport(lastMonth, source.context),
            month: buildMonthReport(selectedMonth, source.context),
          }
        : null,
    selectMonth,
    showEarlierYear: () => setLastMonth(shiftMonth(lastMonth, -12)),
    showLaterYear: isRecent ? undefined : () => setLastMonth(shiftMonth(lastMonth, 12)),
  };
}
