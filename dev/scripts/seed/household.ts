import { formatIsoDate, getMonthOf, getTrailingRange } from '@tallypaw/domain/calendar/dates';
import { getBudgetId } from '@tallypaw/domain/documents/budget';
import type { Entry } from '@tallypaw/domain/documents/entry';
import {
  createHouseholdContract,
  joinHouseholdContract,
} from '@tallypaw/domain/household/household-contracts';
import { readProfile } from '@tallypaw/functions/account-store/account-store';
import { createHouseholdFunctions } from '@tallypaw/functions/household/household-functions';
import { getHouseholdReference } from '@tallypaw/functions/household/household-store';

import { createDevDependencies } from '../../functions/src/dev-dependencies';
import { getEmulatorAdminApp } from './emulator-admin';
import { createHabitEntries, createSeedBudget } from './history';
import { runFunction } from './run-function';
import { seedAccount, seedDocuments, type SeededAccount } from './seed-account';

const SHARED_DAY_COUNT = 70;
const SHARED_CATEGORY_IDS = ['groceries', 'dining', 'fun'];

/** Makes `owner`, as Sam, share ten weeks of entries and a budget with a new partner, Alex. */
export async function seedHouseholdOf(owner: SeededAccount): Promise<void> {
  const dependencies = createDevDependencies(getEmulatorAdminApp());
  const { firestore } = dependencies;
  const functions = createHouseholdFunctions(dependencies);
  const partner = await seedAccount({
    email: `partner-of-${owner.email}`,
    pet: { name: 'Clover', personality: 'cheerful', formId: 'b2' },
    profile: { collectedForms: { hatchling: Date.now(), b1: Date.now(), b2: Date.now() } },
  });

  await runFunction(functions, { user: owner }, createHouseholdContract, {
    name: 'Maple Street',
    displayName: 'Sam',
    isSharedByDefault: true,
  });
  const { householdId } = await readProfile(firestore, owner.uid);
  if (householdId === null) {
    throw new Error(`householdId of ${owner.uid} is null after createHousehold`);
  }
  const household = await getHouseholdReference(firestore, householdId).get();
  await runFunction(functions, { user: partner }, joinHouseholdContract, {
    joinCode: household.get('joinCode'),
    displayName: 'Alex',
    isSharedByDefault: true,
  });

  const range = getTrailingRange(formatIsoDate(new Date()), SHARED_DAY_COUNT);
  const shareEntry = (entry: Entry): Entry =>
    SHARED_CATEGORY_IDS.includes(entry.categoryId) ? { ...entry, householdId } : entry;
  const month = getMonthOf(range.start);
  const budget = {
    ...createSeedBudget(month),
    id: getBudgetId(month, householdId),
    householdId,
    overallLimitMinor: 150_000,
    categoryLimits: { groceries: 85_000, dining: 42_000, fun: 18_000 },
  };
  // Random seed 1 repeats the owner's own latest entries, which this replaces with shared ones.
  await seedDocuments(owner, {
    entries: createHabitEntries(range, 1).map(shareEntry),
    budgets: [budget],
  });
  await seedDocuments(partner, { entries: createHabitEntries(range, 2).map(shareEntry) });
}
