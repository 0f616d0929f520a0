import { inferMapping } from '@tallypaw/domain/statement/infer-mapping';
import {
  readTransactions,
  type StatementReading,
} from '@tallypaw/domain/statement/read-transactions';
import {
  isCompleteMapping,
  type StatementMapping,
} from '@tallypaw/domain/statement/statement-mapping';
import { readStatementTable } from '@tallypaw/domain/statement/statement-table';

type StatementContent = string[] | Uint8Array;

function toBytes(content: StatementContent): Uint8Array {
  return Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
}

export async function inferStatementMapping(
  content: StatementContent,
  currency = 'USD',
): Promise<StatementMapping> {
  return inferMapping(await readStatementTable(toBytes(content)), currency);
}

/** Reads lines or bytes with the automatic mapping. */
export async function readStatement(
  content: StatementContent,
  currency = 'USD',
): Promise<StatementReading> {
  const table = await readStatementTable(toBytes(content));
  const mapping = await inferMapping(table, currency);
  if (!isCompleteMapping(mapping))
    throw new Error(`mapping is ambiguous: ${JSON.stringify(mapping)}`);
  return readTransactions(table, mapping);
}

/** Returns the minor amounts, negative for money coming in. */
export async function readSpendAmounts(
  content: StatementContent,
  currency = 'USD',
): Promise<number[]> {
  const { transactions } = await readStatement(content, currency);
  return transactions.map(({ amountMinor, isCredit }) => (isCredit ? -amountMinor : amountMinor));
}
