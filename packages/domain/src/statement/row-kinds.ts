import { foldText } from '../text/fold-text';
import type { StatementRow } from './csv-rows';
import type { ColumnMapping } from './statement-mapping';

/** Matches a whole cell apart from a trailing date, so "Balance transfer fee" stays a transaction. */
const BALANCE_LABEL =
  /^((opening|closing|beginning|ending|starting|previous|prior|final|initial|available|current|statement|account|running|daily) balance|balance( (brought|carried) forward| forward| [bc]\/?f(wd)?)?|(brought|carried) forward|(anfangs|end|schluss|tages|eroffnungs|start|begin|eind)saldo|(alter |neuer )?(kontostand|saldo)|saldo (anterior|inicial|final|do dia|iniziale|finale|contabile|disponivel)|s a l d o|(ancien |nouveau )?solde( initial| final| precedent)?|前月繰越|繰越)( (as of|as at|on|at|vom|am|per|au|al|em))?[\s\d:./-]*$/;
const TOTAL_LABEL = /^((sub|grand )?totale?s?\b|summe|gesamt|合計|小計|总计)/;
const FAILED_STATUS =
  /^(reverted|declined|failed|denied|rejected|cancell?ed|void(ed)?|abgelehnt|storniert|annule|refuse|rechazad[oa]|отклонен[ао]?)$/;

export function isBalanceRow({ cells }: StatementRow): boolean {
  return cells.some((cell) => cell.length <= 48 && BALANCE_LABEL.test(foldText(cell)));
}

/** Use only for rows without a date: "Total" is also a merchant. */
export function isTotalRow({ cells }: StatementRow): boolean {
  return cells.some((cell) => TOTAL_LABEL.test(foldText(cell)));
}

export function isFailedStatus(text: string): boolean {
  return FAILED_STATUS.test(foldText(text));
}

/** Whether two cells are the halves of "1,234.56" or "12,50". */
function isSplitNumber(leftText = '', rightText = ''): boolean {
  return /^\D*\d+(\.\d{3})*$/.test(leftText) && /^(\d\d?|\d{3}(\.\d+)?)\D*$/.test(rightText);
}

/** Whether an unquoted delimiter inside a cell has moved or split the row's amount. */
export function hasShiftedCells(
  { cells }: StatementRow,
  mapping: ColumnMapping,
  expectedCellCount: number,
  delimiter: string | null,
): boolean {
  if (cells.length <= expectedCellCount) return false;
  const moneyColumns = [mapping.amountColumn, mapping.creditColumn ?? mapping.amountColumn];
  const isAmountSplit =
    delimiter === ',' &&
    moneyColumns.some((index) => isSplitNumber(cells[index], cells[index + 1]));
  const hasSurplusContent = cells.slice(expectedCellCount).some(Boolean);
  const isAfterDescription = (mapping.descriptionColumns[0] ?? 0) < mapping.amountColumn;
  return isAmountSplit || (hasSurplusContent && isAfterDescription);
}
