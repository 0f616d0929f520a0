import type { IsoDate } from '../calendar/dates';
import { mapInSlices } from '../scheduling/map-in-slices';
import { yieldToEventLoop } from '../scheduling/yield-to-event-loop';
import { detectDelimiter, hasDateAndAmount, parseCsvRows, type StatementRow } from './csv-rows';
import { StatementError } from './statement-error';
import { decodeStatementText } from './statement-text';
import { createSectionAligner, hasOnlyLabels, isNamedHeader } from './table-sections';

export interface StatementTable {
  header: StatementRow | null;
  /** Every non-blank row below the header, and any row above it that resembles a transaction. */
  rows: StatementRow[];
  columnCount: number;
  /** Null for a photographed statement. */
  delimiter: string | null;
  /** The latest possible date, which supplies the year of dates that have none. */
  periodEnd: IsoDate | null;
}

const HEADER_SEARCH_ROW_COUNT = 60;
const MIN_HEADER_FILL_RATIO = 0.6;

function countFilledCells({ cells }: StatementRow): number {
  return cells.filter(Boolean).length;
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

async function listBodyRows(rows: StatementRow[], header: StatementRow): Promise<StatementRow[]> {
  const alignedRows = await mapInSlices(rows, createSectionAligner(header));
  return alignedRows.filter((row) => !isTitleRow(row, header));
}

/** Reads a CSV file's bytes into its header and body. Throws StatementError when the file is refused. */
export async function readStatementTable(bytes: Uint8Array): Promise<StatementTable> {
  const text = await decodeStatementText(bytes);
  await yieldToEventLoop();
  const delimiter = await detectDelimiter(text);
  const allRows = await parseCsvRows(text, delimiter);
  await yieldToEventLoop();

  const header = findHeader(allRows);
  const rows = header ? await listBodyRows(allRows, header) : allRows;
  if (rows.length === 0) throw new StatementError('noTransactions');
  const columnCount = Math.max(header?.cells.length ?? 0, getMostCommonCellCount(rows));
  return { header, rows, columnCount, delimiter, periodEnd: null };
}

export function getColumnTexts(rows: StatementRow[], columnIndex: number | null): string[] {
  return columnIndex === null ? [] : rows.map(({ cells }) => cells[columnIndex] ?? '');
}
