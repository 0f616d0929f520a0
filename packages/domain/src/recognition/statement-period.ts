import { DATE_ORDERS, parseDateCell, type DateOrder } from '../calendar/date-cell';
import { countDaysBetween, shiftDate, type IsoDate } from '../calendar/dates';
import { findDateTexts } from './date-texts';

const PERIOD_WORDING =
  /period|closing|cycle|statement\s?(date|ending|from|for)|through|zeitraum|\d\s?(to|bis|au|[-–])\s?\p{L}{3}/iu;
const DEADLINE_WORDING = /(payment\s?)?due|next\s?(closing|statement)/i;
const DAYS_IN_YEAR = 366;
const MAX_PERIOD_DAYS = 92;

function findPeriodEndText(headingTexts: string[]): string | undefined {
  const headings = headingTexts.map((text) => {
    const [periodText = ''] = text.split(DEADLINE_WORDING);
    return { periodText, dateTexts: findDateTexts(periodText) };
  });
  const heading =
    headings.find(({ dateTexts }) => dateTexts.length === 2) ??
    headings.find(
      ({ periodText, dateTexts }) => dateTexts.length > 0 && PERIOD_WORDING.test(periodText),
    );
  return heading?.dateTexts.at(-1);
}

function sumDaysBefore(dateTexts: string[], order: DateOrder, periodEnd: IsoDate): number {
  return dateTexts.reduce((sum, text) => {
    const date = parseDateCell(text, order, { periodEnd });
    return sum + (date ? Math.abs(countDaysBetween(date, periodEnd)) : DAYS_IN_YEAR);
  }, 0);
}

/**
 * Returns the last day of the statement period, or null when the page does not print it. An
 * ambiguous date is read in the order that puts the page's transactions closest before it.
 */
export function findPeriodEnd(
  headingTexts: string[],
  transactionDateTexts: string[],
  dateOrder: DateOrder,
): IsoDate | null {
  const endText = findPeriodEndText(headingTexts);
  if (!endText) return null;
  const readings = [dateOrder, ...DATE_ORDERS].flatMap((order) => {
    const printedDate = parseDateCell(endText, order);
    if (!printedDate) return [];
    // When the end of a range is illegible, the printed date is its start.
    return [printedDate, shiftDate(printedDate, MAX_PERIOD_DAYS)].map((periodEnd) => ({
      periodEnd,
      distance: sumDaysBefore(transactionDateTexts, order, periodEnd),
    }));
  });
  return readings.sort((first, second) => first.distance - second.distance)[0]?.periodEnd ?? null;
}
