import { useNavigation } from '@react-navigation/native';
import type { BudgetOverview } from '@tallypaw/domain/budget/budget-overview';
import type { LimitStatus } from '@tallypaw/domain/budget/effective-budget';
import { listCategoryShares, type CategoryShare } from '@tallypaw/domain/reports/category-shares';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';

import { useAccountSession } from '@/hooks/account/use-account';
import { useIsHouseholdOwner } from '@/hooks/household/use-members';
import { useScope } from '@/hooks/household/use-scope';
import type { ReportSource } from '@/hooks/reports/use-report-source';
import { useSelectedMonth, type MonthSelection } from '@/hooks/reports/use-selected-month';

import { useBudgetOverview } from './use-budget-overview';

interface BudgetViewModel {
  scope: LedgerScope;
  setScope: (scope: LedgerScope) => void;
  selection: MonthSelection;
  source: ReportSource;
  overview: BudgetOverview | null;
  /** The most used limit first. */
  limitedCategories: [categoryId: string, status: LimitStatus][];
  unlimitedCategories: CategoryShare[];
  /** False for a household's limits unless the user is its owner. */
  canEdit: boolean;
  /** AI build and Model budget read the user's own entries and set the current month's limits. */
  canGenerate: boolean;
  refresh: () => Promise<unknown>;
  openEditor: () => void;
  openBuilder: () => void;
  openModel: () => void;
}

function getUsedShare({ spentMinor, limitMinor }: LimitStatus): number {
  return spentMinor / limitMinor;
}

export function useBudgetViewModel(): BudgetViewModel {
  const navigation = useNavigation();
  const session = useAccountSession();
  const isHouseholdOwner = useIsHouseholdOwner();
  const [scope, setScope] = useScope();
  const selection = useSelectedMonth();
  const { month, currentMonth } = selection;
  const { source, overview } = useBudgetOverview(scope, month);

  return {
    scope,
    setScope,
    selection,
    source,
    overview,
    limitedCategories: [...(overview?.status.categories ?? [])].sort(
      ([, left], [, right]) => getUsedShare(right) - getUsedShare(left),
    ),
    unlimitedCategories: overview
      ? listCategoryShares(overview.summary).filter(
          ({ categoryId }) => !overview.status.categories.has(categoryId),
        )
      : [],
    canEdit: scope === 'mine' || isHouseholdOwner,
    canGenerate: scope === 'mine' && month === currentMonth,
    refresh: () => session.sync(),
    openEditor: () => navigation.navigate('EditBudget', { scope, month }),
    openBuilder: () => navigation.navigate('BuildBudget'),
    openModel: () => navigation.navigate('ModelBudget'),
  };
}
