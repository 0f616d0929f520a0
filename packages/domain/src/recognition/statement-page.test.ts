import { buildTextRows } from '../../../../test/support/build-text-rows';
import { parseStatementPage } from './statement-page';

function listRows(page) {
  const { rows } = parseStatementPage(buildTextRows(page), 'MDY');
  return rows.map(({ dateText, description, amountText }) => [dateText, description, amountText]);
}

function readPeriodEnd(heading, dateText, dateOrder = 'MDY') {
  return parseStatementPage(buildTextRows(`${heading}\n${dateText}  SHOP  4.50`), dateOrder)
    .periodEnd;
}

describe('parseStatementPage', () => {
  it('takes the first of a transaction date and a posting date', () => {
    expect(listRows('12/05  12/07  BOOK BARN  $1,018.99')).toEqual([
      ['12/05', 'BOOK BARN', '$1,018.99'],
    ]);
  });

  it('splits a date from a description in the same cell', () => {
    expect(listRows('Dec5 BOOK BARN  18.99')).toEqual([['Dec 5', 'BOOK BARN', '18.99']]);
  });

  it('keeps the sign and the credit marker', () => {
    const rows = listRows(`
      12/05  REFUND   -18.99
      12/06  PAYMENT   50.00  CR`);
    expect(rows.map((row) => row[2])).toEqual(['-18.99', '50.00 CR']);
  });

  it('marks debit and credit columns and drops the balance', () => {
    expect(
      listRows(`
      Date    Details     Paid out    Paid in    Balance
      03 Mar  BOOK BARN      18.99                981.01
      04 Mar  SALARY                   900.00   1,881.01`),
    ).toEqual([
      ['03 Mar', 'BOOK BARN', '18.99 DR'],
      ['04 Mar', 'SALARY', '900.00 CR'],
    ]);
  });

  it('drops a running balance on a page without headers', () => {
    const rows = listRows(`
      03/03  BOOK BARN   18.99   981.01
      03/04  TRANSIT      2.90   978.11`);
    expect(rows.map((row) => row[2])).toEqual(['18.99', '2.90']);
  });

  it('marks unsigned amounts under a credits heading', () => {
    const rows = listRows(`
      Deposits and additions
      03/03  PAYROLL    900.00
      Withdrawals
      03/04  TRANSIT      2.90`);
    expect(rows.map((row) => row[2])).toEqual(['900.00 CR', '2.90']);
  });

  it('gives an undated row the date above it', () => {
    const rows = listRows(`
      03 Mar  BOOK BARN   18.99
              TRANSIT      2.90`);
    expect(rows[1]).toEqual(['03 Mar', 'TRANSIT', '2.90']);
  });

  it('joins a description that wraps', () => {
    expect(
      listRows(`
      Date    Details        Amount
      03 Mar  CARD PAYMENT
              BOOK BARN       18.99`),
    ).toEqual([['03 Mar', 'CARD PAYMENT BOOK BARN', '18.99']]);
  });

  it('ignores a foreign amount inside a description', () => {
    expect(
      listRows(`
      03/03  CAFE DU PARC                  13.08
             EURO 12.00`),
    ).toHaveLength(1);
  });

  it('leaves out balances and totals', () => {
    const rows = listRows(`
      03/01  Previous balance   500.00
      03/03  TOTAL WINE          18.99
             Total for period    18.99
             New balance        518.99`);
    expect(rows).toEqual([['03/03', 'TOTAL WINE', '18.99']]);
  });

  it('keeps a row with an illegible amount, so that the preview reports it', () => {
    const rows = listRows(`
      03/03  BOOK BARN   18.99
      03/04  TRANSIT`);
    expect(rows[1]).toEqual(['03/04', 'TRANSIT', '']);
  });

  it('keeps a row with an illegible date, so that the preview reports it', () => {
    const rows = listRows(`
      03/03  BOOK BARN   18.99
      0?/x4  TRANSIT      2.90`);
    expect(rows[1][0]).toBe('0?/x4');
  });

  it.each([
    'Statement period 12/15/2026 - 01/14/2027',
    'Period 12/15/2026-01/14/2027',
    'Dec 15 - Jan 14, 2027',
    'December 15, 2026 through January 14, 2027',
    'Closing date 01/14/27  Payment due 02/09/27',
  ])('finds the end of the period in "%s"', (heading) => {
    expect(readPeriodEnd(heading, '12/20')).toBe('2027-01-14');
  });

  it('does not take the start of the period for its end', () => {
    expect(readPeriodEnd('Period 12/15/2026 - 0?/1x', '12/20') > '2026-12-20').toBe(true);
  });

  it('reads an ambiguous closing date in the order of the rows', () => {
    expect(readPeriodEnd('Statement date 04/01/2027', '20/12')).toBe('2027-01-04');
  });
});
