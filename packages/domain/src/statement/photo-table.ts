import type { IsoDate } from '../calendar/dates';
import type { ColumnMapping } from './statement-mapping';
import type { StatementTable } from './statement-table';

export interface StatementPage {
  rows: { dateText: string; description: string; amountText: string }[];
  periodEnd: IsoDate | null;
}

/** The columns of a table from `createPhotoTable`. */
export const PHOTO_COLUMNS: ColumnMapping = {
  dateColumn: 0,
  fallbackDateColumn: null,
  descriptionColumns: [1],
  amountColumn: 2,
  creditColumn: null,
  indicatorColumn: null,
  currencyColumn: null,
  categoryColumn: null,
  statusColumn: null,
};

/** Whether two photos show the same page. Descriptions are ignored, since recognition varies most in them. */
export function isSamePage(left: StatementPage, right: StatementPage): boolean {
  const listDigits = ({ rows }: StatementPage): string =>
    rows.map(({ dateText, amountText }) => `${dateText}${amountText}`.replace(/\D/g, '')).join();
  return listDigits(left) === listDigits(right);
}

/**
 * Joins photographed pages into one table, so that date order, decimal mark and sign are decided
 * across all of them. When no page prints its period, dates without a year end at `today`.
 */
export function createPhotoTable(pages: StatementPage[], today: IsoDate): StatementTable {
  const periodEnds = pages.flatMap(({ periodEnd }) => periodEnd ?? []).sort();
  const rows = pages.flatMap((page, pageIndex) =>
    page.rows.map(({ dateText, description, amountText }, rowIndex) => ({
      page: pageIndex + 1,
      line: rowIndex + 1,
      cells: [dateText, description, amountText],
    })),
  );
  return {
    header: null,
    rows,
    columnCount: 3,
    delimiter: null,
    periodEnd: periodEnds.at(-1) ?? today,
  };
}
