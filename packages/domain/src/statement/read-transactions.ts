import { parseDateCell } from '../calendar/date-cell';
import type { IsoDate } from '../calendar/dates';
import { MAX_NOTE_LENGTH } from '../documents/entry';
import type { AmountError } from '../money/amount';
import { isKnownCurrency, type CurrencyCode } from '../money/currency';
import { mapInSlices } from '../scheduling/map-in-slices';
import { maskCardNumbers } from '../text/mask-card-numbers';
import { convertCellToMinor, isZeroAmount, parseAmountCell, type AmountCell } from './amount-cell';
import { getRatio, isBlankCell, sampleRows } from './column-profile';
import type { StatementRow } from './csv-rows';
import { createIndicatorReader, type Direction } from './direction-terms';
import { getHeaderRoles } from './header-terms';
import { hasShiftedCells, isBalanceRow, isFailedStatus, isTotalRow } from './row-kinds';
import { assertStatementRowCount } from './statement-error';
import type { CompleteMapping } from './statement-mapping';
import { getColumnTexts, type StatementTable } from './statement-table';
import { isNamedHeader } from './table-sections';

export interface StatementTransaction {
  line: number;
  page?: number;
  date: IsoDate;
  description: string;
  amountMinor: number;
  currency: CurrencyCode;
  isCredit: boolean;
  /** The file's own category for the row, or ''. */
  categoryName: string;
}

type SkipReason =
  | AmountError
  | 'missingDate'
  | 'invalidDate'
  | 'futureDate'
  | 'missingAmount'
  | 'twoAmounts'
  | 'unknownCurrency'
  | 'shiftedCells'
  | 'summary'
  | 'failed';

export interface SkippedRow {
  line: number;
  page?: number;
  reason: SkipReason;
  /** The offending cell or the row's text, masked and shortened. */
  value: string;
}

export interface StatementReading {
  transactions: StatementTransaction[];
  skippedRows: SkippedRow[];
}

interface ReadingContext {
  table: StatementTable;
  mapping: CompleteMapping;
  readIndicator: (text: string) => Direction | null;
  /** Debit and credit columns that normally hold negative numbers; the other sign is a reversal. */
  negativeColumns: Set<number>;
}

const MAX_VALUE_LENGTH = 60;

