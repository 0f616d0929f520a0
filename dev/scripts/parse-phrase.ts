/** Prints the purchases in each line of standard input as a line of JSON, without the AI service. */
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { formatIsoDate } from '@tallypaw/domain/calendar/dates';
import {
  extractEntriesContract,
  MAX_PHRASE_LENGTH,
  type PhraseContext,
} from '@tallypaw/domain/phrase/phrase-contracts';
import { parsePhrase } from '@tallypaw/functions/phrase/parser/parse-phrase';

const USAGE =
  'Usage: npm run -s parse:phrase -- [--today YYYY-MM-DD] [--currency USD] [--day-first]';

function readContext(): PhraseContext {
  const { values } = parseArgs({
    options: {
      today: { type: 'string', default: formatIsoDate(new Date()) },
      currency: { type: 'string', default: 'USD' },
      'day-first': { type: 'boolean', default: false },
    },
  });
  const result = extractEntriesContract.request.omit({ text: true }).safeParse({
    today: values.today,
    currency: values.currency.toUpperCase(),
    isDayFirst: values['day-first'],
  });
  if (!result.success) throw new Error(USAGE);
  return result.data;
}

function formatPurchases(line: string, context: PhraseContext): string {
  if (line.length > MAX_PHRASE_LENGTH) {
    console.error(
      `Skipped a line of ${line.length} characters; the limit is ${MAX_PHRASE_LENGTH}.`,
    );
    return '[]';
  }
  const purchases = parsePhrase(line, context)
    .filter(({ amountMinor }) => amountMinor !== null)
    .map(({ amountMinor, currency, categoryKey, date, isRefund }) => ({
      amountMinor,
      currency,
      categoryKey,
      date,
      ...(isRefund && { isRefund }),
    }));
  return JSON.stringify(purchases);
}

async function printPurchases(): Promise<void> {
  const context = readContext();
  for await (const line of createInterface({ input: process.stdin })) {
    console.log(formatPurchases(line, context));
  }
}

printPurchases().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
