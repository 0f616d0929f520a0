import { isDateCell, parseDateCell } from './date-cell';
import { findDateOrders } from './date-order';

describe('parseDateCell', () => {
  it.each([
    '2026-09-01',
    '2026/9/1',
    '2026. 09. 01.',
    '20260901',
    '01092026',
    '01.09.26',
    '1/9/2026',
    '01 SEP 26',
    '1-Sept-2026',
    '01SEP2026',
    'September 1st, 2026',
    'Tue, 1 Sep 2026',
    '1 de septiembre de 2026',
    '2026年9月1日',
    'R8.09.01',
    '46266',
    '01/09/2026 11:59 PM',
    '2026-09-01T23:30:00.000-08:00',
    '20260901120000[0:GMT]',
  ])('reads %s', (text) => {
    expect(parseDateCell(text, 'DMY')).toBe('2026-09-01');
  });

  it.each(['31/02/2027', '00/01/2027', '2027-13-01', 'Pending', '12.50', '1 Foo 2026', ''])(
    'rejects "%s"',
    (text) => {
      expect(parseDateCell(text, 'DMY')).toBeNull();
    },
  );

  it('takes a missing year from the period, across New Year', () => {
    const dates = ['Dec 28', 'Jan 3'].map((text) =>
      parseDateCell(text, 'MDY', { periodEnd: '2027-01-05' }),
    );
    expect(dates).toEqual(['2026-12-28', '2027-01-03']);
  });
});

describe('isDateCell', () => {
  it('does not take a bare number for a date', () => {
    expect(isDateCell('46266')).toBe(false);
  });
});

describe('findDateOrders', () => {
  it.each([
    ['a day above 12 in second position', ['12/01/2026', '12/31/2026'], ['MDY']],
    ['a day above 12 in first position', ['12/01/2026', '31/12/2026'], ['DMY']],
    ['dots', ['01.02.2026', '03.02.2026'], ['DMY']],
    ['a two-digit year in first position', ['26/01/05', '26/01/20'], ['YMD']],
    ['a two-digit year in last position', ['05/01/26', '20/01/26'], ['DMY']],
  ])('is settled by %s', async (_, texts, expectedOrders) => {
    expect(await findDateOrders(texts)).toEqual(expectedOrders);
  });

  it('stays open when no day exceeds 12', async () => {
    expect(await findDateOrders(['01/02/2026', '03/02/2026'])).toEqual(['DMY', 'MDY']);
  });

  it('is not settled by an impossible date', async () => {
    expect(await findDateOrders(['01/02/2026', '31/02/2026'])).toEqual(['DMY', 'MDY']);
  });
});
