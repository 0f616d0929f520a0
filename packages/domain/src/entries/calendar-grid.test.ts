import { getSpendLevel, listCalendarWeeks } from './calendar-grid';

describe('listCalendarWeeks', () => {
  it('fits a February that starts on the first weekday into four weeks', () => {
    expect(listCalendarWeeks('2026-02', 0)).toHaveLength(4);
  });

  it('pads the first week up to firstWeekday', () => {
    expect(listCalendarWeeks('2026-02', 1)[0]).toEqual([...Array(6).fill(null), '2026-02-01']);
  });

  it('ends a leap February on the 29th', () => {
    expect(listCalendarWeeks('2028-02', 0).flat().filter(Boolean).at(-1)).toBe('2028-02-29');
  });
});

describe('getSpendLevel', () => {
  it('keeps ordinary days distinct beside one large payment', () => {
    const dayTotals = [500, 4000, 90000];
    expect(dayTotals.map((total) => getSpendLevel(total, dayTotals))).toEqual([1, 2, 3]);
  });

  it('gives level 0 to a net refund', () => {
    expect(getSpendLevel(-500, [-500, 4000])).toBe(0);
  });
});
