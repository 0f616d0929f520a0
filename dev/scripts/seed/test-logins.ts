import { getAuth } from 'firebase-admin/auth';

import { getEmulatorAdminApp } from './emulator-admin';
import { createHistorySeed } from './history';
import { seedHouseholdOf } from './household';
import { seedAccount, type AccountSeed, type SeededAccount } from './seed-account';

const YEAR_MS = 365 * 24 * 3_600_000;

export type TestLoginName = 'fresh' | 'history' | 'premium' | 'household';

interface TestLogin {
  description: string;
  createSeed(): AccountSeed;
  /** Adds what needs the account to exist. */
  complete?(account: SeededAccount): Promise<void>;
}

export const TEST_LOGINS: Record<TestLoginName, TestLogin> = {
  fresh: { description: 'onboarded, no entries', createSeed: () => ({}) },
  history: { description: '14 months of history', createSeed: createHistorySeed },
  premium: {
    description: 'the same history, with Premium',
    createSeed: () =>
      mergeSeeds(createHistorySeed(), {
        profile: { isPremium: true, premiumUntil: Date.now() + YEAR_MS },
      }),
  },
  household: {
    description: 'the same history; owns a household with partner-of-household@tallypaw.test',
    createSeed: createHistorySeed,
    complete: seedHouseholdOf,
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
  const { createSeed, complete } = TEST_LOGINS[name];
  const account = await seedAccount(mergeSeeds(createSeed(), changes));
  await complete?.(account);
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
