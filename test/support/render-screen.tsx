import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { CallableContract } from '@tallypaw/domain/callable/contract';
import { DEFAULT_CATEGORIES } from '@tallypaw/domain/documents/category';
import type { CollectionName, DocumentWrite } from '@tallypaw/domain/documents/collections';
import type { Pet } from '@tallypaw/domain/documents/pet';
import { createProfile } from '@tallypaw/domain/documents/profile';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { AccountSessionContext } from '@/hooks/account/use-account';
import { SessionManagerContext } from '@/hooks/account/use-session-manager';
import { CallableError } from '@/lib/services/functions';
import type { Remote } from '@/lib/services/remote';
import { AccountSession } from '@/stores/account-session';
import { SessionManager } from '@/stores/session-manager';

import { createStandIns } from '../../dev/mobile/stand-ins/create-stand-ins';
import { createIdentityProvidersStandIn } from '../../dev/mobile/stand-ins/identity-providers';
import type { AccountSeed } from '../../dev/scripts/seed/seed-account';
import { allowUpdatesOutsideAct } from './interactions';

const UID = 'owner';

const PET: Pet = {
  id: 'pet',
  name: 'Miso',
  personality: 'kind',
  formId: 'hatchling',
  stage: 0,
  revealedStage: 0,
  xp: 0,
  shareCode: 'ABCD2345',
  isCustom: false,
  palette: null,
  createdAt: 0,
};

const Stack = createNativeStackNavigator();
const sessions: AccountSession[] = [];

afterEach(() => {
  for (const session of sessions.splice(0)) session.close();
});

/** Serves the documents of `seed`. It accepts no push, so every change stays in the outbox. */
function createSeededRemote(seed: AccountSeed): Remote {
  const pet = { ...PET, ...seed.pet };
  const settings = { defaultCurrency: 'USD', reminderTime: null, isAiEnabled: true };
  const profile = createProfile({ ...settings, ownerId: UID, activePetId: pet.id, createdAt: 0 });
  const documents = {
    ...seed,
    pets: [pet, ...(seed.pets ?? [])],
    categories: [...DEFAULT_CATEGORIES, ...(seed.categories ?? [])],
  };
  const listWrites = (collection: CollectionName) =>
    (documents[collection] ?? []).map((document) => ({ collection, document }) as DocumentWrite);

  return {
    getAccount: () => ({
      fetchProfile: async () => ({ profile: { ...profile, ...seed.profile }, revision: 1 }),
      fetchChanges: (collection, _, handlePage) => handlePage(listWrites(collection)),
      pushMutation: () => Promise.reject(new Error('renderScreen has no server')),
    }),
    getHousehold: () => {
      throw new Error('renderScreen has no household; use renderApp');
    },
  };
}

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
  const session = seed && (await AccountSession.open(appServices, UID));
  if (session) sessions.push(session);
  const navigation = createNavigationContainerRef();

  allowUpdatesOutsideAct();
  render(
    <AppProviders services={appServices}>
      <SessionManagerContext value={new SessionManager(appServices)}>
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
