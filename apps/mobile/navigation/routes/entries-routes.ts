import { EntryDetailScreen } from '@/screens/entries/EntryDetailScreen';
import { FilteredEntriesScreen } from '@/screens/entries/FilteredEntriesScreen';
import { PartnerEntryScreen } from '@/screens/entries/PartnerEntryScreen';
import { RecurringEditorScreen } from '@/screens/recurring/RecurringEditorScreen';
import { RecurringScreen } from '@/screens/recurring/RecurringScreen';

export const entriesRoutes = {
  EntryDetail: EntryDetailScreen,
  FilteredEntries: FilteredEntriesScreen,
  PartnerEntry: PartnerEntryScreen,
  Recurring: RecurringScreen,
  RecurringEditor: { screen: RecurringEditorScreen, options: { presentation: 'modal' } as const },
};
