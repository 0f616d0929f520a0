import { getLocaleDateOrder } from './locale-date-order';

describe('getLocaleDateOrder', () => {
  it.each([
    ['en-US', 'MDY'],
    ['en-GB', 'DMY'],
    ['de-DE', 'DMY'],
    ['ja-JP', 'YMD'],
  ])('returns the order of %s', (languageTag, expectedOrder) => {
    expect(getLocaleDateOrder(languageTag)).toBe(expectedOrder);
  });
});
