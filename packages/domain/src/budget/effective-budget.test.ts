import { buildBudget, buildEntry, USD_TARGET } from '../../../../test/support/build-documents';
import { summarizeSpending } from '../spending/summarize-spending';
import { getBudgetStatus, getEffectiveBudget } from './effective-budget';

describe('getEffectiveBudget', () => {
  const budgets = ['2026-05', '2026-01', '2026-03'].map((month) => buildBudget({ month }));

  it('inherits from the latest earlier month', () => {
    expect(getEffectiveBudget(budgets, '2026-04')?.month).toBe('2026-03');
  });

  it('is null before the first budget', () => {
    expect(getEffectiveBudget(budgets, '2025-12')).toBeNull();
  });
});

describe('getBudgetStatus', () => {
  const entries = [buildEntry({ categoryId: 'dining' }), buildEntry({ categoryId: 'travel' })];
  const summary = summarizeSpending(entries, USD_TARGET);

  it('compares only the limited categories when there is no overall limit', () => {
    const budget = buildBudget({ categoryLimits: { dining: 3000, fun: 2000 } });
    expect(getBudgetStatus(budget, summary, USD_TARGET).overall).toEqual({
      limitMinor: 5000,
      spentMinor: 1000,
      remainingMinor: 4000,
    });
  });

  it('converts limits from the budget’s currency', () => {
    const budget = buildBudget({ currency: 'EUR', overallLimitMinor: 10_000 });
    const target = { ...USD_TARGET, conversionRates: { EUR_USD: '1.1' } };
    expect(getBudgetStatus(budget, summary, target).overall?.limitMinor).toBe(11_000);
  });

  it('reports a budget currency without a rate', () => {
    const budget = buildBudget({ currency: 'EUR', overallLimitMinor: 10_000 });
    expect(getBudgetStatus(budget, summary, USD_TARGET)).toMatchObject({
      overall: null,
      missingCurrencies: ['EUR'],
    });
  });
});
