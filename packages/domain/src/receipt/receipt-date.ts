import { DATE_ORDERS, parseDateCell, type DateOrder } from '../calendar/date-cell';
import type { IsoDate } from '../calendar/dates';
import { getLatestEntryDate } from '../documents/entry';
import { findDateTexts } from '../recognition/date-texts';
import { getRowText, type TextRow } from '../recognition/text-row';

export interface ReceiptDate {
  value: IsoDate;
  /** True when the receipt also prints another date. */
  hasConflict: boolean;
  /** True when day and month could be swapped. */
  isOrderAmbiguous: boolean;
}

const EARLIEST_RECEIPT_DATE = '2000-01-01';
const PURCHASE_CONTEXT = /\d:\s?\d\d|date|datum|fecha|tarikh/i;
const DEADLINE_CONTEXT = /expir|valid|until|return|through|before|\bends|gultig|bis\b/i;

/** Lists the possible purchase dates that `text` can mean, the one in `dateOrder` first. */
function listReadings(text: string, dateOrder: DateOrder, today: IsoDate): IsoDate[] {
  const dates = [dateOrder, ...DATE_ORDERS]
    .flatMap((order) => parseDateCell(text, order) ?? [])
    .filter((date) => date >= EARLIEST_RECEIPT_DATE && date <= getLatestEntryDate(today));
  // Tills in year-first regions print every order, so the most recent reading is the likeliest.
  return [...new Set(dateOrder === 'YMD' ? dates.sort().reverse() : dates)];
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
  let isOrderAmbiguous = true;
  for (const text of rows.map(getRowText).filter((rowText) => !DEADLINE_CONTEXT.test(rowText))) {
    for (const dateText of findDateTexts(text)) {
      const [date, ...otherDates] = listReadings(dateText, dateOrder, today);
      if (!date) continue;
      scoreByDate.set(date, (scoreByDate.get(date) ?? 0) + (PURCHASE_CONTEXT.test(text) ? 2 : 1));
      isOrderAmbiguous &&= otherDates.some((other) => other.slice(0, 4) === date.slice(0, 4));
    }
  }
  const [best] = [...scoreByDate].sort((first, second) => second[1] - first[1]);
  return best ? { value: best[0], hasConflict: scoreByDate.size > 1, isOrderAmbiguous } : null;
}
