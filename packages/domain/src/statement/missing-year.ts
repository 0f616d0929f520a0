import { isDateCell } from '../calendar/date-cell';
import { getRatio, sampleRows } from './column-profile';
import { getHeaderRoles } from './header-terms';
import { getColumnTexts, type StatementTable } from './statement-table';

/** Any period works for recognising a day and month; this one includes 29 February. */
const LEAP_YEAR_PERIOD = { periodEnd: '2024-12-31' };

function getDateRatio(table: StatementTable, columnIndex: number, hasYear: boolean): number {
  const texts = getColumnTexts(sampleRows(table.rows), columnIndex);
  return getRatio(
    texts,
    (text) => isDateCell(text, LEAP_YEAR_PERIOD) && isDateCell(text) === hasYear,
  );
}

/** Whether the column's dates are mostly like "21 Mar", and so depend on `table.periodEnd`. */
export function isYearMissing(table: StatementTable, columnIndex: number): boolean {
  return getDateRatio(table, columnIndex, false) > getDateRatio(table, columnIndex, true);
}

/** Whether a CSV file needs a `periodEnd` before its mapping can be inferred. */
export function needsPeriodEnd(table: StatementTable): boolean {
  const dateColumns = (table.header?.cells ?? []).flatMap((name, index) =>
    getHeaderRoles(name).includes('date') ? index : [],
  );
  return (
    dateColumns.some((index) => isYearMissing(table, index)) &&
    dateColumns.every((index) => getDateRatio(table, index, true) < 0.5)
  );
}
