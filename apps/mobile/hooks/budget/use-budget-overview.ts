import { getBudgetOverview, type BudgetOverview } from '@tallypaw/domain/budget/budget-overview';
import type { YearMonth } from '@tallypaw/domain/calendar/dates';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';

import { useAccount } from '@/hooks/account/use-account';
import { useReportSource, type ReportSource } from '@/hooks/reports/use-report-source';

/** Returns one month's budget figures. `overview` is null until `source.status` is `ready`. */
export function useBudgetOverview(
  scope: LedgerScope,
  month: YearMonth,
): { source: ReportSource; overview: BudgetOverview | null } {
  const source = useReportSource(scope, { firstMonth: month, lastMonth: month });
  const ownRules = useAccount((state) => state.recurringRules);
  const householdId = useAccount((state) => state.profile.householdId);
  if (source.status !== 'ready') return { source, overview: null };

  const { today, target } = source.context;
  const recurringRules = ownRules.filter(
    (rule) => scope === 'mine' || rule.householdId === householdId,
  );
  const overview = getBudgetOverview({
    ledger: source.ledger,
    recurringRules,
    month,
    today,
    target,
  });
  return { source, overview };
}
