import {
  DATE_ORDERS,
  parseDateCell,
  type DateCellOptions,
  type DateOrder,
} from '../calendar/date-cell';
import type { IsoDate } from '../calendar/dates';
import { mapInSlices } from '../scheduling/map-in-slices';

interface DateReading {
  order: DateOrder;
  dates: IsoDate[];
}

const DOTTED_DATE = /^\d{1,2}\. ?\d{1,2}\./;

function getSpanMs({ dates }: DateReading): number {
  const timestamps = dates.map((date) => Date.parse(date));
  return Math.max(...timestamps) - Math.min(...timestamps);
}

/** With two-digit years, reading the day as the year spreads a statement over decades. */
function selectYearPosition(readings: DateReading[]): DateReading[] {
  const yearFirst = readings.find(({ order }) => order === 'YMD');
  const yearLast = readings.filter(({ order }) => order !== 'YMD');
  if (!yearFirst || yearLast.length === 0) return readings;
  const spanDifferenceMs = getSpanMs(yearFirst) - Math.min(...yearLast.map(getSpanMs));
  if (spanDifferenceMs === 0) return readings;
  return spanDifferenceMs < 0 ? [yearFirst] : yearLast;
}

/**
 * Returns the orders that give different, equally valid readings of a column's `texts`.
 * One element means that the column settles the order; more mean that the user must choose.
 */
export async function findDateOrders(
  texts: string[],
  options?: DateCellOptions,
): Promise<DateOrder[]> {
  const uniqueTexts = [...new Set(texts)];
  const readings = await mapInSlices(DATE_ORDERS, (order) => ({
    order,
    dates: uniqueTexts.flatMap((text) => parseDateCell(text, order, options) ?? []),
  }));
  const maxDateCount = Math.max(...readings.map(({ dates }) => dates.length));
  const validReadings = readings.filter(({ dates }) => dates.length === maxDateCount);
  const distinctReadings = validReadings.filter(
    (reading) =>
      validReadings.find(({ dates }) => dates.join() === reading.dates.join()) === reading,
  );
  const orders = selectYearPosition(distinctReadings).map(({ order }) => order);

  // No locale writes the month first with dots.
  const isDotted = uniqueTexts.some((text) => DOTTED_DATE.test(text));
  return isDotted && orders.includes('DMY') ? ['DMY'] : orders;
}
