import fc from 'fast-check';

import { buildEntry, USD_TARGET } from '../../../../test/support/build-documents';
import { CATEGORY_KEYS, DEFAULT_CATEGORIES } from '../documents/category';
import { AGE_BANDS } from '../documents/profile';
import { distributeBudget } from './distribute-budget';

const HABITS = [
  { categoryId: 'groceries', amountMinor: 40_000 },
  { categoryId: 'dining', amountMinor: 20_000 },
];

function buildProposal({ entries = [], ...overrides }) {
  return distributeBudget({
    incomeMinor: 120_000,
    fixedCosts: {},
    categories: DEFAULT_CATEGORIES,
    periods: entries.length > 0 ? [{ entries: entries.map(buildEntry) }] : [],
    demographics: { ageBand: null, householdType: null },
    target: USD_TARGET,
    ...overrides,
  });
}

function getLimits(proposal) {
  return Object.fromEntries(proposal.limits.map((limit) => [limit.categoryId, limit.limitMinor]));
}

describe('distributeBudget', () => {
  it('follows the proportions of recent habits', () => {
    expect(getLimits(buildProposal({ entries: HABITS }))).toEqual({
      groceries: 80_000,
      dining: 40_000,
    });
  });

  it('funds essentials in full before other categories when the income is below the baselines', () => {
    expect(buildProposal({ entries: HABITS, incomeMinor: 45_000 }).limits).toMatchObject([
      { categoryId: 'groceries', limitMinor: 40_000, reason: 'protected' },
      { categoryId: 'dining', limitMinor: 5000, reason: 'trimmed' },
    ]);
  });

  it.each([
    ['generated', 'rent'],
    ['logged by hand', null],
  ])('counts rent that was %s once', (_origin, recurringId) => {
    const proposal = buildProposal({
      entries: [...HABITS, { categoryId: 'housing', amountMinor: 90_000, recurringId }],
      incomeMinor: 150_000,
      fixedCosts: { housing: 90_000 },
    });

    expect(getLimits(proposal)).toEqual({ housing: 90_000, groceries: 40_000, dining: 20_000 });
  });

  it('uses the statistics without history', () => {
    expect(buildProposal({}).basis).toBe('statistics');
  });

  it('gives all 12 categories a limit without history', () => {
    expect(buildProposal({}).limits).toHaveLength(12);
  });

  it('adds no survey estimate to a known rent', () => {
    expect(getLimits(buildProposal({ fixedCosts: { housing: 10_000 } })).housing).toBe(10_000);
  });

  it('gives an archived category no limit', () => {
    const categories = DEFAULT_CATEGORIES.map((category) => ({
      ...category,
      isArchived: category.id === 'dining',
    }));

    expect(getLimits(buildProposal({ entries: HABITS, categories }))).toEqual({
      groceries: 120_000,
    });
  });

  it('throws when fixed costs equal the income', () => {
    expect(() => buildProposal({ fixedCosts: { housing: 120_000 } })).toThrow(RangeError);
  });

  it('distributes limits that sum exactly to the income', () => {
    const categoryId = fc.constantFrom(...CATEGORY_KEYS);
    const amountMinor = fc.integer({ min: 1, max: 500_000_000 });
    const inputs = fc.record({
      distributableMinor: amountMinor,
      fixedCosts: fc.dictionary(categoryId, amountMinor),
      currency: fc.constantFrom('USD', 'JPY', 'KWD'),
      ageBand: fc.constantFrom(...AGE_BANDS),
      entries: fc.array(fc.record({ categoryId, amountMinor, isRefund: fc.boolean() })),
    });

    fc.assert(
      fc.property(inputs, ({ distributableMinor, fixedCosts, currency, ageBand, entries }) => {
        const incomeMinor = Object.values(fixedCosts).reduce(
          (sum, cost) => sum + cost,
          distributableMinor,
        );
        const { limits } = buildProposal({
          incomeMinor,
          fixedCosts,
          entries: entries.map((entry) => ({ ...entry, currency })),
          demographics: { ageBand, householdType: null },
          target: { defaultCurrency: currency, conversionRates: {} },
        });

        expect(limits.reduce((sum, limit) => sum + limit.limitMinor, 0)).toBe(incomeMinor);
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});
