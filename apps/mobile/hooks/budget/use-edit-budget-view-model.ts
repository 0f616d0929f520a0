import { getBudgetStatus, getEffectiveBudget } from '@tallypaw/domain/budget/effective-budget';
import type { YearMonth } from '@tallypaw/domain/calendar/dates';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import { summarizeSpending } from '@tallypaw/domain/spending/summarize-spending';

import { useReportSource, type ReportSource } from '@/hooks/reports/use-report-source';

import type { InitialLimits } from './use-limits-form';

interface EditBudgetViewModel {
  source: ReportSource;
  /** Null while the limits cannot be shown in the user's currency, since saving would drop them. */
  initialLimits: InitialLimits | null;
  missingCurrencies: CurrencyCode[];
}

export function useEditBudgetViewModel(scope: LedgerScope, month: YearMonth): EditBudgetViewModel {
  const source = useReportSource(scope, { firstMonth: month, lastMonth: month });
  const { target } = source.context;
  const budget = getEffectiveBudget(source.ledger.budgets, month);
  const status = getBudgetStatus(budget, summarizeSpending([], target), target);
  const { missingCurrencies } = status;
  if (source.status !== 'ready' || missingCurrencies.length > 0) {
    return { source, initialLimits: null, missingCurrencies };
  }

  const activeIds = source.ledger.categories
    .filter(({ isArchived }) => !isArchived)
    .map(({ id }) => id);
  const initialLimits = {
    overallLimitMinor: status.hasOverallLimit ? (status.overall?.limitMinor ?? null) : null,
    rows: [...new Set([...activeIds, ...status.categories.keys()])].map((categoryId) => ({
      categoryId,
      limitMinor: status.categories.get(categoryId)?.limitMinor ?? 0,
    })),
  };
  return { source, initialLimits, missingCurrencies };
}
