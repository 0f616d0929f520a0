import {
  buildBudget,
  buildEntriesByMonth,
  buildEntry,
  buildRecurringRule,
  USD_TARGET,
} from '../../../../test/support/build-documents';
import { getBudgetOverview } from './budget-overview';

function getOverview({
  limits = { overallLimitMinor: 100_000 },
  entries = [],
  rules = [],
  month = '2026-03',
}) {
  return getBudgetOverview({
    ledger: {
      entriesByMonth: buildEntriesByMonth(entries.map(buildEntry)),
      budgets: [buildBudget({ month: '2026-01', ...limits })],
    },
    recurringRules: rules.map((rule) =>
      buildRecurringRule({ lastGeneratedMonth: '2026-02', ...rule }),
    ),
    month,
    today: '2026-03-22',
    target: USD_TARGET,
  });
}

describe('the daily allowance', () => {
  it('divides the remaining amount over the days left, including today', () => {
    const { progress } = getOverview({ entries: [{ amountMinor: 40_000 }] });

    expect(progress).toMatchObject({ remainingDayCount: 10, dailyAllowanceMinor: 6000 });
  });

  it('sets aside recurring payments that are still due', () => {
    const { progress } = getOverview({ rules: [{ amountMinor: 30_000, dayOfMonth: 28 }] });

    expect(progress.dailyAllowanceMinor).toBe(7000);
  });

  it('does not set aside a payment that was already generated', () => {
    expect(getOverview({ rules: [{ lastGeneratedMonth: '2026-03' }] }).progress.dueMinor).toBe(0);
  });

  it('ignores a payment outside the limited categories when there is no overall limit', () => {
    const limits = { categoryLimits: { dining: 10_000 } };

    expect(getOverview({ limits, rules: [{ dayOfMonth: 28 }] }).progress.dueMinor).toBe(0);
  });

  it('is never below zero', () => {
    const { progress } = getOverview({ entries: [{ amountMinor: 120_000 }] });

    expect(progress.dailyAllowanceMinor).toBe(0);
  });

  it('reports the currency of a due payment that has no rate', () => {
    expect(getOverview({ rules: [{ currency: 'EUR' }] }).missingCurrencies).toEqual(['EUR']);
  });

  it('is absent for a past month', () => {
    expect(getOverview({ month: '2026-02' }).progress).toBeNull();
  });
});

describe('the pace', () => {
  it.each([
    [70_000, 'onTrack'],
    [90_000, 'fast'],
    [100_001, 'over'],
  ])('with %d of 100000 spent on day 22 is %s', (amountMinor, expected) => {
    expect(getOverview({ entries: [{ amountMinor }] }).progress.pace).toBe(expected);
  });

  it('does not count a large recurring payment as fast spending', () => {
    const entries = [{ amountMinor: 90_000, recurringId: 'rent' }];

    expect(getOverview({ entries }).progress.pace).toBe('onTrack');
  });
});
