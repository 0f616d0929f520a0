import { buildEntry, USD_TARGET } from '../../../../test/support/build-documents';
import { summarizeSpending } from './summarize-spending';

const RUPEE_ENTRY = buildEntry({ amountMinor: 10_000, currency: 'INR' });

describe('summarizeSpending', () => {
  it('converts each entry at its own rate', () => {
    const entries = ['0.025', '0.02'].map((rateToDefault) =>
      buildEntry({ amountMinor: 40_000, currency: 'VES', rateCurrency: 'USD', rateToDefault }),
    );
    expect(summarizeSpending(entries, USD_TARGET).totalMinor).toBe(1800);
  });

  it('converts entries from an earlier default currency at the saved rate', () => {
    const target = { defaultCurrency: 'EUR', conversionRates: { INR_EUR: '0.0123' } };
    expect(summarizeSpending([RUPEE_ENTRY], target).totalMinor).toBe(123);
  });

  it('reports a missing rate instead of summing one to one', () => {
    expect(summarizeSpending([RUPEE_ENTRY], USD_TARGET)).toMatchObject({
      totalMinor: 0,
      missingCurrencies: ['INR'],
    });
  });

  it('subtracts a refund', () => {
    const entries = [buildEntry(), buildEntry({ amountMinor: 1500, isRefund: true })];
    expect(summarizeSpending(entries, USD_TARGET).categories.get('groceries')?.totalMinor).toBe(
      -500,
    );
  });

  it('spreads tax over the items’ categories in proportion', () => {
    const items = [
      { label: 'Bread', amountMinor: 750, categoryId: 'groceries' },
      { label: 'Bandages', amountMinor: 250, categoryId: 'health' },
    ];
    const { categories } = summarizeSpending(
      [buildEntry({ amountMinor: 1100, items })],
      USD_TARGET,
    );
    expect(Object.fromEntries(categories)).toEqual({
      groceries: { totalMinor: 825, entryCount: 1 },
      health: { totalMinor: 275, entryCount: 1 },
    });
  });
});
