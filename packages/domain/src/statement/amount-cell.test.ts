import { convertCellToMinor, parseAmountCell } from './amount-cell';

function convertText(text, decimalMark, currency = 'USD') {
  return convertCellToMinor(parseAmountCell(text), decimalMark, currency);
}

describe('parseAmountCell', () => {
  it.each(['-5.00', '−5,00', '5.00-', '($5.00)', '$-5.00', '- 5,00 €', '▲500', "'-5.00"])(
    'reads %s as negative',
    (text) => {
      expect(parseAmountCell(text).isNegative).toBe(true);
    },
  );

  it('does not take the dash of "12,-" for a minus sign', () => {
    expect(parseAmountCell('12,-')).toMatchObject({ numberText: '12', isNegative: false });
  });

  it.each([
    ['5.00 CR', 'credit'],
    ['5.00Dr', 'debit'],
  ])('reads the marker of %s', (text, direction) => {
    expect(parseAmountCell(text).direction).toBe(direction);
  });

  it.each([
    ['CHF 5.00', 'CHF'],
    ['£5.00', 'GBP'],
    ['Ł5.00', 'GBP'],
    ['｣5.00', 'GBP'],
    ['US$5.00', 'USD'],
    ['R$ 5,00', 'BRL'],
    ['5,00 zł', null],
    ['$5.00', null],
  ])('reads the currency of %s as %s', (text, currency) => {
    expect(parseAmountCell(text).currency).toBe(currency);
  });

  it.each(['about 5', '5%', '12:30', '2026-01-05', '12 5', '#REF!'])('rejects %s', (text) => {
    expect(parseAmountCell(text)).toBeNull();
  });
});

describe('convertCellToMinor', () => {
  it.each([
    ['$1,234.56', '.', 123456],
    ['1.234,56 €', ',', 123456],
    ['1 234,56 zł', ',', 123456],
    ["1'234.56", '.', 123456],
    ['Rs. 1,23,456.00', '.', 12345600],
    ['$.23', '.', 23],
    ['Ł4.50', '.', 450],
    ['12.3400', '.', 1234],
    ['12.340000000000002', '.', 1234],
    ['4.5E+01', '.', 4500],
  ])('converts %s', (text, decimalMark, amountMinor) => {
    expect(convertText(text, decimalMark)).toEqual({ isValid: true, amountMinor });
  });

  it('uses the minor digits of the currency', () => {
    expect(convertText('463.872', '.', 'LYD').amountMinor).toBe(463872);
  });

  it.each([
    ['12,50', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['12.345', 'tooManyDecimals'],
    ['100000000.01', 'tooLarge'],
  ])('refuses %s as %s', (text, error) => {
    expect(convertText(text, '.')).toEqual({ isValid: false, error });
  });
});
