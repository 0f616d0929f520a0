import {
  buildEntriesByMonth,
  buildEntry,
  USD_TARGET,
} from '../../../../test/support/build-documents';
import { compareMonths } from './compare-months';
import { listMemberTotals } from './member-totals';
import { buildMonthReport } from './month-report';
import { isMonthLocked } from './report-context';
import { buildYearReport } from './year-report';

function createContext(entryFields, overrides = {}) {
  return {
    entriesByMonth: buildEntriesByMonth(entryFields.map(buildEntry)),
    target: USD_TARGET,
    today: '2026-03-21',
    isPremium: false,
    ...overrides,
  };
}

describe('compareMonths', () => {
  const ENTRIES = [
    { date: '2026-01-30', amountMinor: 400 },
    { date: '2026-02-21', amountMinor: 1000 },
    { date: '2026-02-22', amountMinor: 9000 },
    { date: '2026-03-02', amountMinor: 920 },
  ];

  it('compares the month in progress with the same days of the base month', () => {
    expect(compareMonths('2026-03', '2026-02', createContext(ENTRIES))).toMatchObject({
      baseRange: { start: '2026-02-01', end: '2026-02-21' },
      delta: { kind: 'decrease', percent: 8 },
    });
  });

  it('compares a finished month with the whole of a longer base month', () => {
    expect(compareMonths('2026-02', '2026-01', createContext(ENTRIES)).baseMinor).toBe(400);
  });

  it('clamps the base range to a shorter base month', () => {
    const context = createContext(ENTRIES, { today: '2026-03-31' });

    expect(compareMonths('2026-03', '2026-02', context).baseRange.end).toBe('2026-02-28');
  });

  it('lists a category that only the base month has', () => {
    const context = createContext([{ date: '2026-02-03', categoryId: 'fun' }]);

    expect(compareMonths('2026-03', '2026-02', context).categories).toMatchObject([
      { categoryId: 'fun', currentMinor: 0, delta: { kind: 'decrease', percent: 100 } },
    ]);
  });

  it('returns null when the base month needs Premium', () => {
    expect(compareMonths('2026-02', '2025-02', createContext([]))).toBeNull();
  });
});

describe('isMonthLocked', () => {
  it.each([
    ['2025-03', false, false],
    ['2025-02', false, true],
    ['2019-01', true, false],
  ])('for %s with isPremium %s returns %s', (month, isPremium, expected) => {
    expect(isMonthLocked(month, { today: '2026-03-21', isPremium })).toBe(expected);
  });
});

describe('buildMonthReport', () => {
  it('gives a category that refunds made negative no share', () => {
    const context = createContext([{}, { categoryId: 'shopping', isRefund: true }]);

    expect(buildMonthReport('2026-03', context).categories).toMatchObject([
      { categoryId: 'groceries', share: 1 },
      { categoryId: 'shopping', totalMinor: -1000, share: 0 },
    ]);
  });

  it('reports a currency without a rate instead of summing it', () => {
    const context = createContext([{}, { currency: 'INR' }]);

    expect(buildMonthReport('2026-03', context)).toMatchObject({
      totalMinor: 1000,
      missingCurrencies: ['INR'],
    });
  });

  it('recomputes an unchanged month after a rate is saved', () => {
    const context = createContext([{ currency: 'EUR' }]);
    buildMonthReport('2026-03', context);
    const target = { ...USD_TARGET, conversionRates: { EUR_USD: '1.1' } };

    expect(buildMonthReport('2026-03', { ...context, target }).totalMinor).toBe(1100);
  });
});

describe('buildYearReport', () => {
  it('totals exactly the 12 months that end with lastMonth', () => {
    const context = createContext([{ date: '2025-03-31' }, { date: '2025-04-01' }, {}]);

    expect(buildYearReport('2026-03', context)).toMatchObject({ totalMinor: 2000, entryCount: 2 });
  });

  it('averages the finished months that have entries', () => {
    const context = createContext([
      { date: '2026-01-05', amountMinor: 3000 },
      { date: '2026-02-05', amountMinor: 1000 },
      { date: '2026-03-01', amountMinor: 5 },
    ]);

    expect(buildYearReport('2026-03', context).averageMinor).toBe(2000);
  });
});

describe('listMemberTotals', () => {
  it('totals entries by who paid, net of refunds', () => {
    const entries = [
      buildEntry({ ownerId: 'a' }),
      buildEntry({ ownerId: 'a', amountMinor: 300, isRefund: true }),
      buildEntry({ ownerId: 'b' }),
    ];

    expect(listMemberTotals(entries, USD_TARGET)).toMatchObject([
      { ownerId: 'b', totalMinor: 1000 },
      { ownerId: 'a', totalMinor: 700 },
    ]);
  });
});