function cleanText(text: string, maxLength: number): string {
  // The apostrophe is the guard that exporters put before text that a spreadsheet would evaluate.
  const singleLineText = text.replace(/^'(?=[=+@-])/, '').replace(/[\s\u0000-\u001f]+/g, ' ');
  const shortText = maskCardNumbers(singleLineText.trim()).slice(0, maxLength);
  return shortText.replace(/[\ud800-\udbff]$/, '');
}

function getCell({ cells }: StatementRow, columnIndex: number | null): string {
  return columnIndex === null ? '' : (cells[columnIndex] ?? '');
}

function skipRow(row: StatementRow, reason: SkipReason, value?: string): SkippedRow {
  const text = value ?? row.cells.filter(Boolean).join(' ');
  return { line: row.line, page: row.page, reason, value: cleanText(text, MAX_VALUE_LENGTH) };
}

function listMoneyColumns({ amountColumn, creditColumn }: CompleteMapping): number[] {
  return creditColumn === null ? [amountColumn] : [amountColumn, creditColumn];
}

function isCreditAmount(
  row: StatementRow,
  amount: AmountCell,
  columnIndex: number,
  { mapping, readIndicator, negativeColumns }: ReadingContext,
): boolean {
  if (mapping.creditColumn !== null) {
    const isReversal = amount.isNegative !== negativeColumns.has(columnIndex);
    return (columnIndex === mapping.creditColumn) !== isReversal;
  }
  const marker = amount.direction ?? readIndicator(getCell(row, mapping.indicatorColumn));
  if (marker) return marker === 'credit';
  return amount.isNegative !== (mapping.expenseSign === 'negative');
}

function readDatedRow(
  row: StatementRow,
  date: IsoDate,
  context: ReadingContext,
): StatementTransaction | SkippedRow {
  const { mapping } = context;
  const filledCells = listMoneyColumns(mapping)
    .map((columnIndex) => ({ columnIndex, text: getCell(row, columnIndex) }))
    .filter(({ text }) => !isBlankCell(text))
    .map((cell) => ({ ...cell, amount: parseAmountCell(cell.text) }));
  if (filledCells.length === 0) return skipRow(row, 'missingAmount');
  const invalidCell = filledCells.find(({ amount }) => amount === null);
  if (invalidCell) return skipRow(row, 'notANumber', invalidCell.text);
  const [cell, secondCell] = filledCells.filter(({ amount }) => amount && !isZeroAmount(amount));
  if (!cell?.amount) return skipRow(row, 'notPositive');
  if (secondCell) return skipRow(row, 'twoAmounts');

  const currencyText = getCell(row, mapping.currencyColumn).toUpperCase();
  if (currencyText && !isKnownCurrency(currencyText))
    return skipRow(row, 'unknownCurrency', currencyText);
  const currency = currencyText || (cell.amount.currency ?? mapping.currency);
  const result = convertCellToMinor(cell.amount, mapping.decimalMark, currency);
  if (!result.isValid) return skipRow(row, result.error, cell.text);

  const description = mapping.descriptionColumns
    .map((index) => getCell(row, index))
    .find((text) => !isBlankCell(text));
  return {
    line: row.line,
    page: row.page,
    date,
    description: cleanText(description ?? '', MAX_NOTE_LENGTH),
    amountMinor: result.amountMinor,
    currency,
    isCredit: isCreditAmount(row, cell.amount, cell.columnIndex, context),
    categoryName: cleanText(getCell(row, mapping.categoryColumn), MAX_VALUE_LENGTH),
  };
}

function readRow(row: StatementRow, context: ReadingContext): StatementTransaction | SkippedRow {
  const { table, mapping } = context;
  if (isBalanceRow(row)) return skipRow(row, 'summary');
  const isDateBlank = isBlankCell(getCell(row, mapping.dateColumn));
  const dateText = getCell(row, isDateBlank ? mapping.fallbackDateColumn : mapping.dateColumn);
  const date = parseDateCell(dateText, mapping.dateOrder, table);
  if (date === null) {
    if (isTotalRow(row) || isNamedHeader(row)) return skipRow(row, 'summary');
    return dateText ? skipRow(row, 'invalidDate', dateText) : skipRow(row, 'missingDate');
  }
  if (
    hasShiftedCells(row, mapping, table.header?.cells.length ?? table.columnCount, table.delimiter)
  )
    return skipRow(row, 'shiftedCells');
  const status = getCell(row, mapping.statusColumn);
  return isFailedStatus(status) ? skipRow(row, 'failed') : readDatedRow(row, date, context);
}

function createContext(table: StatementTable, mapping: CompleteMapping): ReadingContext {
  const isMostlyNegative = (columnIndex: number): boolean => {
    const filledRows = table.rows.filter((row) => /[1-9]/.test(getCell(row, columnIndex)));
    const amounts = getColumnTexts(sampleRows(filledRows), columnIndex).flatMap(
      (text) => parseAmountCell(text) ?? [],
    );
    return getRatio(amounts, ({ isNegative }) => isNegative) > 0.5;
  };
  // Card issuers write payments as negative credits; in an account with a balance they are reversals.
  const hasBalance = table.header?.cells.some((cell) => getHeaderRoles(cell).includes('balance'));
  const signedColumns = hasBalance ? [mapping.amountColumn] : listMoneyColumns(mapping);
  return {
    table,
    mapping,
    readIndicator: createIndicatorReader(getColumnTexts(table.rows, mapping.indicatorColumn)),
    negativeColumns: new Set(signedColumns.filter(isMostlyNegative)),
  };
}

/** Turns every row of `table` into a transaction or a skipped row. Throws StatementError past the row limit. */
export async function readTransactions(
  table: StatementTable,
  mapping: CompleteMapping,
): Promise<StatementReading> {
  const context = createContext(table, mapping);
  const results = await mapInSlices(table.rows, (row) => readRow(row, context));
  const transactions = results.filter((result) => 'date' in result);
  assertStatementRowCount(transactions.length);
  return { transactions, skippedRows: results.filter((result) => 'reason' in result) };
}
