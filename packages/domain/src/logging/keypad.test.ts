import { applyKey, formatExpression } from './keypad';

function typeKeys(keys, maxFractionDigits = 2) {
  return [...keys].reduce((expression, key) => applyKey(expression, key, maxFractionDigits), '');
}

describe('applyKey', () => {
  it('prefixes a leading decimal mark with zero', () => {
    expect(typeKeys('.5')).toBe('0.5');
  });

  it('drops leading zeros', () => {
    expect(typeKeys('007')).toBe('7');
  });

  it('ignores a second decimal mark in one operand', () => {
    expect(typeKeys('1.2.3')).toBe('1.23');
  });

  it('ignores digits beyond maxFractionDigits', () => {
    expect(typeKeys('1.234')).toBe('1.23');
  });

  it('ignores the decimal mark when maxFractionDigits is 0', () => {
    expect(typeKeys('15.', 0)).toBe('15');
  });

  it('ignores a leading operator', () => {
    expect(typeKeys('×2')).toBe('2');
  });

  it('replaces a trailing operator', () => {
    expect(typeKeys('2+×3')).toBe('2×3');
  });

  it('drops a trailing decimal mark before an operator', () => {
    expect(typeKeys('2.+3')).toBe('2+3');
  });

  it('limits the expression to 80 characters', () => {
    expect(typeKeys('1+'.repeat(100))).toHaveLength(80);
  });

  it('removes the last character on backspace', () => {
    expect(applyKey('12+', 'backspace', 2)).toBe('12');
  });
});

describe('formatExpression', () => {
  it('groups only the integer digits of each operand', () => {
    expect(formatExpression('1234.5678×1000', '.')).toBe('1,234.5678 × 1,000');
  });

  it('swaps the marks in a decimal-comma locale', () => {
    expect(formatExpression('1234.5', ',')).toBe('1.234,5');
  });
});
