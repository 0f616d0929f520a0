import fc from 'fast-check';

import { buildEntry, USD_TARGET } from '../../../../test/support/build-documents';
import { readStatement } from '../../../../test/support/read-statement';
import { generateCsvChunks } from '../export/csv-export';

const VALID_LINES = [
  'Date,Description,Amount,Status',
  '2026-03-14,Bakery,-4.50,Done',
  '2026-03-15,Cinema,-9.00,Done',
];

describe('readTransactions', () => {
  it.each([
    ['invalidDate', '31/02/2026,Taxi,-1.00,Done'],
    ['missingDate', ',Taxi,-1.00,Done'],
    ['missingAmount', '2026-03-16,Taxi,,Done'],
    ['notANumber', '2026-03-16,Taxi,ten,Done'],
    ['notPositive', '2026-03-16,Interest,0.00,Done'],
    ['shiftedCells', '2026-03-16,Rent,-1,200.00,Done'],
    ['summary', '2026-03-16,Closing balance,250.00,'],
    ['summary', 'Total,,-13.50,'],
    ['failed', '2026-03-16,Taxi,-1.00,DECLINED'],
  ])('lists a row as %s: %s', async (reason, line) => {
    const { skippedRows } = await readStatement([...VALID_LINES, line]);
    expect(skippedRows).toMatchObject([{ line: 4, reason }]);
  });

  it.each(['TOTAL', 'New Balance', 'Balance transfer fee'])(
    'keeps the merchant %s',
    async (merchant) => {
      const { transactions } = await readStatement([
        ...VALID_LINES,
        `2026-03-16,${merchant},-1.00,Done`,
      ]);
      expect(transactions.at(-1).description).toBe(merchant);
    },
  );

  it.each([
    ['a description', '2026-03-16,Card 4111 1111 1111 1111,-1.00,Done'],
    ['a skipped row', '4111111111111111,,,'],
  ])('masks a card number in %s', async (_, line) => {
    expect(JSON.stringify(await readStatement([...VALID_LINES, line]))).not.toContain('1111');
  });
});

describe('the CSV export', () => {
  const entryArbitrary = fc.record({
    date: fc.constantFrom('2026-03-01', '2026-03-21', '2025-12-31'),
    amountMinor: fc.oneof(fc.integer({ min: 1, max: 99_999 }), fc.integer({ min: 1, max: 1e10 })),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    isRefund: fc.boolean(),
    note: fc.constantFrom('', 'Refund', '=1+1', 'καφές', 'Smith; "Jones", Co', 'Salary'),
  });

  it.each(['.', ','])('imports back with the decimal mark %s', async (decimalMark) => {
    const property = fc.asyncProperty(
      fc.array(entryArbitrary, { minLength: 1 }),
      async (fields) => {
        const source = {
          entries: fields.map((overrides) => buildEntry({ ...overrides, rateCurrency: 'USD' })),
          target: USD_TARGET,
          getCategory: () => ({ name: 'Groceries' }),
          getMemberName: null,
        };
        const { transactions } = await readStatement(
          Buffer.from([...generateCsvChunks(source, decimalMark)].join('')),
        );
        expect(transactions).toMatchObject(
          fields.map(({ note, isRefund, ...rest }) => ({
            ...rest,
            description: note,
            isCredit: isRefund,
          })),
        );
      },
    );
    await fc.assert(property, { seed: 7 });
  });
});
