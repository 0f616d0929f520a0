import { buildEntry } from '../../../../test/support/build-documents';
import { summarizeSpending } from '../spending/summarize-spending';
import { EMPTY_ENTRY_FILTER } from './entry-filter';
import { listEntryRows } from './list-rows';
import { searchEntries, sumByOwner } from './search-entries';

const TARGET = { defaultCurrency: 'USD', conversionRates: {} };

function runSearch(entries, overrides = {}) {
  const search = {
    query: '',
    filter: EMPTY_ENTRY_FILTER,
    target: TARGET,
    categoryNames: new Map(),
    decimalMark: '.',
    ...overrides,
  };
  return searchEntries(entries, search);
}

describe('searchEntries', () => {
  it('totals each day', async () => {
    const { days } = await runSearch([
      buildEntry({ date: '2026-03-21', amountMinor: 1250 }),
      buildEntry({ date: '2026-03-21', amountMinor: 420 }),
      buildEntry({ date: '2026-03-20', amountMinor: 4800 }),
    ]);
    expect(days).toMatchObject([
      { date: '2026-03-21', totalMinor: 1670 },
      { date: '2026-03-20', totalMinor: 4800 },
    ]);
  });

  it('subtracts a refund', async () => {
    const entries = [buildEntry(), buildEntry({ amountMinor: 300, isRefund: true })];
    expect((await runSearch(entries)).totalMinor).toBe(700);
  });

  it("totals a filtered category's share as reports do", async () => {
    const items = [
      { label: 'Bread', amountMinor: 830, categoryId: 'groceries' },
      { label: 'Bandages', amountMinor: 340, categoryId: 'health' },
    ];
    const entries = [buildEntry({ amountMinor: 1250, items })];
    const filter = { ...EMPTY_ENTRY_FILTER, categoryIds: ['health'] };

    const { totalMinor } = await runSearch(entries, { filter });

    expect(totalMinor).toBe(summarizeSpending(entries, TARGET).categories.get('health').totalMinor);
  });

  it('totals each owner', async () => {
    const entries = ['ana', 'ben', 'ana'].map((ownerId) => buildEntry({ ownerId }));
    const { days } = await runSearch(entries);
    expect(sumByOwner(days)).toMatchObject([
      { ownerId: 'ana', totalMinor: 2000 },
      { ownerId: 'ben', totalMinor: 1000 },
    ]);
  });

  it('gives no day total when an entry lacks a rate', async () => {
    const { days } = await runSearch([buildEntry({ currency: 'INR' }), buildEntry()]);
    expect(days[0].totalMinor).toBeNull();
  });

  it('names the currency that lacks a rate', async () => {
    const { missingCurrencies } = await runSearch([buildEntry({ currency: 'INR' })]);
    expect([...missingCurrencies]).toEqual(['INR']);
  });
});

describe('listEntryRows', () => {
  it('stops after the day that reaches minRowCount', async () => {
    const dates = ['2026-03-21', '2026-03-21', '2026-03-20'];
    const { days } = await runSearch(dates.map((date) => buildEntry({ date })));
    expect(listEntryRows(days, 2).map((row) => row.type)).toEqual(['day', 'entry', 'entry']);
  });
});
