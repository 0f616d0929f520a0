import type { IsoDate } from '../calendar/dates';
import { getLatestEntryDate } from '../documents/entry';
import { findDateTexts } from '../recognition/date-texts';
import { getRowText, type TextRow } from '../recognition/text-row';
import { DATE_ORDERS, parseDateCell, type DateOrder } from '../statement/date-cell';

export interface ReceiptDate {
  value: IsoDate;
  isDoubtful: boolean;
}

const EARLIEST_RECEIPT_DATE = '2000-01-01';
const PURCHASE_CONTEXT = /\d:\s?\d\d|date|datum|fecha|tarikh/i;
const DEADLINE_CONTEXT = /expir|valid|until|return|through|thru|before|ends|gultig|bis\b/i;

function parsePurchaseDate(
  text: string,
  dateOrder: DateOrder,
  today: IsoDate,
): IsoDate | undefined {
  return [dateOrder, ...DATE_ORDERS]
    .flatMap((order) => parseDateCell(text, order) ?? [])
    .find((date) => date >= EARLIEST_RECEIPT_DATE && date <= getLatestEntryDate(today));
}

/**
 * Returns the purchase date: the one printed most often, preferably beside a time. `dateOrder` yields
 * to another order when it gives an impossible or future date.
 */
export function findDate(
  rows: TextRow[],
  dateOrder: DateOrder,
  today: IsoDate,
): ReceiptDate | null {
  const scoreByDate = new Map<IsoDate, number>();
  for (const text of rows.map(getRowText)) {
    if (DEADLINE_CONTEXT.test(text)) continue;
    for (const dateText of findDateTexts(text)) {
      const date = parsePurchaseDate(dateText, dateOrder, today);
      const score = PURCHASE_CONTEXT.test(text) ? 2 : 1;
      if (date) scoreByDate.set(date, (scoreByDate.get(date) ?? 0) + score);
    }
  }
  const [best] = [...scoreByDate].sort((first, second) => second[1] - first[1]);
  return best ? { value: best[0], isDoubtful: scoreByDate.size > 1 } : null;
}
