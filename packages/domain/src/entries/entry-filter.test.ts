import { buildEntry } from '../../../../test/support/build-documents';
import { EMPTY_ENTRY_FILTER, matchesFilter } from './entry-filter';

function applyFilter(filter, overrides) {
  return matchesFilter(buildEntry(overrides), { ...EMPTY_ENTRY_FILTER, ...filter });
}

describe('matchesFilter', () => {
  const items = [{ label: 'Bandages', amountMinor: 340, categoryId: 'health' }];

  it('matches any of several categories', () => {
    expect(applyFilter({ categoryIds: ['dining', 'groceries'] }, {})).toBe(true);
  });

  it("matches an entry under its items' category", () => {
    expect(applyFilter({ categoryIds: ['health'] }, { items })).toBe(true);
  });

  it("ignores the entry's own category when it has items", () => {
    expect(applyFilter({ categoryIds: ['groceries'] }, { items })).toBe(false);
  });

  it.each([
    ['cash', true],
    ['card', false],
    [null, false],
  ])('compares payment method %s with a cash filter as %s', (paymentMethod, expected) => {
    expect(applyFilter({ paymentMethods: ['cash'] }, { paymentMethod })).toBe(expected);
  });

  it.each([
    ['2026-03-09', false],
    ['2026-03-10', true],
    ['2026-03-20', true],
    ['2026-03-21', false],
  ])('compares %s with March 10 to 20 as %s', (date, expected) => {
    const range = { start: '2026-03-10', end: '2026-03-20' };
    expect(applyFilter({ range }, { date })).toBe(expected);
  });
});
