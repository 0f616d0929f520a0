import fc from 'fast-check';

import { formatAmount, formatPlainAmount, MAX_AMOUNT_MINOR, parseAmount } from './amount';
import { CURRENCIES } from './currency';

const amountArbitrary = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });

describe('parseAmount', () => {
  it.each([
    ['14,99', 'EUR', ',', 1499],
    ['14,99', 'EUR', '.', 1499],
    ['14.99', 'EUR', ',', 1499],
    ['463.872', 'LYD', '.', 463_872],
    ['1500', 'JPY', '.', 1500],
    ['1,234.50', 'USD', '.', 123_450],
    ['1.234,50', 'EUR', ',', 123_450],
    ['1 234,5', 'EUR', ',', 123_450],
    ['1,23,456', 'INR', '.', 12_345_600],
    ['.5', 'USD', '.', 50],
    ['12.', 'USD', '.', 1200],
    ['100000000', 'USD', '.', MAX_AMOUNT_MINOR],
  ] as const)('reads %s %s with decimal mark "%s"', (text, currency, decimalMark, amountMinor) => {
    expect(parseAmount(text, currency, decimalMark)).toEqual({ isValid: true, amountMinor });
  });

  it.each([
    ['', 'notPositive'],
    ['0.00', 'notPositive'],
    ['-5', 'notANumber'],
    ['1e3', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1.005', 'tooManyDecimals'],
    ['100000000.01', 'tooLarge'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(parseAmount(text, 'USD', '.')).toEqual({ isValid: false, error });
  });

  it.each(['.', ','] as const)('inverts formatPlainAmount with "%s" in every currency', (mark) => {
    const property = fc.property(amountArbitrary, (amountMinor) =>
      CURRENCIES.every(({ code }) => {
        const result = parseAmount(formatPlainAmount(amountMinor, code, mark), code, mark);
        return result.isValid && result.amountMinor === amountMinor;
      }),
    );
    expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
  });
});

describe('formatAmount', () => {
  it.each([
    [123_450, 'USD', 'always', '$1,234.50'],
    [-500, 'USD', 'always', '−$5.00'],
    [500, 'USD', 'unlessZero', '$5'],
    [550, 'USD', 'unlessZero', '$5.50'],
    [5849, 'USD', 'never', '$58'],
    [1500, 'JPY', 'always', '¥1,500'],
  ] as const)('shows %i %s with fraction %s as %s', (amountMinor, currency, display, expected) => {
    expect(formatAmount(amountMinor, currency, 'en-US', display)).toBe(expected);
  });

  it('shows every minor digit in every currency', () => {
    const property = fc.property(amountArbitrary, (amountMinor) =>
      CURRENCIES.every(
        ({ code }) =>
          Number(formatAmount(amountMinor, code, 'en-US').replace(/\D/g, '')) === amountMinor,
      ),
    );
    expect(fc.check(property, { seed: 1, numRuns: 30 }).counterexample).toBeNull();
  });
});
