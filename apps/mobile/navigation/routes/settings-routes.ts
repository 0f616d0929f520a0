import { CategoriesScreen } from '@/screens/categories/CategoriesScreen';
import { CategoryEditorScreen } from '@/screens/categories/CategoryEditorScreen';
import { ChooseCurrencyScreen } from '@/screens/currencies/ChooseCurrencyScreen';
import { CurrenciesScreen } from '@/screens/currencies/CurrenciesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SyncIssuesScreen } from '@/screens/sync/SyncIssuesScreen';

export const settingsRoutes = {
  Categories: CategoriesScreen,
  CategoryEditor: { screen: CategoryEditorScreen, options: { presentation: 'modal' } as const },
  ChooseCurrency: ChooseCurrencyScreen,
  Currencies: CurrenciesScreen,
  Settings: SettingsScreen,
  SyncIssues: SyncIssuesScreen,
};
