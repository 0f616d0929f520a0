import { getCompactAmount } from './compact-amount';

describe('getCompactAmount', () => {
  it.each([
    [40, 0.4, 'units'],
    [3670, 37, 'units'],
    [99960, 1, 'thousands'],
    [123456, 1.2, 'thousands'],
    [-4560000, -46, 'thousands'],
    [10_000_000_000, 100, 'millions'],
  ])('shortens %d cents to %d %s', (amountMinor, value, magnitude) => {
    expect(getCompactAmount(amountMinor, 'USD')).toEqual({ value, magnitude });
  });
});
