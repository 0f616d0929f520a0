import { shiftMonth, type YearMonth } from '@tallypaw/domain/calendar/dates';
import { compareMonths, type MonthComparison } from '@tallypaw/domain/reports/compare-months';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import { useState } from 'react';

import { useReportSource, type ReportSource } from './use-report-source';

const BASE_MONTH_OFFSETS = { previousMonth: -1, previousYear: -12 };
type ComparisonBase = keyof typeof BASE_MONTH_OFFSETS;

export const COMPARISON_BASES: readonly ComparisonBase[] = ['previousMonth', 'previousYear'];

interface CompareViewModel {
  source: ReportSource;
  base: ComparisonBase;
  setBase: (base: ComparisonBase) => void;
  /** Null until `source.status` is `ready`. */
  comparison: MonthComparison | null;
}

export function useCompareViewModel(scope: LedgerScope, month: YearMonth): CompareViewModel {
  const [base, setBase] = useState<ComparisonBase>('previousMonth');
  const baseMonth = shiftMonth(month, BASE_MONTH_OFFSETS[base]);
  const source = useReportSource(scope, { firstMonth: baseMonth, lastMonth: month });
  const comparison =
    source.status === 'ready' ? compareMonths(month, baseMonth, source.context) : null;
  return { source, base, setBase, comparison };
}
