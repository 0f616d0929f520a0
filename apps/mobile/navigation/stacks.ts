import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { MainTabs } from './MainTabs';
import { accountRoutes } from './routes/account-routes';
import { entriesRoutes } from './routes/entries-routes';
import { householdRoutes } from './routes/household-routes';
import { importRoutes } from './routes/import-routes';
import { logRoutes } from './routes/log-routes';
import { moneyRoutes } from './routes/money-routes';
import { onboardingRoutes } from './routes/onboarding-routes';
import { petRoutes } from './routes/pet-routes';
import { phraseRoutes } from './routes/phrase-routes';
import { receiptRoutes } from './routes/receipt-routes';
import { settingsRoutes } from './routes/settings-routes';
import { signInRoutes } from './routes/sign-in-routes';
import { renderScreenLayout } from './screen-layout';

/** Screens draw their own `TitleBar`. */
const screenOptions = { headerShown: false };

const SignInStack = createNativeStackNavigator({ screenOptions, screens: signInRoutes });

const OnboardingStack = createNativeStackNavigator({ screenOptions, screens: onboardingRoutes });

const AccountStack = createNativeStackNavigator({
  screenOptions,
  screenLayout: renderScreenLayout,
  screens: {
    Tabs: MainTabs,
    ...logRoutes,
    ...phraseRoutes,
    ...receiptRoutes,
    ...entriesRoutes,
    ...importRoutes,
    ...moneyRoutes,
    ...petRoutes,
    ...settingsRoutes,
    ...householdRoutes,
    ...accountRoutes,
  },
});

export const SignInNavigation = createStaticNavigation(SignInStack);
export const OnboardingNavigation = createStaticNavigation(OnboardingStack);
export const AccountNavigation = createStaticNavigation(AccountStack);

type RouteParams = StaticParamList<typeof SignInStack> &
  StaticParamList<typeof OnboardingStack> &
  StaticParamList<typeof AccountStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
