import { buildEntry, USD_TARGET } from '../../../../test/support/build-documents';
import { shiftDate } from '../calendar/dates';
import { getHistoryRange, getMonthlyAverages, listLoggedPeriods } from './spending-history';

const TODAY = '2026-03-21';

function buildDailyEntries(dayCount, overrides = {}) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildEntry({ date: shiftDate(TODAY, -index), ...overrides }),
  );
}

describe('getHistoryRange', () => {
  it('covers the three months that end today', () => {
    expect(getHistoryRange(TODAY)).toEqual({ start: '2025-12-22', end: TODAY });
  });
});

describe('listLoggedPeriods', () => {
  it.each([
    [14, 0],
    [28, 1],
    [45, 1],
    [90, 3],
  ])('finds in %d days of logging %d periods', (dayCount, expected) => {
    expect(listLoggedPeriods(buildDailyEntries(dayCount), TODAY)).toHaveLength(expected);
  });

  it('does not take generated entries as logging', () => {
    expect(listLoggedPeriods(buildDailyEntries(90, { recurringId: 'rule' }), TODAY)).toEqual([]);
  });
});

describe('getMonthlyAverages', () => {
  it('divides each category total by the period count', () => {
    const periods = listLoggedPeriods(buildDailyEntries(90), TODAY);

    expect(getMonthlyAverages(periods, USD_TARGET).get('groceries')).toBe(30_000);
  });
});
