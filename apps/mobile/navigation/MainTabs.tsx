import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { PetScreen } from '@/screens/pet/PetScreen';

import { getTabOptions } from './tab-options';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Pet: { screen: PetScreen, options: () => getTabOptions('Pet', 'pet') },
  },
});
