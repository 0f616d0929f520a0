import { isDateCell } from '../calendar/date-cell';
import { getRowText, type TextCell, type TextRow } from './text-row';

export interface StatementAmount {
  text: string;
  right: number;
  confidence: number;
}

/** One printed line of a statement, split into its leading date, its text and its amounts. */
export interface StatementLine {
  cells: TextRow;
  dateText: string | null;
  description: string;
  amounts: StatementAmount[];
}

/** A leap year, so that 29 February without a year counts as a date. */
const ANY_PERIOD = { periodEnd: '2000-12-31' };
const LEADING_DATE_PATTERNS = [
  /^\d{4}[-/.]\d\d?[-/.]\d\d?/,
  /^\d\d?\s?([-/.])\s?\d\d?\s?\1\s?(20\d\d|\d\d(?![/.]\d))/,
  /^\d\d?\s?[-/.]\s?\d\d?\.?/,
  /^\d\d?[\s./-]{0,2}\p{L}{3,9}\.?[\s,/-]{0,2}(20\d\d|\d\d$)/u,
  /^\p{L}{3,9}\.?\s?\d\d?,?\s?20\d\d/u,
  /^\d\d?[\s./-]{0,2}\p{L}{3,9}/u,
  /^\d\d?[\s./-]{0,2}\p{L}{3}/u,
  /^\p{L}{3,9}\.?\s?\d\d?/u,
];
const TRAILING_AMOUNT =
  /(?<![\d/]|\d[.,])[-−+(]?\s?[$€£]?\s?-?(\d{1,3}([.,']\s?\d{3})+|\d{1,7})\s?[.,]\s?\d\d\s?[€]?\s?([-+)]|cr|dr|[sh](?![a-z]))?\s*$/i;

/** Removes a date from the start of `cells`, whose first cell it may share with other text. */
function takeDate(cells: TextRow): { dateText: string | null; rest: TextRow } {
  const [first, second] = cells;
  if (!first) return { dateText: null, rest: cells };
  const text = first.text
    .replace(/(?<=^|[\d/.-])O(?=[\d/.-])|(?<=\d)O\b/g, '0')
    .replace(/0(?=ct)/i, 'O');
  for (const pattern of LEADING_DATE_PATTERNS) {
    const match = pattern.exec(text)?.[0];
    const dateText = match?.replace(/(?<=\d)(?=\p{L})|(?<=\p{L})(?=\d)/gu, ' ');
    if (!match || !dateText || !isDateCell(dateText, ANY_PERIOD)) continue;
    const remainder = { ...first, text: text.slice(match.length).trim() };
    return {
      dateText,
      rest: remainder.text === '' ? cells.slice(1) : [remainder, ...cells.slice(1)],
    };
  }
  // The day and the month's name can be separate cells.
  const joinedText = `${first.text} ${second?.text}`;
  const isSplitDate = /\p{L}/u.test(joinedText) && isDateCell(joinedText, ANY_PERIOD);
  return isSplitDate
    ? { dateText: joinedText, rest: cells.slice(2) }
    : { dateText: null, rest: cells };
}

function getRightEdge(cell: TextCell, characterCount: number): number {
  return cell.left + ((cell.right - cell.left) * characterCount) / cell.text.length;
}

function takeAmounts(cells: TextRow): { amounts: StatementAmount[]; rest: TextRow } {
  const rest = [...cells];
  const amounts: StatementAmount[] = [];
  let marker = '';
  for (let cell = rest.pop(); cell; cell = rest.pop()) {
    const match = TRAILING_AMOUNT.exec(cell.text);
    if (/^([-+]|cr|dr|[sh])$/i.test(cell.text) && amounts.length === 0) {
      marker = cell.text;
    } else if (match) {
      const text = `${match[0].replace(/\s/g, '')} ${marker}`.trim();
      amounts.unshift({ text, right: cell.right, confidence: cell.confidence });
      marker = '';
      const remainder = cell.text.slice(0, match.index).trim();
      if (remainder)
        rest.push({ ...cell, text: remainder, right: getRightEdge(cell, match.index) });
    } else if (!/^([$€£]|[A-Z]{3})$/.test(cell.text) || amounts.length > 0) {
      rest.push(cell);
      break;
    }
  }
  return { amounts, rest: amounts.length > 0 ? rest : cells };
}

export function readStatementLine(cells: TextRow): StatementLine {
  // The amounts come off first, or a lone "12.05" would be the twelfth of May.
  const withoutAmounts = takeAmounts(cells.length > 1 ? cells.slice(1) : cells);
  const leadingCells =
    cells.length > 1 ? [...cells.slice(0, 1), ...withoutAmounts.rest] : withoutAmounts.rest;
  const { dateText, rest } = takeDate(leadingCells);
  const withoutPostingDate = dateText === null ? rest : takeDate(rest).rest;
  return {
    cells,
    dateText,
    description: getRowText(withoutPostingDate),
    amounts: withoutAmounts.amounts,
  };
}
