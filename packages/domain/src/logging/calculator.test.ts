import fc from 'fast-check';

import { formatPlainAmount } from '../money/amount';
import { calculateAmount } from './calculator';

describe('calculateAmount', () => {
  it.each([
    ['2+3×4', 1400],
    ['10−6÷3', 800],
    ['8÷4×2', 400],
    ['10−2−3', 500],
    ['1−5+10', 600],
  ])('applies precedence and left associativity to %s', (expression, amountMinor) => {
    expect(calculateAmount(expression, 'USD')).toEqual({ isValid: true, amountMinor });
  });

  it('uses decimal arithmetic', () => {
    expect(calculateAmount('1.005×1', 'USD')).toEqual({ isValid: true, amountMinor: 101 });
  });

  it('rounds only the final result', () => {
    expect(calculateAmount('10÷3×3', 'USD')).toEqual({ isValid: true, amountMinor: 1000 });
  });

  it('rounds to the minor unit of the currency', () => {
    expect(calculateAmount('1000÷3', 'JPY')).toEqual({ isValid: true, amountMinor: 333 });
  });

  it('ignores a trailing operator', () => {
    expect(calculateAmount('12÷', 'USD')).toEqual({ isValid: true, amountMinor: 1200 });
  });

  it.each([
    ['1÷0', 'divisionByZero'],
    ['5+1÷0.00', 'divisionByZero'],
    ['3−5', 'negativeResult'],
    ['', 'notPositive'],
    ['1.005', 'tooManyDecimals'],
    ['5−5', 'notPositive'],
    ['100000000.01', 'tooLarge'],
    ['999999999999×999999999999', 'tooLarge'],
  ])('rejects "%s" as %s', (expression, error) => {
    expect(calculateAmount(expression, 'USD')).toEqual({ isValid: false, error });
  });

  it('sums any amounts exactly', () => {
    const amounts = fc.array(fc.integer({ min: 1, max: 1e8 }), { minLength: 1, maxLength: 8 });
    fc.assert(
      fc.property(amounts, (amountsMinor) => {
        const expression = amountsMinor.map((amount) => formatPlainAmount(amount, 'USD')).join('+');
        const amountMinor = amountsMinor.reduce((sum, amount) => sum + amount);
        expect(calculateAmount(expression, 'USD')).toEqual({ isValid: true, amountMinor });
      }),
      { seed: 1 },
    );
  });
});
