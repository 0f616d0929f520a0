import { isDateCell, parseDateCell } from './date-cell';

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
