import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { CallableContract } from '@tallypaw/domain/callable/contract';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { AccountSessionContext } from '@/hooks/account/use-account';
import { SessionManagerContext } from '@/hooks/account/use-session-manager';
import { CallableError } from '@/lib/services/functions';
import { AccountSession } from '@/stores/account-session';
import { SessionManager } from '@/stores/session-manager';

import { createStandIns } from '../../dev/mobile/stand-ins/create-stand-ins';
import { createIdentityProvidersStandIn } from '../../dev/mobile/stand-ins/identity-providers';
import type { AccountSeed } from '../../dev/scripts/seed/seed-account';
import { createSeededRemote } from '../../dev/scripts/seed/seeded-remote';
import { allowUpdatesOutsideAct } from './interactions';

const USER = { uid: 'owner', email: 'owner@tallypaw.test', hasAppleId: false };

const Stack = createNativeStackNavigator();
const sessions: AccountSession[] = [];

afterEach(() => {
  for (const session of sessions.splice(0)) session.close();
});

/** Returns services without a server. Function calls fail as offline until the test mocks `call`. */
export function createTestServices() {
  return {
    ...createStandIns(),
    identityProviders: createIdentityProvidersStandIn(),
    functions: {
      call: jest.fn((contract: CallableContract) =>
        Promise.reject(new CallableError(contract, 'offline')),
      ),
    },
    auth: {
      subscribe: () => () => {},
      signInWithToken: jest.fn(async () => {}),
      signInWithApple: jest.fn(async () => {}),
      signInWithGoogle: jest.fn(async () => {}),
      revokeAppleToken: jest.fn(async () => {}),
      signOut: jest.fn(async () => {}),
    },
  };
}

interface ScreenOptions {
  /** The account's data. Null renders without an account, as before onboarding. */
  seed?: AccountSeed | null;
  services?: ReturnType<typeof createTestServices>;
  /** Further screens that the test navigates to, by route name. */
  routes?: Record<string, ComponentType>;
}

/** Renders `element` as the first screen of a stack, on a real account session and no emulators. */
export async function renderScreen(element: ReactElement, options: ScreenOptions = {}) {
  const { seed = {}, services = createTestServices(), routes = {} } = options;
  const appServices = { ...services, remote: createSeededRemote(seed ?? {}) };
  const session = seed && (await AccountSession.open(appServices, USER.uid));
  if (session) sessions.push(session);
  const sessionManager = new SessionManager(appServices);
  sessionManager.store.setState({
    user: USER,
    phase: session ? { status: 'ready', session } : { status: 'onboarding' },
  });
  const navigation = createNavigationContainerRef();

  allowUpdatesOutsideAct();
  render(
    <AppProviders services={appServices}>
      <SessionManagerContext value={sessionManager}>
        <AccountSessionContext value={session}>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tested">{() => element}</Stack.Screen>
              {Object.entries(routes).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </AccountSessionContext>
      </SessionManagerContext>
    </AppProviders>,
  );
  return { services, session: session!, navigation };
}
