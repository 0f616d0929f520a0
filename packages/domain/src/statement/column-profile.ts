import { DATE_ORDERS, isDateCell, parseDateCell } from '../calendar/date-cell';
import { isKnownCurrency } from '../money/currency';
import { mapInSlices } from '../scheduling/map-in-slices';
import { isZeroAmount, parseAmountCell, type AmountCell } from './amount-cell';
import type { StatementRow } from './csv-rows';
import { createIndicatorReader } from './direction-terms';
import { getHeaderRoles, type HeaderRole } from './header-terms';
import { getColumnTexts, type StatementTable } from './statement-table';

/** What a column is called and what a sample of its cells contains. Ratios are of the sampled rows. */
export interface ColumnProfile {
  index: number;
  roles: HeaderRole[];
  texts: string[];
  /** Parallel to `texts`; null where the cell is not a non-zero amount. */
  amounts: (AmountCell | null)[];
  /** Parallel to `texts`: the amounts in hundredths, for comparison only; otherwise NaN. */
  values: number[];
  filledRatio: number;
  distinctRatio: number;
  dateRatio: number;
  /** Includes zeros, unlike `amounts`. */
  numberRatio: number;
  wordRatio: number;
  indicatorRatio: number;
  currencyRatio: number;
}

const SAMPLE_ROW_COUNT = 120;
const PLACEHOLDER = /^([-–—./]*|n\/?a|null|none|nan)$/i;

/** Whether `text` is empty or a placeholder for an empty cell, such as "-" or "N/A". */
export function isBlankCell(text: string): boolean {
  return PLACEHOLDER.test(text);
}

export function getRatio<Item>(items: Item[], isMatch: (item: Item) => unknown): number {
  return items.filter(isMatch).length / Math.max(1, items.length);
}

/** Returns rows spread evenly over the table. */
export function sampleRows(rows: StatementRow[]): StatementRow[] {
  const step = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  return rows.filter((_, index) => index % step === 0);
}

/** Returns hundredths, taking a final separator before one or two digits as the decimal mark. */
function toComparableNumber(amount: AmountCell | null): number {
  if (!amount) return NaN;
  const [, integerText = '', fractionText = ''] =
    /^(.*?)(?:[.,](\d{1,2}))?$/.exec(amount.numberText) ?? [];
  const magnitude = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(2, '0'));
  return amount.isNegative ? -magnitude : magnitude;
}

function profileColumn(table: StatementTable, rows: StatementRow[], index: number): ColumnProfile {
  const roles = getHeaderRoles(table.header?.cells[index] ?? '');
  const texts = getColumnTexts(rows, index);
  const numbers = texts.map(parseAmountCell);
  // Only under a date heading do 260105, 46027 and 21.03 count as dates.
  const isDate = (text: string): boolean =>
    isDateCell(text) ||
    (roles.includes('date') && DATE_ORDERS.some((order) => parseDateCell(text, order, table)));
  return {
    index,
    roles,
    texts,
    amounts: numbers.map((amount) => (amount && !isZeroAmount(amount) ? amount : null)),
    values: numbers.map(toComparableNumber),
    filledRatio: getRatio(texts, (text) => !isBlankCell(text)),
    distinctRatio: new Set(texts).size / Math.max(1, texts.length),
    dateRatio: getRatio(texts, isDate),
    numberRatio: getRatio(numbers, Boolean),
    wordRatio: getRatio(texts, (text) => /[a-z\u00c0-\uffff]/i.test(text)),
    indicatorRatio: getRatio(texts, createIndicatorReader(texts)),
    currencyRatio: getRatio(texts, (text) => isKnownCurrency(text.toUpperCase())),
  };
}

/** Profiles every column on dated rows, so that titles and footers do not distort the ratios. */
export async function profileColumns(table: StatementTable): Promise<ColumnProfile[]> {
  const rows = sampleRows(table.rows);
  const isDated = await mapInSlices(rows, ({ cells }) =>
    cells.some((cell) => isDateCell(cell, table)),
  );
  const datedRows = rows.filter((_, index) => isDated[index]);
  const columnIndexes = Array.from({ length: table.columnCount }, (_, index) => index);
  return mapInSlices(columnIndexes, (index) =>
    profileColumn(table, datedRows.length > 0 ? datedRows : rows, index),
  );
}

/** Returns the column with the highest positive score; the leftmost one wins a tie. */
export function findBestColumn(
  columns: ColumnProfile[],
  getScore: (column: ColumnProfile) => number,
): ColumnProfile | null {
  const scores = columns.map(getScore);
  const maxScore = Math.max(0, ...scores);
  return maxScore > 0 ? (columns[scores.indexOf(maxScore)] ?? null) : null;
}

export function sumRoleWeights(
  { roles }: ColumnProfile,
  weights: Partial<Record<HeaderRole, number>>,
): number {
  return roles.reduce((sum, role) => sum + (weights[role] ?? 0), 0);
}
