import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { DATE_ORDERS } from '@tallypaw/domain/calendar/date-cell';
import { formatIsoDate } from '@tallypaw/domain/calendar/dates';
import { isKnownCurrency } from '@tallypaw/domain/money/currency';
import type { ReceiptOptions } from '@tallypaw/domain/receipt/parse-receipt';
import { readReceiptPhoto } from '@tallypaw/functions/recognition/read-photo';

const USAGE = 'usage: parse:receipt [--date-order DMY|MDY|YMD] [--currency CODE] FILE...';
const EMPTY_RESULT = { total: null, date: null, merchant: null, items: [] };

async function parseFile(file: string, options: ReceiptOptions): Promise<object> {
  const bytes = await readFile(file).catch((error: Error) => error);
  if (bytes instanceof Error) {
    process.exitCode = 1;
    return { file, ...EMPTY_RESULT, error: bytes.message };
  }
  const result = await readReceiptPhoto(bytes, options);
  if (result.status !== 'read') return { file, ...EMPTY_RESULT, error: result.status };

  const { total, date, merchant, items, tax, tip, discount, currency } = result.receipt;
  const itemFields = items.map(({ label, amount, categoryKey }) => ({
    label,
    amount,
    categoryKey,
  }));
  return { file, total, date, merchant, items: itemFields, tax, tip, discount, currency };
}

async function parseReceipts(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': { type: 'string', default: 'MDY' },
      currency: { type: 'string', default: 'USD' },
    },
  });
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order'].toUpperCase());
  const defaultCurrency = values.currency.toUpperCase();
  if (files.length === 0 || !dateOrder || !isKnownCurrency(defaultCurrency)) throw new Error(USAGE);

  const options = { dateOrder, defaultCurrency, today: formatIsoDate(new Date()) };
  for (const file of files) console.log(JSON.stringify(await parseFile(file, options)));
}

parseReceipts().catch((error: Error) => {
  console.error(`parse:receipt: ${error.message}`);
  process.exitCode = 1;
});
