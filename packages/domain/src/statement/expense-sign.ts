import { parseAmountCell } from './amount-cell';
import { getRatio, sampleRows, type ColumnProfile } from './column-profile';
import {
  createIndicatorReader,
  findDirectionWording,
  parseDirectionMarker,
  type Direction,
} from './direction-terms';
import type { HeaderRole } from './header-terms';
import { isPaymentMethodColumn } from './label-columns';
import type { ColumnMapping, ExpenseSign } from './statement-mapping';
import { getColumnTexts, type StatementTable } from './statement-table';

interface SignedRow {
  isNegative: boolean;
  marker: Direction | null;
  wording: Direction | null;
}

/** Weights of the evidence that expenses are negative. The majority's sign weighs up to 1. */
const PRIOR_WEIGHT = 0.55;
const ACCOUNT_TYPE_WEIGHT = 0.5;
const WORDING_WEIGHT = 2;

function getRowWording(cells: string[], mapping: ColumnMapping): Direction | null {
  // Only a card issuer describes a row as nothing but "Payment".
  if (mapping.descriptionColumns.slice(0, 1).some((index) => /^payment$/i.test(cells[index] ?? '')))
    return 'credit';
  const markers = cells.filter((cell) => cell.length > 1).map(parseDirectionMarker);
  return markers.find(Boolean) ?? findDirectionWording(cells.join(' '));
}

function listSignedRows(
  table: StatementTable,
  columns: ColumnProfile[],
  mapping: ColumnMapping,
): SignedRow[] {
  const methodIndexes = columns.filter(isPaymentMethodColumn).map(({ index }) => index);
  const rows = sampleRows(table.rows);
  const indicatorTexts = getColumnTexts(rows, mapping.indicatorColumn);
  const readIndicator = createIndicatorReader(indicatorTexts);
  return rows.flatMap(({ cells }, index) => {
    const amount = parseAmountCell(cells[mapping.amountColumn] ?? '');
    if (!amount || !cells[mapping.dateColumn]) return [];
    const marker = amount.direction ?? readIndicator(indicatorTexts[index] ?? '');
    const wordingCells = cells.map((cell, column) => (methodIndexes.includes(column) ? '' : cell));
    return { isNegative: amount.isNegative, marker, wording: getRowWording(wordingCells, mapping) };
  });
}

/** In a file that marks only one direction, the unmarked rows have the other. */
function getSignFromMarkers(rows: SignedRow[], hasLabels: boolean): ExpenseSign | null {
  if (rows.some(({ isNegative }) => isNegative) || !rows.some(({ marker }) => marker)) return null;
  return hasLabels || rows.some(({ marker }) => marker === 'credit') ? 'positive' : 'negative';
}

/** A type column such as Expense/Refund that agrees with the signs on every row settles their meaning. */
function getSignFromTypeColumn(
  columns: ColumnProfile[],
  mapping: ColumnMapping,
): ExpenseSign | null {
  const amounts = columns[mapping.amountColumn]?.amounts ?? [];
  const typeColumn = columns
    .filter((column) => !isPaymentMethodColumn(column))
    .find(
      ({ index, indicatorRatio, texts }) =>
        indicatorRatio === 1 &&
        texts.every((text) => text.length > 1) &&
        index !== mapping.descriptionColumns[0] &&
        index !== mapping.categoryColumn,
    );
  const signs = typeColumn?.texts.flatMap((text, row): ExpenseSign[] => {
    const amount = amounts[row];
    if (!amount) return [];
    return [
      (parseDirectionMarker(text) === 'debit') === amount.isNegative ? 'negative' : 'positive',
    ];
  });
  return new Set(signs).size === 1 ? (signs?.[0] ?? null) : null;
}

function getWordingScore(rows: SignedRow[]): number {
  const votes = rows.flatMap(({ isNegative, wording }) =>
    wording ? [(wording === 'debit') === isNegative ? 1 : -1] : [],
  );
  return votes.reduce((sum, vote) => sum + vote, 0) / (votes.length + 2);
}

/**
 * Decides which sign marks an expense. Bank accounts write expenses as negative and many card
 * issuers as positive, so this weighs the majority's sign, the rows' wording and the column names.
 */
export function inferExpenseSign(
  table: StatementTable,
  columns: ColumnProfile[],
  mapping: ColumnMapping,
): ExpenseSign {
  const rows = listSignedRows(table, columns, mapping);
  const hasLabels = getColumnTexts(table.rows, mapping.indicatorColumn).some(
    (text) => text.length > 6,
  );
  const markerSign = getSignFromMarkers(rows, hasLabels) ?? getSignFromTypeColumn(columns, mapping);
  if (markerSign) return markerSign;

  const getRoleScore = (role: HeaderRole): number =>
    Number(columns.some(({ roles }) => roles.includes(role)));
  const accountTypeScore =
    Math.max(getRoleScore('balance'), getRoleScore('bankAccount')) - getRoleScore('cardAccount');
  if (accountTypeScore <= 0 && !rows.some(({ isNegative }) => isNegative)) {
    // A list of unsigned amounts is spending, even when it includes a salary or a refund.
    return getRatio(rows, ({ wording }) => wording === 'credit') > 0.5 ? 'negative' : 'positive';
  }
  const majorityScore = 2 * getRatio(rows, ({ isNegative }) => isNegative) - 1;
  const score =
    PRIOR_WEIGHT +
    majorityScore +
    ACCOUNT_TYPE_WEIGHT * accountTypeScore +
    WORDING_WEIGHT * getWordingScore(rows);
  return score >= 0 ? 'negative' : 'positive';
}
