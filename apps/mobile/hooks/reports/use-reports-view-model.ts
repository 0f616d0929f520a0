import { useNavigation } from '@react-navigation/native';
import { getMonthRange } from '@tallypaw/domain/calendar/dates';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import { useState } from 'react';

import { useAccountSession } from '@/hooks/account/use-account';
import { useScope } from '@/hooks/household/use-scope';

import { useSelectedMonth, type MonthSelection } from './use-selected-month';

export const REPORT_TABS = ['month', 'year', 'compare'] as const;
type ReportTab = (typeof REPORT_TABS)[number];

interface ReportsViewModel {
  tab: ReportTab;
  setTab: (tab: ReportTab) => void;
  scope: LedgerScope;
  setScope: (scope: LedgerScope) => void;
  /** Shared by the Month and Compare tabs. */
  selection: MonthSelection;
  refresh: () => Promise<unknown>;
  openTips: () => void;
  openExport: () => void;
}

export function useReportsViewModel(): ReportsViewModel {
  const navigation = useNavigation();
  const session = useAccountSession();
  const [tab, setTab] = useState<ReportTab>('month');
  const [scope, setScope] = useScope();
  const selection = useSelectedMonth();

  return {
    tab,
    setTab,
    scope,
    setScope,
    selection,
    refresh: () => session.sync(),
    openTips: () => navigation.navigate('Tips'),
    openExport: () =>
      navigation.navigate('Export', { scope, range: getMonthRange(selection.month) }),
  };
}
