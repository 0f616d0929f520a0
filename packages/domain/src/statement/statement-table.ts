import type { IsoDate } from '../calendar/dates';
import { yieldToEventLoop } from '../scheduling/yield-to-event-loop';
import { parseAmountCell } from './amount-cell';
import { detectDelimiter, hasDateAndAmount, parseCsvRows, type StatementRow } from './csv-rows';
import { isDateCell } from './date-cell';
import { getHeaderRoles } from './header-terms';
import { StatementError } from './statement-error';
import { decodeStatementText } from './statement-text';

export interface StatementTable {
  header: StatementRow | null;
  /** Every non-blank row below the header, and any row above it that resembles a transaction. */
  rows: StatementRow[];
  columnCount: number;
  /** Null for a photographed statement. */
  delimiter: string | null;
  /** Supplies the year of dates that have none. Null for a CSV file. */
  periodEnd: IsoDate | null;
}

const HEADER_SEARCH_ROW_COUNT = 60;
const MIN_HEADER_FILL_RATIO = 0.6;

function countFilledCells({ cells }: StatementRow): number {
  return cells.filter(Boolean).length;
}

function hasOnlyLabels({ cells }: StatementRow): boolean {
  return !cells.some((cell) => isDateCell(cell) || parseAmountCell(cell));
}

/** Whether `row` names a date column and, separately, a money column. */
export function isNamedHeader(row: StatementRow): boolean {
  if (countFilledCells(row) < 2 || !hasOnlyLabels(row)) return false;
  const cellRoles = row.cells.map(getHeaderRoles);
  const dateIndex = cellRoles.findIndex((roles) => roles.includes('date'));
  const hasMoneyColumn = cellRoles.some(
    (roles, index) =>
      index !== dateIndex && roles.some((role) => role === 'amount' || role === 'debit'),
  );
  return dateIndex >= 0 && hasMoneyColumn;
}

function getMostCommonCellCount(rows: StatementRow[]): number {
  const rowCounts: number[] = [];
  for (const { cells } of rows) rowCounts[cells.length] = (rowCounts[cells.length] ?? 0) + 1;
  return rowCounts.lastIndexOf(Math.max(...rowCounts.filter(Boolean)));
}

/** Finds a header in an unknown language: the widest row of labels that directly precedes a transaction. */
function findUnnamedHeader(rows: StatementRow[]): StatementRow | undefined {
  const transactionRows = rows.filter(({ cells }) => hasDateAndAmount(cells));
  const filledCounts = transactionRows.map(countFilledCells);
  const minFilledCount = Math.max(...filledCounts) * MIN_HEADER_FILL_RATIO;
  const firstRow = transactionRows.find((row) => countFilledCells(row) >= minFilledCount);
  const candidate = firstRow && rows[rows.indexOf(firstRow) - 1];
  const isHeader =
    candidate && hasOnlyLabels(candidate) && countFilledCells(candidate) > minFilledCount;
  return isHeader ? candidate : undefined;
}

function findHeader(rows: StatementRow[]): StatementRow | null {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  // A summary block above the table can have a narrower header of its own.
  const [widestHeader] = leadingRows
    .filter((row, index) => isNamedHeader(row) && index < rows.length - 1)
    .sort(
      (left, right) => countFilledCells(right) - countFilledCells(left) || left.line - right.line,
    );
  return widestHeader ?? findUnnamedHeader(leadingRows) ?? null;
}

function isTitleRow(row: StatementRow, header: StatementRow): boolean {
  if (row.line > header.line) return false;
  const isWide = countFilledCells(row) >= Math.max(3, countFilledCells(header) / 2);
  return !(isWide && !row.cells[0]?.endsWith(':') && hasDateAndAmount(row.cells));
}

/** Reads a CSV file's bytes into its header and body. Throws StatementError when the file is refused. */
export async function readStatementTable(bytes: Uint8Array): Promise<StatementTable> {
  const text = await decodeStatementText(bytes);
  const delimiter = detectDelimiter(text);
  await yieldToEventLoop();
  const allRows = parseCsvRows(text, delimiter);
  await yieldToEventLoop();

  const header = findHeader(allRows);
  const rows = header ? allRows.filter((row) => !isTitleRow(row, header)) : allRows;
  if (rows.length === 0) throw new StatementError('noTransactions');
  const columnCount = Math.max(header?.cells.length ?? 0, getMostCommonCellCount(rows));
  return { header, rows, columnCount, delimiter, periodEnd: null };
}

export function getColumnTexts(rows: StatementRow[], columnIndex: number | null): string[] {
  return columnIndex === null ? [] : rows.map(({ cells }) => cells[columnIndex] ?? '');
}
