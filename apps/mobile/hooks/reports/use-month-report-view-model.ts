import { shiftMonth, type YearMonth } from '@tallypaw/domain/calendar/dates';
import {
  buildMonthReport,
  type CategoryReport,
  type MonthReport,
} from '@tallypaw/domain/reports/month-report';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import { useState } from 'react';

import { useReportSource, type ReportSource } from './use-report-source';

interface MonthReportViewModel {
  source: ReportSource;
  /** Null until `source.status` is `ready`. */
  report: MonthReport | null;
  selectedCategory: CategoryReport | undefined;
  selectCategory: (categoryId: string | null) => void;
}

export function useMonthReportViewModel(
  scope: LedgerScope,
  month: YearMonth,
): MonthReportViewModel {
  const baseMonth = shiftMonth(month, -1);
  const source = useReportSource(scope, { firstMonth: month, lastMonth: month, baseMonth });
  const [selectedId, selectCategory] = useState<string | null>(null);
  const report = source.status === 'ready' ? buildMonthReport(month, source.context) : null;
  const selectedCategory = report?.categories.find(
    ({ categoryId, share }) => categoryId === selectedId && share > 0,
  );
  return { source, report, selectedCategory, selectCategory };
}
