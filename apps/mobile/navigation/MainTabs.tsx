import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AccountEffects } from '@/components/app/AccountEffects';
import { BudgetScreen } from '@/screens/budget/BudgetScreen';
import { EntriesScreen } from '@/screens/entries/EntriesScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { PetScreen } from '@/screens/pet/PetScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { darkColors, lightColors } from '@/theme/tokens';

import { getTabOptions } from './tab-options';

export const MainTabs = createBottomTabNavigator({
  layout: ({ children }) => <AccountEffects>{children}</AccountEffects>,
  screenOptions: ({ theme }) => ({
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarInactiveTintColor: (theme.dark ? darkColors : lightColors).secondaryText,
  }),
  screens: {
    Home: { screen: HomeScreen, options: getTabOptions('Home', 'home') },
    Entries: { screen: EntriesScreen, options: getTabOptions('Entries', 'entries') },
    Reports: { screen: ReportsScreen, options: getTabOptions('Reports', 'reports') },
    Budget: { screen: BudgetScreen, options: getTabOptions('Budget', 'budget') },
    Pet: { screen: PetScreen, options: getTabOptions('Pet', 'pet') },
  },
});
