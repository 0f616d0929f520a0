import { millisecondsInDay } from 'date-fns/constants';
import { getAuth } from 'firebase-admin/auth';

import { getEmulatorAdminApp } from './emulator-admin';
import { createHistorySeed } from './history';
import { seedHouseholdOf } from './household';
import { seedAccount, type AccountSeed, type SeededAccount } from './seed-account';

export type TestLoginName = 'fresh' | 'history' | 'premium' | 'household';

interface TestLogin {
  description: string;
  createSeed(): AccountSeed;
  /** Seeds the data that requires an existing account. */
  seedDependentData?(account: SeededAccount): Promise<void>;
}

export const TEST_LOGINS: Record<TestLoginName, TestLogin> = {
  fresh: { description: 'onboarded, no entries', createSeed: () => ({}) },
  history: { description: '14 months of history', createSeed: createHistorySeed },
  premium: {
    description: 'the same history, with Premium',
    createSeed: () =>
      mergeSeeds(createHistorySeed(), {
        profile: { isPremium: true, premiumUntil: Date.now() + 365 * millisecondsInDay },
      }),
  },
  household: {
    description: 'the same history; owns a household with partner-of-household@tallypaw.test',
    createSeed: createHistorySeed,
    seedDependentData: seedHouseholdOf,
  },
};

export function getTestLoginEmail(name: string): string {
  return `${name}@tallypaw.test`;
}

/** Creates a new account with the data of a test login. A collection in `changes` replaces its own. */
export async function seedTestLoginCopy(
  name: TestLoginName,
  changes: AccountSeed = {},
): Promise<SeededAccount> {
  const { createSeed, seedDependentData } = TEST_LOGINS[name];
  const account = await seedAccount(mergeSeeds(createSeed(), changes));
  await seedDependentData?.(account);
  return account;
}

/** Creates each test login that does not exist. An existing one keeps its data. */
export async function seedMissingTestLogins(): Promise<void> {
  for (const name of Object.keys(TEST_LOGINS) as TestLoginName[]) {
    const email = getTestLoginEmail(name);
    const { users } = await getAuth(getEmulatorAdminApp()).getUsers([{ email }]);
    if (users.length === 0) await seedTestLoginCopy(name, { email });
  }
}

function mergeSeeds(base: AccountSeed, changes: AccountSeed): AccountSeed {
  return {
    ...base,
    ...changes,
    profile: { ...base.profile, ...changes.profile },
    pet: { ...base.pet, ...changes.pet },
  };
}
