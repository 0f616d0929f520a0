import { inferMapping } from './infer-mapping';
import { needsPeriodEnd } from './missing-year';
import { readTransactions } from './read-transactions';
import { readStatementTable } from './statement-table';

const YEARLESS_CSV = Buffer.from('Date,Description,Amount\n12/28,Lunch,12.05\n01/03,Taxi,11.10');

describe('a file without years', () => {
  it('needs a period end', async () => {
    expect(needsPeriodEnd(await readStatementTable(YEARLESS_CSV))).toBe(true);
  });

  it('takes its years from the period end, although the amounts resemble dates', async () => {
    const table = { ...(await readStatementTable(YEARLESS_CSV)), periodEnd: '2027-01-05' };
    const { transactions } = await readTransactions(table, await inferMapping(table, 'USD'));
    expect(transactions).toMatchObject([
      { date: '2026-12-28', amountMinor: 1205 },
      { date: '2027-01-03', amountMinor: 1110 },
    ]);
  });
});

describe('a file with years', () => {
  it('needs no period end, although its times resemble dates', async () => {
    const table = await readStatementTable(Buffer.from('Date,Time,Amount\n2026-03-14,12.05,-3.00'));
    expect(needsPeriodEnd(table)).toBe(false);
  });
});
