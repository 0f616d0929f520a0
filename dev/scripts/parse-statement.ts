import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { isoDateSchema } from '@tallypaw/domain/calendar/dates';
import { isKnownCurrency } from '@tallypaw/domain/money/currency';
import { inferMapping } from '@tallypaw/domain/statement/infer-mapping';
import { needsPeriodEnd } from '@tallypaw/domain/statement/missing-year';
import { readTransactions, type SkippedRow } from '@tallypaw/domain/statement/read-transactions';
import {
  isCompleteMapping,
  statementMappingSchema,
  type StatementMapping,
} from '@tallypaw/domain/statement/statement-mapping';
import {
  readStatementTable,
  type StatementTable,
} from '@tallypaw/domain/statement/statement-table';

const USAGE =
  'usage: parse:statement FILE --currency CODE [--date-order DMY|MDY|YMD] [--decimal-mark .|,] [--period-end YYYY-MM-DD]';

const { dateOrder: dateOrderSchema, decimalMark: decimalMarkSchema } = statementMappingSchema.shape;

function describeAmbiguity(table: StatementTable, mapping: StatementMapping): string {
  const [subject, column, option] =
    mapping.dateOrder === null
      ? ['date order', mapping.dateColumn, '--date-order DMY, MDY or YMD']
      : ['decimal mark', mapping.amountColumn, '--decimal-mark . or ,'];
  const row = table.rows.find(({ cells }) => /\d[./, -]?\d/.test(cells[column] ?? ''));
  return `the ${subject} is ambiguous (line ${row?.line}: "${row?.cells[column]}"); pass ${option}`;
}

function formatSkippedRow({ line, reason, value }: SkippedRow): { line: number; reason: string } {
  return { line, reason: `${reason}: ${value}` };
}

async function parseStatement(): Promise<object> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      currency: { type: 'string' },
      'date-order': { type: 'string' },
      'decimal-mark': { type: 'string' },
      'period-end': { type: 'string' },
    },
  });
  const [filePath] = positionals;
  const currency = values.currency?.toUpperCase() ?? '';
  const dateOrder = dateOrderSchema.safeParse(values['date-order']?.toUpperCase() ?? null);
  const decimalMark = decimalMarkSchema.safeParse(values['decimal-mark'] ?? null);
  const periodEnd = isoDateSchema.nullable().safeParse(values['period-end'] ?? null);
  if (
    !filePath ||
    !periodEnd.success ||
    !isKnownCurrency(currency) ||
    !dateOrder.success ||
    !decimalMark.success
  ) {
    throw new Error(USAGE);
  }

  const table = {
    ...(await readStatementTable(await readFile(filePath))),
    periodEnd: periodEnd.data,
  };
  if (table.periodEnd === null && needsPeriodEnd(table))
    throw new Error('the dates have no year; pass --period-end YYYY-MM-DD');
  const inferredMapping = await inferMapping(table, currency);
  // The options answer what the file leaves open, as the mapping step's questions do.
  const mapping = {
    ...inferredMapping,
    dateOrder: inferredMapping.dateOrder ?? dateOrder.data,
    decimalMark: inferredMapping.decimalMark ?? decimalMark.data,
  };
  if (!isCompleteMapping(mapping)) throw new Error(describeAmbiguity(table, mapping));

  const { transactions, skippedRows } = await readTransactions(table, mapping);
  const expenses = transactions.filter(({ isCredit }) => !isCredit);
  return {
    expenses: expenses.map((expense) => ({
      date: expense.date,
      amountMinor: expense.amountMinor,
      description: expense.description,
      currency: expense.currency === currency ? undefined : expense.currency,
    })),
    creditCount: transactions.length - expenses.length,
    skipped: skippedRows.map(formatSkippedRow),
  };
}

parseStatement().then(
  (result) => console.log(JSON.stringify(result)),
  (error: Error) => {
    console.error(`parse:statement: ${error.message}`);
    process.exitCode = 1;
  },
);
