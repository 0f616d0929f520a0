import '../support/native-typed-arrays';

import { parseIsoDate, shiftDate } from '@tallypaw/domain/calendar/dates';
import { formatPlainAmount } from '@tallypaw/domain/money/amount';
import { readStatementPhotoContract } from '@tallypaw/domain/recognition/recognition-contracts';
import { inferMapping } from '@tallypaw/domain/statement/infer-mapping';
import { createPhotoTable, PHOTO_COLUMNS } from '@tallypaw/domain/statement/photo-table';
import { readTransactions } from '@tallypaw/domain/statement/read-transactions';
import { format } from 'date-fns/format';
import sharp from 'sharp';

import { RECEIPT_LAYOUT, renderPage } from '../../dev/sample-photos/render-page';
import { TEST_CARD_NUMBER } from '../../dev/sample-photos/sample-receipt';
import { seedAccount } from '../support/emulators';
import { createTestBackend } from '../support/test-backend';

const LAYOUT = {
  width: 1240,
  fontFamily: 'DejaVu Sans',
  columns: [
    { x: 60, anchor: 'start' },
    { x: 220, anchor: 'start' },
    { x: 1180, anchor: 'end' },
  ],
} as const;
const MERCHANTS = [
  'CORNER MARKET 0412',
  'CITY TRANSIT',
  'NOODLE HOUSE',
  '7-ELEVEN 2231',
  'BOOK BARN',
];
const TRANSACTIONS = Array.from({ length: 20 }, (_, index) => ({
  date: shiftDate('2024-12-20', index),
  amountMinor: (((index + 1) ** 3 * 37) % 150_000) + 99,
}));

function renderStatement(datePattern) {
  return renderPage(
    [
      ['Harbor Card statement'],
      ['Statement period 12/15/2024 - 01/14/2025'],
      ['Payment due date 02/09/2025'],
      ['Date', 'Description', 'Amount'],
      ...TRANSACTIONS.map(({ date, amountMinor }, index) => [
        format(parseIsoDate(date), datePattern),
        MERCHANTS[index % MERCHANTS.length],
        formatPlainAmount(amountMinor, 'USD'),
      ]),
      ['', 'New balance', '9,120.55'],
    ],
    LAYOUT,
  );
}

async function readStatementPhoto(image) {
  const request = { imageBase64: image.toString('base64'), dateOrder: 'MDY' } as const;
  return createTestBackend().call(await seedAccount(), readStatementPhotoContract, request);
}

describe('readStatementPhoto', () => {
  it.each([
    { datePattern: 'MM/dd', tilt: 4 },
    { datePattern: 'MMM d', tilt: -7 },
    { datePattern: 'dd MMM', tilt: 93 },
  ])(
    'reads all 20 rows dated $datePattern across New Year, blurred and tilted by $tilt degrees',
    async ({ datePattern, tilt }) => {
      const photo = await sharp(await renderStatement(datePattern))
        .rotate(tilt, { background: '#6b5a48' })
        .blur(1.4)
        .jpeg({ quality: 70 })
        .toBuffer();

      const table = createPhotoTable([await readStatementPhoto(photo)], '2027-01-10');
      const { transactions } = await readTransactions(
        table,
        await inferMapping(table, 'USD', PHOTO_COLUMNS),
      );

      expect(transactions).toMatchObject(TRANSACTIONS);
    },
  );

  it('masks a card number in a description', async () => {
    const photo = await renderPage(
      [['03/14/2026', `TRANSFER ${TEST_CARD_NUMBER} OK`, '25.00']],
      LAYOUT,
    );
    expect((await readStatementPhoto(photo)).rows[0].description).toBe('TRANSFER •••• OK');
  });

  it('refuses a page without transactions', async () => {
    const photo = await renderPage(
      [['Terms and conditions'], ['apply to every account']],
      RECEIPT_LAYOUT,
    );
    expect(await readStatementPhoto(photo)).toEqual({ status: 'unrecognized' });
  });
});
