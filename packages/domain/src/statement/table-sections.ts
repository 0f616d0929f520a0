import { isDateCell } from '../calendar/date-cell';
import { parseAmountCell } from './amount-cell';
import type { StatementRow } from './csv-rows';
import { getHeaderRoles, type HeaderRole } from './header-terms';

const ALIGNED_ROLES: HeaderRole[] = ['date', 'debit', 'credit', 'amount', 'payee', 'description'];

export function hasOnlyLabels({ cells }: StatementRow): boolean {
  return !cells.some((cell) => isDateCell(cell) || parseAmountCell(cell));
}

/** Whether `row` names a date column and, separately, a money column. */
export function isNamedHeader(row: StatementRow): boolean {
  if (row.cells.some((cell) => /^\d\d/.test(cell)) || !hasOnlyLabels(row)) return false;
  const cellRoles = row.cells.map(getHeaderRoles);
  const dateIndex = cellRoles.findIndex((roles) => roles.includes('date'));
  const hasMoneyColumn = cellRoles.some(
    (roles, index) =>
      index !== dateIndex && roles.some((role) => role === 'amount' || role === 'debit'),
  );
  return dateIndex >= 0 && hasMoneyColumn;
}

/** Returns the index of the section's column with the same name, else the same role, else -1. */
function findMatchingColumn(name: string, sectionHeader: StatementRow): number {
  if (sectionHeader.cells.includes(name)) return sectionHeader.cells.indexOf(name);
  const role = ALIGNED_ROLES.find((candidate) => getHeaderRoles(name).includes(candidate));
  return role ? sectionHeader.cells.findIndex((cell) => getHeaderRoles(cell).includes(role)) : -1;
}

/**
 * One file can hold several tables, such as an account and its card, each under its own header.
 * Returns a function, to be called on the rows in order, that moves their cells to `header`'s columns.
 */
export function createSectionAligner(header: StatementRow): (row: StatementRow) => StatementRow {
  let sourceIndexes: number[] | null = null;
  return (row) => {
    if (isNamedHeader(row)) {
      const isSameHeader = row.cells.join() === header.cells.join();
      sourceIndexes = isSameHeader
        ? null
        : header.cells.map((name) => findMatchingColumn(name, row));
      return row;
    }
    const cells = sourceIndexes?.map((index) => row.cells[index] ?? '');
    return cells?.some(Boolean) ? { ...row, cells } : row;
  };
}
