import { buildBudget, buildEntry, USD_TARGET } from '../../../../test/support/build-documents';
import { shiftDate } from '../calendar/dates';
import { DEFAULT_CATEGORIES } from '../documents/category';
import { compareEntries } from '../documents/entry';
import { findPatterns, hasEnoughData } from './find-patterns';

/** A Saturday. */
const TODAY = '2026-03-21';
const WEEKDAYS = ['02', '03', '04', '05', '09', '10', '11', '12'].map((day) => `2026-03-${day}`);

function buildFieldsForDates(dates, fields) {
  return dates.map((date) => ({ date, ...fields }));
}

function listRecentDates(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(TODAY, -index));
}

/** Finds the patterns in `entryFields` on top of three months of even grocery spending. */
function findPatternsInHistory(entryFields, budgets = []) {
  const groceries = buildFieldsForDates(listRecentDates(90), { amountMinor: 4000 });
  const entries = [...groceries, ...entryFields].map(buildEntry).sort(compareEntries);
  return findPatterns({
    entries,
    budgets,
    categories: DEFAULT_CATEGORIES,
    today: TODAY,
    target: USD_TARGET,
  });
}

describe('findPatterns', () => {
  it('finds nothing in even spending', () => {
    expect(findPatternsInHistory([])).toEqual([]);
  });

  it('finds a rising category and proposes half of the rise', () => {
    const fields = { categoryId: 'transport', amountMinor: 6000 };
    const dates = ['2026-01-05', '2026-02-05', ...WEEKDAYS.slice(0, 3)];

    expect(findPatternsInHistory(buildFieldsForDates(dates, fields))).toMatchObject([
      { kind: 'risingCategory', usualMinor: 6000, recentMinor: 18_000, monthlySavingMinor: 6000 },
    ]);
  });

  it('does not take one large purchase as a rise', () => {
    const usual = buildFieldsForDates(['2026-01-05', '2026-02-05'], { categoryId: 'health' });

    expect(
      findPatternsInHistory([...usual, { categoryId: 'health', amountMinor: 90_000 }]),
    ).toEqual([]);
  });

  it('finds frequent small purchases', () => {
    expect(
      findPatternsInHistory(
        buildFieldsForDates(WEEKDAYS, { categoryId: 'dining', amountMinor: 450 }),
      ),
    ).toMatchObject([
      { kind: 'smallPurchases', purchaseCount: 8, totalMinor: 3600, monthlySavingMinor: 900 },
    ]);
  });

  it('does not propose cutting small purchases in an essential category', () => {
    expect(
      findPatternsInHistory(
        buildFieldsForDates(WEEKDAYS, { categoryId: 'transport', amountMinor: 450 }),
      ),
    ).toEqual([]);
  });

  it('finds a frequent merchant despite varying reference numbers', () => {
    const visits = WEEKDAYS.slice(0, 4).map((date, index) => ({
      date,
      categoryId: 'dining',
      amountMinor: 2000,
      note: `Noodle Bar #${index}`,
    }));

    expect(findPatternsInHistory(visits)).toMatchObject([
      { kind: 'frequentMerchant', purchaseCount: 4 },
    ]);
  });

  it('gives one tip for frequent small purchases at one merchant', () => {
    const coffees = buildFieldsForDates(WEEKDAYS, {
      categoryId: 'dining',
      amountMinor: 450,
      note: 'Coffee',
    });

    expect(findPatternsInHistory(coffees)).toMatchObject([{ kind: 'smallPurchases' }]);
  });

  it('finds a weekend spike', () => {
    const dates = ['2026-03-07', '2026-03-14', '2026-03-15'];

    expect(
      findPatternsInHistory(buildFieldsForDates(dates, { categoryId: 'fun', amountMinor: 4000 })),
    ).toMatchObject([{ kind: 'weekendSpike', weekendDayMinor: 1500, monthlySavingMinor: 3000 }]);
  });

  it('finds stacked subscriptions and proposes the cheapest', () => {
    const subscriptions = [
      ['Video', 1500],
      ['Music', 1100],
      ['News', 800],
    ].map(([note, amountMinor]) => ({
      categoryId: 'subscriptions',
      note,
      amountMinor,
    }));

    expect(findPatternsInHistory(subscriptions)).toMatchObject([
      { kind: 'stackedSubscriptions', subscriptionCount: 3, name: 'News', monthlySavingMinor: 800 },
    ]);
  });

  it('finds a price rise', () => {
    const fields = { categoryId: 'subscriptions', note: 'Video' };

    expect(
      findPatternsInHistory([
        { ...fields, date: '2026-02-10', amountMinor: 1299 },
        { ...fields, date: '2026-03-10', amountMinor: 1599 },
      ]),
    ).toMatchObject([{ kind: 'priceRise', previousMinor: 1299, monthlySavingMinor: 300 }]);
  });

  it('does not take a moving exchange rate as a price rise', () => {
    const fields = {
      categoryId: 'subscriptions',
      note: 'Video',
      currency: 'EUR',
      rateCurrency: 'USD',
    };

    expect(
      findPatternsInHistory([
        { ...fields, date: '2026-02-10', rateToDefault: '1.0' },
        { ...fields, date: '2026-03-10', rateToDefault: '1.3' },
      ]),
    ).toEqual([]);
  });

  it('finds a limit that the current pace will pass', () => {
    const budget = buildBudget({ categoryLimits: { groceries: 100_000 } });

    expect(findPatternsInHistory([], [budget])).toMatchObject([
      { kind: 'limitAtRisk', projectedMinor: 124_000, monthlySavingMinor: 24_000 },
    ]);
  });

  it('caps the saving for a passed limit at a quarter of the spend', () => {
    const budget = buildBudget({ categoryLimits: { dining: 1000 } });

    expect(
      findPatternsInHistory([{ categoryId: 'dining', amountMinor: 8000 }], [budget]),
    ).toMatchObject([{ kind: 'limitPassed', monthlySavingMinor: 2000 }]);
  });

  it('does not propose pausing an essential category that passed its limit', () => {
    expect(
      findPatternsInHistory([], [buildBudget({ categoryLimits: { groceries: 1000 } })]),
    ).toEqual([]);
  });
});

describe('hasEnoughData', () => {
  it.each([
    ['nine days of entries', listRecentDates(9), false],
    ['ten entries on one day', Array(10).fill(TODAY), false],
    ['ten days of entries', listRecentDates(10), true],
  ])('checks %s', (_description, dates, expected) => {
    expect(
      hasEnoughData({ entries: buildFieldsForDates(dates, {}).map(buildEntry), today: TODAY }),
    ).toBe(expected);
  });
});
