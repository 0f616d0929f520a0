import { findDateOrders } from './date-order';

describe('findDateOrders', () => {
  it.each([
    ['a day above 12 in second position', ['12/01/2026', '12/31/2026'], ['MDY']],
    ['a day above 12 in first position', ['12/01/2026', '31/12/2026'], ['DMY']],
    ['dots', ['01.02.2026', '03.02.2026'], ['DMY']],
    ['a two-digit year in first position', ['26/01/05', '26/01/20'], ['YMD']],
    ['a two-digit year in last position', ['05/01/26', '20/01/26'], ['DMY']],
  ])('returns one order given %s', async (_, texts, expectedOrders) => {
    expect(await findDateOrders(texts)).toEqual(expectedOrders);
  });

  it('returns both orders when no day exceeds 12', async () => {
    expect(await findDateOrders(['01/02/2026', '03/02/2026'])).toEqual(['DMY', 'MDY']);
  });

  it('ignores an impossible date', async () => {
    expect(await findDateOrders(['01/02/2026', '31/02/2026'])).toEqual(['DMY', 'MDY']);
  });
});
