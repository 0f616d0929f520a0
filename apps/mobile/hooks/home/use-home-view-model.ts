import { useNavigation } from '@react-navigation/native';
import { getMonthOf, getMonthRange, shiftMonth } from '@tallypaw/domain/calendar/dates';
import type { Category } from '@tallypaw/domain/documents/category';
import type { Entry } from '@tallypaw/domain/documents/entry';

import { useAccount, useAccountSession, useToday } from '@/hooks/account/use-account';
import { type LedgerView, useLedger } from '@/hooks/account/use-ledger';
import { useOpenEntry } from '@/hooks/entries/use-open-entry';
import { useDateFormat } from '@/hooks/ui/use-date-format';

const RECENT_ENTRY_COUNT = 5;

interface RecentEntry {
  entry: Entry;
  category: Category | undefined;
  dayLabel: string;
}

interface HomeViewModel {
  petName: string;
  hasEntries: boolean;
  recentEntries: RecentEntry[];
  recentStatus: LedgerView['status'];
  retryRecent: () => void;
  refreshAccount: () => Promise<boolean>;
  openSettings: () => void;
  openEntries: () => void;
  openEntry: (entry: Entry) => void;
}

export function useHomeViewModel(): HomeViewModel {
  const navigation = useNavigation();
  const session = useAccountSession();
  const openEntry = useOpenEntry();
  const today = useToday();
  const { formatShortDay } = useDateFormat();
  const petName = useAccount((state) => state.activePet.name);
  const latestEntryMonth = useAccount((state) => state.entryMonths[0]);
  const lastMonth = latestEntryMonth ?? getMonthOf(today);
  const ledger = useLedger('mine', {
    start: getMonthRange(shiftMonth(lastMonth, -1)).start,
    end: getMonthRange(lastMonth).end,
  });

  return {
    petName,
    hasEntries: latestEntryMonth !== undefined,
    recentEntries: ledger.entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => ({
      entry,
      category: ledger.categories.find(({ id }) => id === entry.categoryId),
      dayLabel: formatShortDay(entry.date, today),
    })),
    recentStatus: ledger.status,
    retryRecent: ledger.retry,
    refreshAccount: () => session.sync(),
    openSettings: () => navigation.navigate('Settings'),
    openEntries: () => navigation.navigate('Tabs', { screen: 'Entries' }),
    openEntry,
  };
}
