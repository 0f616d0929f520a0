import fc from 'fast-check';

import { readStatement } from '../../../../test/support/read-statement';
import { inferMapping } from './infer-mapping';
import { readTransactions } from './read-transactions';
import { StatementError } from './statement-error';
import { readStatementTable } from './statement-table';

const HEADER = 'Date,Description,Amount';

async function readDescriptions(content, currency) {
  const { transactions } = await readStatement(content, currency);
  return transactions.map(({ description }) => description);
}

function createLines(rowCount) {
  return [HEADER, ...Array.from({ length: rowCount }, () => '2026-03-14,Corner market,-4.50')];
}

describe('encodings', () => {
  it('reads UTF-16', async () => {
    const text =
      '\uFEFFDátum\tKözlemény\tÖsszeg\r\n2025.12.04\tPékség\t-100\r\n2025.12.01\tKávézó\t-200\r\n';
    expect(await readDescriptions(Buffer.from(text, 'utf16le'), 'HUF')).toEqual([
      'Pékség',
      'Kávézó',
    ]);
  });

  it('reads Shift_JIS', async () => {
    const row = Buffer.concat([
      Buffer.from('2026/03/14,'),
      Buffer.from('838d815b835c8393', 'hex'),
      Buffer.from(',300\r\n'),
    ]);
    expect(await readDescriptions(Buffer.concat([row, row, row]), 'JPY')).toEqual(
      Array(3).fill('ローソン'),
    );
  });

  it('reads UTF-8 whose first non-ASCII character is on the last line', async () => {
    const descriptions = await readDescriptions([...createLines(1500), '2026-03-15,Café,-1.00']);
    expect(descriptions.at(-1)).toBe('Café');
  });
});

describe('layout', () => {
  it.each([',', ';', '\t', '|'])('reads the delimiter %j below title rows', async (delimiter) => {
    const lines = [
      'Statement of Doe, Jane',
      '',
      HEADER.replaceAll(',', delimiter),
      ['2026-03-14', 'Bakery', '-4.50'].join(delimiter),
    ];
    expect(await readDescriptions(lines)).toEqual(['Bakery']);
  });

  it('reads a file without a header', async () => {
    expect(await readDescriptions(['2026-03-14,Bakery,-4.50', '2026-03-15,Cinema,-9.00'])).toEqual([
      'Bakery',
      'Cinema',
    ]);
  });

  it('counts physical lines across blank rows and quoted line breaks', async () => {
    const { skippedRows } = await readStatement([
      HEADER,
      '',
      '2026-03-14,"Two',
      'lines",-4.50',
      'soon,Bakery,-1.00',
    ]);
    expect(skippedRows).toEqual([{ line: 5, reason: 'invalidDate', value: 'soon' }]);
  });

  it('keeps the rows after an unclosed quote', async () => {
    const descriptions = await readDescriptions([
      HEADER,
      '2026-03-14,"Bakery,-4.50',
      '2026-03-15,Cinema,-9.00',
    ]);
    expect(descriptions).toEqual(['"Bakery', 'Cinema']);
  });

  it('follows the header of a second table in the file', async () => {
    const { transactions } = await readStatement([
      HEADER,
      '2026-03-14,Bakery,-4.50',
      '',
      'Amount,Date,Description',
      '-9.00,2026-03-15,Cinema',
    ]);
    expect(transactions[1]).toMatchObject({
      date: '2026-03-15',
      description: 'Cinema',
      amountMinor: 900,
    });
  });
});

describe('refusals', () => {
  it.each([
    ['empty', Buffer.from('\r\n')],
    ['pdf', Buffer.from('%PDF-1.7')],
    ['spreadsheet', Buffer.from('504b0304', 'hex')],
    ['image', Buffer.from('ffd8ffe0', 'hex')],
    ['otherFormat', ['OFXHEADER:100']],
    ['notText', Buffer.from('SQLite format 3\0')],
    ['noTransactions', [HEADER]],
    ['tooLarge', Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
    ['tooManyRows', createLines(2001)],
  ])('names the cause %s', async (code, content) => {
    await expect(readStatement(content)).rejects.toMatchObject({ code });
  });

  it('accepts exactly 2,000 rows', async () => {
    expect(await readDescriptions(createLines(2000))).toHaveLength(2000);
  });
});

describe('arbitrary input', () => {
  const fragments = [
    '2026-03-14',
    '1/2/26',
    '-4.50',
    '1.234,5',
    '1e+9',
    'CR',
    'Date',
    'Amount',
    'Debit',
    '€',
    'a',
    ' ',
    '"',
    ',',
    ',',
    ';',
    '\n',
    '\r',
  ];
  const csvLikeBytes = fc
    .array(fc.constantFrom(...fragments), { maxLength: 120, size: 'max' })
    .map((parts) => Buffer.from(parts.join('')));

  async function expectReadingOrRefusal(bytes) {
    try {
      const table = await readStatementTable(bytes);
      const mapping = await inferMapping(table, 'USD');
      const reading = await readTransactions(table, {
        ...mapping,
        dateOrder: 'DMY',
        decimalMark: '.',
      });
      expect(reading.transactions.length + reading.skippedRows.length).toBe(table.rows.length);
    } catch (error) {
      if (!(error instanceof StatementError)) throw error;
    }
  }

  it.each([
    ['bytes', fc.uint8Array({ maxLength: 400, size: 'max' })],
    ['CSV fragments', csvLikeBytes],
  ])('accounts for every row of random %s, or refuses the file', async (_, arbitrary) => {
    await fc.assert(fc.asyncProperty(arbitrary, expectReadingOrRefusal), { seed: 7, numRuns: 500 });
  });
});
