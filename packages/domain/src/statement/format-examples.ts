import { DATE_ORDERS, parseDateCell, type DateOrder } from '../calendar/date-cell';
import type { IsoDate } from '../calendar/dates';
import { toMinorUnits } from '../money/amount';
import type { DecimalMark } from '../money/decimal-text';
import { maskCardNumbers } from '../text/mask-card-numbers';
import { parseAmountCell } from './amount-cell';
import { sampleRows } from './column-profile';
import type { StatementMapping } from './statement-mapping';
import { getColumnTexts, type StatementTable } from './statement-table';

/** One of the statement's cells, with each way in which it can be read. */
interface FormatExample<Reading> {
  text: string;
  readings: Reading[];
}

interface DateReading {
  dateOrder: DateOrder;
  date: IsoDate;
}

const MAX_LABEL_LENGTH = 40;

function listDateReadings(text: string, table: StatementTable): DateReading[] {
  const readings = DATE_ORDERS.flatMap((dateOrder) => {
    const date = parseDateCell(text, dateOrder, table);
    return date ? { dateOrder, date } : [];
  });
  return readings.filter(
    ({ date }, index) => readings.findIndex((other) => other.date === date) === index,
  );
}

export function findDateExample(
  table: StatementTable,
  { dateColumn }: StatementMapping,
): FormatExample<DateReading> | null {
  const text = getColumnTexts(table.rows, dateColumn).find(
    (cell) => listDateReadings(cell, table).length > 1,
  );
  return text === undefined ? null : { text, readings: listDateReadings(text, table) };
}

/** False for dates such as "2026-03-21" and "21 Mar 2026", which every order reads alike. */
export function dependsOnDateOrder(
  table: StatementTable,
  { dateColumn, dateOrder }: StatementMapping,
): boolean {
  const isAffected = (text: string): boolean =>
    new Set(DATE_ORDERS.map((order) => parseDateCell(text, order, table))).size > 1;
  return dateOrder === null || getColumnTexts(sampleRows(table.rows), dateColumn).some(isAffected);
}

/** Finds an amount such as "1.234", whose separator is either the decimal mark or a thousands mark. */
export function findDecimalExample(
  table: StatementTable,
  { amountColumn, currency }: StatementMapping,
): FormatExample<{ decimalMark: DecimalMark; amountMinor: number }> | null {
  for (const text of getColumnTexts(table.rows, amountColumn)) {
    const numberText = parseAmountCell(text)?.numberText ?? '';
    if (!/^\d+[.,]\d{3}$/.test(numberText)) continue;
    const readings = (['.', ','] as const).map((decimalMark) => {
      const decimalText = numberText.replace(/[.,]/, (mark) => (mark === decimalMark ? '.' : ''));
      return { decimalMark, amountMinor: toMinorUnits(decimalText, currency) };
    });
    return { text, readings };
  }
  return null;
}

/** Returns each column's heading and first value, masked and shortened for display. */
export function describeColumns({
  header,
  rows,
  columnCount,
}: StatementTable): { name: string; exampleText: string }[] {
  const formatLabel = (text = ''): string =>
    maskCardNumbers(text.replace(/\s+/g, ' ')).slice(0, MAX_LABEL_LENGTH);
  return Array.from({ length: columnCount }, (_, index) => ({
    name: formatLabel(header?.cells[index]),
    exampleText: formatLabel(rows.find(({ cells }) => cells[index])?.cells[index]),
  }));
}
