import { findBestColumn, getRatio, sumRoleWeights, type ColumnProfile } from './column-profile';

export interface MoneyColumns {
  /** The signed amount, or the debit column when `credit` is set. */
  amount: ColumnProfile;
  credit: ColumnProfile | null;
}

const MIN_NUMBER_RATIO = 0.5;
const MIN_PAIR_COVERAGE = 0.8;

function getCoverage({ amounts }: ColumnProfile): number {
  return getRatio(amounts, Boolean);
}

function getPairCoverage(left: ColumnProfile, right: ColumnProfile): number {
  const hasOneAmount = left.amounts.map((amount, row) => !amount !== !right.amounts[row]);
  return getRatio(hasOneAmount, Boolean);
}

function isNumberColumn(column: ColumnProfile): boolean {
  const isDateColumn = column.dateRatio > column.filledRatio / 2;
  return !isDateColumn && column.numberRatio >= column.filledRatio * MIN_NUMBER_RATIO;
}

/** Whether `column` changes from row to row by the amount in another column, in either row order. */
function isRunningBalance(column: ColumnProfile, columns: ColumnProfile[]): boolean {
  const balances = column.values;
  const otherColumns = columns.filter((other) => other !== column);
  const matchesAmountByRow = balances.slice(1).map((balance, row) => {
    const change = Math.abs(balance - (balances[row] ?? NaN));
    const isChange = (value = NaN): boolean => Math.abs(value) === change;
    return otherColumns.some(({ values }) => isChange(values[row]) || isChange(values[row + 1]));
  });
  return getRatio(matchesAmountByRow, Boolean) > 0.6;
}

/** Scores cell content: money has decimals, signs or symbols; identifiers are long, padded or constant. */
function scoreMoneyContent(column: ColumnProfile): number {
  const texts = column.texts.filter((_, row) => column.amounts[row]);
  const isConstant = texts.length > 1 && new Set(texts).size === 1;
  const isRowNumber =
    texts.length > 1 && texts.every((text, row) => Number(text) === Number(texts[0]) + row);
  return (
    Number(texts.some((text) => /[.,]\d\d?(\D|$)/.test(text))) +
    Number(texts.some((text) => /[^\d.,]/.test(text))) / 2 -
    Number(isConstant) / 2 -
    Number(isRowNumber) -
    2 * getRatio(texts, (text) => /^(0\d+|[\d ]{9,})$/.test(text))
  );
}

function scoreAmountColumn(column: ColumnProfile, columns: ColumnProfile[]): number {
  const isBalance = column.roles.includes('balance') && !column.roles.includes('amount');
  if (getCoverage(column) === 0 || isBalance) return 0;
  const isNamed = column.roles.some((role) => ['amount', 'debit', 'credit'].includes(role));
  const roleScore = sumRoleWeights(column, {
    billed: 1,
    foreign: -2.5,
    otherNumber: -2,
    balance: -7,
  });
  const balancePenalty = !isNamed && isRunningBalance(column, columns) ? 3 : 0;
  const score = 3 + 4 * getCoverage(column) + 4 * Number(isNamed) + roleScore - balancePenalty;
  // Content decides only between columns whose names do not.
  return score + scoreMoneyContent(column) * (isNamed ? 0.25 : 1) - column.index / 100;
}

function findNamedSide(columns: ColumnProfile[], side: 'debit' | 'credit'): ColumnProfile | null {
  const oppositeSide = side === 'debit' ? 'credit' : 'debit';
  return findBestColumn(columns, (column) => {
    if (!column.roles.includes(side) || column.roles.includes(oppositeSide)) return 0;
    const roleScore = sumRoleWeights(column, {
      foreign: -1.5,
      otherNumber: -1.5,
      balance: -9,
      date: -9,
    });
    return 1 + Number(isNumberColumn(column)) + getCoverage(column) + roleScore;
  });
}

function findNamedPair(columns: ColumnProfile[], bestColumn: ColumnProfile): MoneyColumns | null {
  const amount = findNamedSide(columns, 'debit');
  const credit = findNamedSide(columns, 'credit');
  if (!amount || !credit) return null;
  const isSelected = bestColumn === amount || bestColumn === credit;
  const isComplete = getPairCoverage(amount, credit) >= getCoverage(bestColumn) * MIN_PAIR_COVERAGE;
  return isSelected || isComplete ? { amount, credit } : null;
}

/** Finds neighbouring columns of which each row fills exactly one. A fee column is not a credit column. */
function findUnnamedPair(columns: ColumnProfile[]): MoneyColumns | null {
  const candidates = columns.filter(
    (column) =>
      getCoverage(column) > 0 &&
      scoreMoneyContent(column) >= 0 &&
      !column.roles.includes('otherNumber'),
  );
  for (const left of candidates) {
    const right = candidates.find(({ index }) => index === left.index + 1);
    if (!right || getPairCoverage(left, right) < MIN_PAIR_COVERAGE) continue;
    if (left.amounts.some((amount, row) => amount && right.amounts[row])) continue;
    const isRightNegative = right.amounts.some((amount) => amount?.isNegative);
    const isRightDebit = getCoverage(right) > getCoverage(left) * (isRightNegative ? 0.99 : 2);
    return isRightDebit ? { amount: right, credit: left } : { amount: left, credit: right };
  }
  return null;
}

export function findMoneyColumns(columns: ColumnProfile[]): MoneyColumns | null {
  const numberColumns = columns.filter(isNumberColumn);
  const amount = findBestColumn(numberColumns, (column) =>
    scoreAmountColumn(column, numberColumns),
  );
  if (!amount) return null;

  const isCompleteAmount = amount.roles.includes('amount') && getCoverage(amount) >= 1;
  const unnamedPair = isCompleteAmount ? null : findUnnamedPair(numberColumns);
  return findNamedPair(columns, amount) ?? unnamedPair ?? { amount, credit: null };
}
