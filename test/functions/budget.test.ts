import {
  buildBudgetContract,
  buildModelBudgetContract,
} from '@tallypaw/domain/budget/budget-contracts';
import { shiftDate } from '@tallypaw/domain/calendar/dates';

import { buildEntry } from '../support/build-documents';
import { readUserCollection, seedAccount } from '../support/emulators';
import { createTestBackend, getRefusalReason } from '../support/test-backend';

const TODAY = '2026-03-21';
const backend = createTestBackend();

/** Ten entries of 10.00 spread over the month that ends today. */
function buildMonthOfEntries(overrides = {}) {
  return Array.from({ length: 10 }, (_, index) =>
    buildEntry({ date: shiftDate(TODAY, -3 * index), ...overrides }),
  );
}

describe('buildBudget', () => {
  function buildBudget(user, changes = {}) {
    const request = { today: TODAY, currency: 'USD', incomeMinor: 150_000 };
    return backend.call(user, buildBudgetContract, {
      ...request,
      fixedCosts: { housing: 90_000 },
      ...changes,
    });
  }

  it('distributes income minus fixed costs by the stored habits', async () => {
    const user = await seedAccount({ entries: buildMonthOfEntries() });

    expect(await buildBudget(user)).toMatchObject({
      basis: 'habits',
      limits: [
        { categoryId: 'housing', limitMinor: 90_000 },
        { categoryId: 'groceries', limitMinor: 60_000 },
      ],
    });
  });

  it('uses the statistics for a new account', async () => {
    expect((await buildBudget(await seedAccount())).basis).toBe('statistics');
  });

  it('stores no budget', async () => {
    const user = await seedAccount();
    await buildBudget(user);

    expect(await readUserCollection(user.uid, 'budgets')).toEqual([]);
  });

  it('refuses fixed costs that equal the income', async () => {
    const call = buildBudget(await seedAccount(), { incomeMinor: 90_000 });

    expect(await getRefusalReason(call)).toBe('nothing-to-distribute');
  });

  it('refuses while an entry has no rate to the default currency', async () => {
    const user = await seedAccount({ entries: buildMonthOfEntries({ currency: 'INR' }) });

    expect(await getRefusalReason(buildBudget(user))).toBe('missing-rate');
  });
});

describe('buildModelBudget', () => {
  const REQUEST = { today: TODAY, ageBand: '25to34', householdType: 'single' } as const;

  it("returns the model beside the user's own spending in their currency", async () => {
    const user = await seedAccount({
      profile: { defaultCurrency: 'JPY' },
      entries: buildMonthOfEntries({ currency: 'JPY', categoryId: 'dining' }),
    });
    const request = { ...REQUEST, currency: 'JPY', monthlyTotalMinor: 10_000 };

    expect((await backend.call(user, buildModelBudgetContract, request)).lines).toContainEqual({
      categoryId: 'dining',
      modelMinor: 600,
      ownMinor: 10_000,
    });
  });
});
