import fc from 'fast-check';

import { maskCardNumbers } from './mask-card-numbers';

describe('maskCardNumbers', () => {
  it.each([
    '411111111111',
    '4111111111111111111',
    '4111 1111 1111 1111',
    '3782-822463-10005',
    '4111 - 1111 - 1111 - 1111',
    '４１１１１１１１１１１１１１１１',
    '4111 1111 1111 1111 12 28',
  ])('masks %s', (cardNumber) => {
    expect(maskCardNumbers(`Card ${cardNumber}.`)).toBe('Card ••••.');
  });

  it.each(['12345678901', '2026-08-03 12:45', '1,234,567.89', '12345678901234567890'])(
    'keeps %s',
    (text) => {
      expect(maskCardNumbers(text)).toBe(text);
    },
  );

  it('masks every run of 12 to 19 digits, however it is grouped', () => {
    const digit = fc.tuple(fc.integer({ min: 0, max: 9 }), fc.constantFrom('', '', ' ', '-'));
    const property = fc.property(fc.array(digit, { minLength: 12, maxLength: 19 }), (digits) => {
      expect(maskCardNumbers(`paid ${digits.flat().join('')} today`)).not.toMatch(/\d/);
    });
    fc.assert(property, { seed: 1 });
  });
});
