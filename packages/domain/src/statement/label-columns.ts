import { findBestColumn, getRatio, sumRoleWeights, type ColumnProfile } from './column-profile';

const MIN_INDICATOR_RATIO = 0.6;
const MIN_SCORE = 0.01;
const MAX_DESCRIPTION_COLUMN_COUNT = 3;

/** Prefers the purchase date to the posting or value date. */
export function findDateColumn(columns: ColumnProfile[]): ColumnProfile | null {
  return findBestColumn(columns, (column) => {
    if (column.dateRatio === 0) return 0;
    const roleScore = sumRoleWeights(column, { date: 1, purchaseDate: 0.5, settlementDate: -0.6 });
    const isConstant = column.texts.length > 5 && new Set(column.texts).size === 1;
    const coverageScore = 3 * Math.min(column.dateRatio, 0.5) + column.dateRatio;
    return 1 + coverageScore + roleScore - Number(isConstant) * 0.7;
  });
}

function isNamedDescription({ roles }: ColumnProfile): boolean {
  return roles.includes('payee') || roles.includes('description');
}

function scoreDescriptionColumn(column: ColumnProfile): number {
  const textRatio =
    column.wordRatio - Math.max(column.numberRatio, column.dateRatio, column.currencyRatio);
  if (column.roles.includes('status')) return 0;
  // A named column that is empty in the sample can still be filled in other rows.
  if (textRatio <= 0) return isNamedDescription(column) && column.numberRatio === 0 ? MIN_SCORE : 0;
  const roleScore = sumRoleWeights(column, {
    payee: 2.5,
    description: 2,
    note: 0.5,
    holder: -3,
    otherNumber: -1,
    category: -1.5,
  });
  const identifierRatio = getRatio(column.texts, (text) => /^\S*\d{4}\S*$/.test(text));
  const phraseRatio = getRatio(column.texts, (text) => text.includes(' '));
  const contentScore = 3 * textRatio + 2 * column.distinctRatio + phraseRatio / 2;
  return Math.max(
    MIN_SCORE,
    contentScore + roleScore - 3 * identifierRatio - column.indicatorRatio,
  );
}

/** Returns the text columns, best first. Later ones describe the rows in which the first is empty. */
export function findDescriptionColumns(columns: ColumnProfile[]): ColumnProfile[] {
  const hasNamedColumn = columns.some(isNamedDescription);
  const candidates = columns.filter(
    (column) => !hasNamedColumn || isNamedDescription(column) || column.roles.includes('note'),
  );
  return candidates
    .map((column) => ({ column, score: scoreDescriptionColumn(column) }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score || left.column.index - right.column.index)
    .slice(0, MAX_DESCRIPTION_COLUMN_COUNT)
    .map(({ column }) => column);
}

/** Whether "Credit" and "Debit" in `column` name the card that paid, not a direction. */
export function isPaymentMethodColumn({ roles, texts }: ColumnProfile): boolean {
  const hasText = (pattern: RegExp): boolean => texts.some((text) => pattern.test(text));
  return roles.includes('paymentMethod') || (hasText(/^cash$/i) && hasText(/^(credit|debit)$/i));
}

/** Finds a column of debit and credit markers. Amounts that carry their own sign need none. */
export function findIndicatorColumn(
  columns: ColumnProfile[],
  amountColumn: ColumnProfile,
): ColumnProfile | null {
  if (amountColumn.amounts.some((amount) => amount?.isNegative)) return null;
  return findBestColumn(columns, (column) => {
    const isLabel =
      isPaymentMethodColumn(column) ||
      sumRoleWeights(column, { status: 1, description: 1, payee: 1, category: 1, holder: 1 }) > 0;
    // A constant "-" or "C" is a placeholder or a status code, unless the heading says otherwise.
    const isPlaceholder =
      column.filledRatio === 0 ||
      (!column.roles.includes('credit') && column.texts.every((text) => /^[cik]$/i.test(text)));
    const isIndicator = column.indicatorRatio >= column.filledRatio * MIN_INDICATOR_RATIO;
    if (isLabel || isPlaceholder || !isIndicator || column.indicatorRatio === 0) return 0;
    // A balance can have a marker column of its own, so the nearer column wins.
    const distance = Math.abs(column.index - amountColumn.index - 0.1);
    return (
      1 +
      column.indicatorRatio / Math.max(column.filledRatio, column.indicatorRatio) -
      distance / 200
    );
  });
}

/** Finds the currency of `amountColumn`, not that of an original foreign amount. */
export function findCurrencyColumn(
  columns: ColumnProfile[],
  amountColumn: ColumnProfile,
): ColumnProfile | null {
  const foreignAmounts = columns.filter(
    (column) =>
      column !== amountColumn &&
      column.roles.includes('foreign') &&
      column.roles.includes('amount'),
  );
  return findBestColumn(columns, (column) => {
    const distance = Math.abs(column.index - amountColumn.index - 0.1);
    const isForeign =
      column.roles.includes('foreign') ||
      (!column.roles.includes('billed') &&
        foreignAmounts.some(({ index }) => Math.abs(column.index - index) <= distance + 0.1));
    return column.currencyRatio >= 0.9 && !isForeign ? 1 / distance : 0;
  });
}
