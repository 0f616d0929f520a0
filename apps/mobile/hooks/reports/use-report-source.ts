import { useNavigation } from '@react-navigation/native';
import { getMonthRange, type DateRange, type YearMonth } from '@tallypaw/domain/calendar/dates';
import { listMemberTotals, type MemberTotal } from '@tallypaw/domain/reports/member-totals';
import { isMonthLocked, type ReportContext } from '@tallypaw/domain/reports/report-context';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';

import { useIsPremium, useProfile, useToday } from '@/hooks/account/use-account';
import { useLedger, type LedgerView } from '@/hooks/account/use-ledger';

import { useCategoryLookup, type GetCategory } from './use-category-lookup';

interface ReportMonths {
  /** The months that the report shows. */
  firstMonth: YearMonth;
  lastMonth: YearMonth;
  /** The earliest month that it is compared with. */
  baseMonth?: YearMonth;
}

export interface ReportSource {
  /** `locked` means that a shown month needs Premium. */
  status: LedgerView['status'] | 'locked';
  ledger: LedgerView;
  context: ReportContext;
  getCategory: GetCategory;
  /** Empty outside the household scope. */
  getMemberTotals: (month: YearMonth) => MemberTotal[];
  openEntries: (categoryId: string, range: DateRange) => void;
}

/** Loads what a report or the budget needs for its months in `scope`. */
export function useReportSource(
  scope: LedgerScope,
  { firstMonth, lastMonth, baseMonth = firstMonth }: ReportMonths,
): ReportSource {
  const navigation = useNavigation();
  const target = useProfile();
  const today = useToday();
  const isPremium = useIsPremium();
  const ledger = useLedger(scope, {
    start: getMonthRange(baseMonth).start,
    end: getMonthRange(lastMonth).end,
  });
  const { entriesByMonth } = ledger;
  const context = { entriesByMonth, target, today, isPremium };

  return {
    status: isMonthLocked(firstMonth, context) ? 'locked' : ledger.status,
    ledger,
    context,
    getCategory: useCategoryLookup(ledger.categories),
    getMemberTotals: (month) =>
      scope === 'household' ? listMemberTotals(entriesByMonth[month] ?? [], target) : [],
    openEntries: (categoryId, range) =>
      navigation.navigate('FilteredEntries', { categoryId, range, scope }),
  };
}
