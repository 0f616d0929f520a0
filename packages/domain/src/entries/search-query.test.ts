import { buildEntry } from '../../../../test/support/build-documents';
import { createQueryMatcher } from './search-query';

function matchQuery(query, overrides, decimalMark = '.') {
  const context = {
    target: { defaultCurrency: 'USD', conversionRates: {} },
    categoryNames: new Map([
      ['groceries', 'Groceries'],
      ['health', 'Health'],
    ]),
    decimalMark,
  };
  return createQueryMatcher(query, context)(buildEntry(overrides));
}

const BANDAGES = { label: 'Bandages', amountMinor: 340, categoryId: 'health' };

describe('createQueryMatcher', () => {
  it('matches every entry for a blank query', () => {
    expect(matchQuery('  ', {})).toBe(true);
  });

  it('ignores case and accents in a note', () => {
    expect(matchQuery('CAFE', { note: 'Café Luna' })).toBe(true);
  });

  it('matches the words in any order', () => {
    expect(matchQuery('market corner', { note: 'Corner market' })).toBe(true);
  });

  it('requires every word', () => {
    expect(matchQuery('corner bakery', { note: 'Corner market' })).toBe(false);
  });

  it('matches an item label', () => {
    expect(matchQuery('banda', { items: [BANDAGES] })).toBe(true);
  });

  it('matches a category name', () => {
    expect(matchQuery('grocer', {})).toBe(true);
  });

  it('treats pattern characters as text', () => {
    expect(matchQuery('.*', { note: 'Lunch' })).toBe(false);
  });

  it.each([
    ['12', 1299, true],
    ['12', 12000, false],
    ['12.', 1250, true],
    ['12.5', 1259, true],
    ['12.50', 1259, false],
    ['$12.50', 1250, true],
    ['0.05', 5, true],
    ['0.05', 50, false],
    ['.5', 50, true],
    ['1,234', 123450, true],
    ['1,234.50', 123450, true],
  ])('compares %s with %d minor units as %s', (query, amountMinor, expected) => {
    expect(matchQuery(query, { amountMinor })).toBe(expected);
  });

  it('reads a decimal comma', () => {
    expect(matchQuery('14,99', { amountMinor: 1499 }, ',')).toBe(true);
  });

  it('matches an item amount', () => {
    expect(matchQuery('3.40', { items: [BANDAGES] })).toBe(true);
  });

  it.each(['1500', '10.05'])(
    'matches a foreign entry by its own or converted amount %s',
    (query) => {
      const entry = {
        amountMinor: 1500,
        currency: 'JPY',
        rateToDefault: '0.0067',
        rateCurrency: 'USD',
      };
      expect(matchQuery(query, entry)).toBe(true);
    },
  );
});
