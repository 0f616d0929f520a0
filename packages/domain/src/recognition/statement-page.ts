import type { DateOrder } from '../calendar/date-cell';
import { getHeaderRoles } from '../statement/header-terms';
import type { StatementPage } from '../statement/photo-table';
import { maskRecognizedText } from './card-numbers';
import { readStatementLine, type StatementAmount, type StatementLine } from './statement-line';
import { findPeriodEnd } from './statement-period';
import { getRowText, type TextRow } from './text-row';

const MONEY_ROLES = ['balance', 'foreign', 'debit', 'credit', 'amount'] as const;

interface MoneyColumn {
  role: (typeof MONEY_ROLES)[number];
  right: number;
}

const SUMMARY_WORDING =
  /^(sub)?totals?(\s?(for|of|fees|interest|purchases|payments|new|this|debits|credits)|\W*$)|(opening|closing|new|previous|beginning|ending|start|end)\s?balance|^balance\W*$|(brought|carried)\s?forward|minimum\s?payment|payment\s?due|credit\s?limit|saldo|kontostand/i;
const CREDIT_HEADING = /^(deposits|(payments\W+(and\W+)?)?(other\s?)?credits|refunds|money\s?in)/i;
const DEBIT_HEADING = /withdrawals|purchases|charges|debits|fees|transactions|money\s?out/i;
/** A misread amount is worse than a skipped row, which the preview lists. */
const MIN_AMOUNT_CONFIDENCE = 0.8;
/** How far an undated amount may lie from the previous one and share its column, in line heights. */
const COLUMN_TOLERANCE = 2;

function readMoneyColumns(cells: TextRow): MoneyColumn[] {
  const hasDateHeader = cells.some((cell) => getHeaderRoles(cell.text).includes('date'));
  if (!hasDateHeader || /\d/.test(getRowText(cells))) return [];
  return cells.flatMap(({ text, right }) => {
    const roles = getHeaderRoles(text);
    const role = MONEY_ROLES.find((moneyRole) => roles.includes(moneyRole));
    return role && !roles.includes('date') ? { role, right } : [];
  });
}

function getCents({ text }: StatementAmount): number {
  return Number(text.replace(/\D/g, ''));
}

/** Recognises an unlabelled balance column: it changes by each row's amount. */
function hasRunningBalance(lines: StatementLine[]): boolean {
  const pairs = lines
    .filter(({ amounts }) => amounts.length >= 2)
    .map(({ amounts }) => amounts.slice(-2).map(getCents));
  const matches = pairs.slice(1).filter(([amount = 0, balance = 0], index) => {
    const [previousAmount = 0, previousBalance = 0] = pairs[index] ?? [];
    return [amount, previousAmount].includes(Math.abs(balance - previousBalance));
  });
  return matches.length > 0 && matches.length * 3 >= pairs.length;
}

function selectAmount(
  { amounts }: StatementLine,
  columns: MoneyColumn[],
  hasBalance: boolean,
): StatementAmount | undefined {
  if (columns.length < 2) return amounts.at(hasBalance && amounts.length > 1 ? -2 : -1);
  const hasDirectionColumns = ['debit', 'credit'].every((role) =>
    columns.some((column) => column.role === role),
  );
  return amounts
    .flatMap((amount) => {
      const getDistance = (column: MoneyColumn): number => Math.abs(column.right - amount.right);
      const role = [...columns].sort((a, b) => getDistance(a) - getDistance(b))[0]?.role;
      if (role === 'balance' || role === 'foreign' || getCents(amount) === 0) return [];
      const marker = role === 'credit' ? 'CR' : 'DR';
      return hasDirectionColumns ? { ...amount, text: `${amount.text} ${marker}` } : amount;
    })
    .at(-1);
}

function formatAmount(amount: StatementAmount | undefined, isCreditSection: boolean): string {
  if (!amount || amount.confidence < MIN_AMOUNT_CONFIDENCE) return '';
  return isCreditSection && !/[-−(a-z]/i.test(amount.text) ? `${amount.text} CR` : amount.text;
}

function readTransactionRows(lines: StatementLine[]): StatementPage['rows'] {
  const hasBalance = hasRunningBalance(lines);
  const rows: StatementPage['rows'] = [];
  let columns: MoneyColumn[] = [];
  let isCreditSection = false;
  let datedLine: StatementLine | undefined;
  let amountRight: number | undefined;

  for (const line of lines) {
    const { cells, dateText, description } = line;
    const headerColumns = readMoneyColumns(cells);
    if (headerColumns.length > 0) columns = headerColumns;
    if (headerColumns.length > 0 || SUMMARY_WORDING.test(description)) continue;

    const amount = selectAmount(line, columns, hasBalance);
    const amountText = formatAmount(amount, isCreditSection);
    const previous = rows.at(-1);
    const { left = 0, height = 0, text: firstText = '' } = cells[0] ?? {};
    const isIndented = left > (datedLine?.cells[0]?.left ?? Infinity) + height;
    const isInColumn =
      amount &&
      (columns.length > 1 ||
        Math.abs(amount.right - (amountRight ?? amount.right)) < height * COLUMN_TOLERANCE);

    if (dateText !== null && (amount || columns.length > 0 || previous)) {
      rows.push({ dateText, description, amountText });
      datedLine = line;
      amountRight = amount?.right ?? amountRight;
    } else if (!amount && !isIndented) {
      if (CREDIT_HEADING.test(description)) isCreditSection = true;
      else if (DEBIT_HEADING.test(description)) isCreditSection = false;
    } else if (previous?.amountText === '' && isIndented && (!amount || isInColumn)) {
      // A description that wraps can have its amount on its last line.
      previous.description += ` ${description}`;
      previous.amountText = amountText;
    } else if (isInColumn && (previous || columns.length > 0)) {
      // Some banks print a date once a day. An illegible date stays as it is, so the row is reported.
      rows.push({
        dateText: isIndented ? (previous?.dateText ?? '') : firstText,
        description,
        amountText,
      });
    }
  }
  return rows;
}

/** Reads the transactions of one statement page. Returns null when it has none. */
export function parseStatementPage(
  textRows: TextRow[],
  dateOrder: DateOrder,
): StatementPage | null {
  const lines = textRows.map(readStatementLine);
  const rows = readTransactionRows(lines);
  if (!rows.some((row) => row.amountText !== '')) return null;

  const headingTexts = lines
    .filter(({ dateText, amounts }) => dateText === null || amounts.length === 0)
    .map(({ cells }) => getRowText(cells));
  return {
    rows: rows.map(({ dateText, description, amountText }) => ({
      dateText: maskRecognizedText(dateText),
      description: maskRecognizedText(description),
      amountText,
    })),
    periodEnd: findPeriodEnd(
      headingTexts,
      rows.map((row) => row.dateText),
      dateOrder,
    ),
  };
}
