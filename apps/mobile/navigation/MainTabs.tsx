import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { PetEffects } from '@/components/pet/PetEffects';
import { EntriesScreen } from '@/screens/entries/EntriesScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { PetScreen } from '@/screens/pet/PetScreen';
import { darkColors, lightColors } from '@/theme/tokens';

import { getTabOptions } from './tab-options';

export const MainTabs = createBottomTabNavigator({
  layout: ({ children }) => (
    <>
      {children}
      <PetEffects />
    </>
  ),
  screenOptions: ({ theme }) => ({
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarInactiveTintColor: (theme.dark ? darkColors : lightColors).secondaryText,
  }),
  screens: {
    Home: { screen: HomeScreen, options: getTabOptions('Home', 'home') },
    Entries: { screen: EntriesScreen, options: getTabOptions('Entries', 'entries') },
    Pet: { screen: PetScreen, options: getTabOptions('Pet', 'pet') },
  },
});
