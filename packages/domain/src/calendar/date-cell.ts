import { millisecondsInDay } from 'date-fns/constants';

import { foldText } from '../text/fold-text';
import type { IsoDate } from './dates';

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateCellOptions {
  /** Latest possible date. When set, a cell without a year takes the most recent year that fits. */
  periodEnd?: IsoDate | null;
}

type DateFields = [year: string | undefined, month: string | undefined, day: string | undefined];

const MAX_CELL_LENGTH = 48;
const TWO_DIGIT_YEAR_PIVOT = 70;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

/** Month names and abbreviations in the main Western European languages, after `foldText`. */
const MONTH_PATTERNS = [
  /^(jan(uary|uar|uari|vier|v|eiro|ner)?|ene(ro)?|gen(naio)?)$/,
  /^(feb(ruary|ruar|ruari|rero|braio|r)?|fev(rier|r|ereiro)?)$/,
  /^(mar(ch|z|s|zo|co|ts)?|mrz|mrt|maart)$/,
  /^(apr(il|ile)?|avr(il)?|abr(il)?)$/,
  /^(mayo?|maio?|mei|maj|mag(gio)?)$/,
  /^(jun(e|i|io|ho)?|juin|giu(gno)?)$/,
  /^(jul(y|i|io|ho)?|juil(let|l)?|lug(lio)?)$/,
  /^(aug(ust|ustus|usti)?|aou?t?|ago(sto)?)$/,
  /^(sep(t|tember|tembre|tiembre)?|set(tembre|embro)?)$/,
  /^(o[ck]t(ober|obre|ubre)?|ott(obre)?|out(ubro)?)$/,
  /^nov(ember|embre|iembre|embro)?$/,
  /^(de[czs](ember|embre|embro)?|dic(iembre|embre)?)$/,
];

const TIME_SUFFIX =
  /(?:[\s,t]+|\s+(?:at|um|-)\s+)\d{1,2}(?::\d\d|\.\d\d\.\d\d)[\d:.]*\s*(?:[ap]\.?m\.?)?\s*(?:[a-z]{1,4})?\s*(?:[+-][\d:]{1,5})?$/;
const TIME_PREFIX = /^\d{1,2}:\d\d(?::\d\d)?\s*(?:[ap]m)?,?\s+/;
const OFX_ZONE_SUFFIX = /(\.\d{3})?\[.*\]$/;
/** Heisei years count from 1988 and Reiwa years from 2018. */
const JAPANESE_ERA_YEAR = /^(h|r|平成|令和) ?(\d{1,2})(?=[./年]\d+[./月])/;
const WEEKDAY =
  /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+|^(?:mo|di|mi|do|fr|sa|so)\.?,?\s+|\s*\([^\d)]{1,3}\)$/;
const DATE_SHAPE = /^[a-z\d]+(?:[\s,./'-]+[a-z\d]+){0,2}\.?$/;

function splitDateTokens(text: string): string[] {
  if (text.length > MAX_CELL_LENGTH || !/[\d０-９]/.test(text)) return [];
  const dateText = foldText(text)
    .replace(/^(?:'|=")|"$/g, '')
    .replace(JAPANESE_ERA_YEAR, (_, era: string, year: string) =>
      String((/h|平/.test(era) ? 1988 : 2018) + Number(year)),
    )
    .replace(OFX_ZONE_SUFFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(TIME_PREFIX, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th|er|日|일)(?![a-z\d])/, '$1')
    .replace(/[年月년월]| (?:de|of) /g, ' ');
  return DATE_SHAPE.test(dateText) ? (dateText.match(/\d+|[a-z]+/g) ?? []) : [];
}

function getNumericFields([first, second, third]: string[], order: DateOrder): DateFields {
  if (third === undefined) {
    return order === 'DMY' ? [undefined, second, first] : [undefined, first, second];
  }
  if (first?.length === 4 || order === 'YMD') return [first, second, third];
  return order === 'DMY' ? [third, second, first] : [third, first, second];
}

function getNamedMonthFields(tokens: string[], nameIndex: number): DateFields | null {
  const monthName = tokens[nameIndex] ?? '';
  const month = MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthName)) + 1;
  if (month === 0) return null;
  const [first, second] = tokens.filter((_, index) => index !== nameIndex);
  return first?.length === 4 ? [first, String(month), second] : [second, String(month), first];
}

/** Reads YYYYMMDD with an optional time, DDMMYYYY, six-digit dates and spreadsheet serial numbers. */
function getCompactFields(digits: string, order: DateOrder): DateFields | null {
  const serialNumber = /^[345]\d{4}$/.test(digits) ? Number(digits) : null;
  if (serialNumber !== null) {
    const isoText = new Date(SPREADSHEET_EPOCH_MS + serialNumber * millisecondsInDay).toISOString();
    return getNumericFields(isoText.slice(0, 10).split('-'), 'YMD');
  }
  const match =
    /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)(?:\d{6})?$/.exec(digits) ??
    /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(digits);
  return match && getNumericFields(match.slice(1), order);
}

function getDateFields(tokens: string[], order: DateOrder): DateFields | null {
  if (tokens.length === 0 || tokens.length > 3) return null;
  const nameIndex = tokens.findIndex((token) => token >= 'a');
  if (nameIndex >= 0) return getNamedMonthFields(tokens, nameIndex);
  if (tokens.length === 1) return getCompactFields(tokens.join(''), order);
  return getNumericFields(tokens, order);
}

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length !== 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function createIsoDate(year: number, month: string, day: string): IsoDate | null {
  if (!(year >= 1970 && year < 2100) || month.length > 2 || day.length > 2) return null;
  const date = new Date(Date.UTC(year, Number(month) - 1, Number(day)));
  if (date.getUTCMonth() + 1 !== Number(month)) return null;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/**
 * Returns the calendar date as written in `text`, ignoring any time and zone, or null.
 * `order` applies only to numeric dates that do not start with a four-digit year.
 */
export function parseDateCell(
  text: string,
  order: DateOrder,
  { periodEnd }: DateCellOptions = {},
): IsoDate | null {
  const [year, month, day] = getDateFields(splitDateTokens(text), order) ?? [];
  if (month === undefined || day === undefined) return null;
  if (year !== undefined) return createIsoDate(expandYear(year), month, day);
  if (!periodEnd) return null;

  const endYear = Number(periodEnd.slice(0, 4));
  const date = createIsoDate(endYear, month, day);
  return date && date <= periodEnd ? date : createIsoDate(endYear - 1, month, day);
}

/** Whether `text` is a date in any order. Five or six bare digits are more often amounts or references. */
export function isDateCell(text: string, options?: DateCellOptions): boolean {
  if (/^\d{1,6}$/.test(text) || splitDateTokens(text).length === 0) return false;
  return DATE_ORDERS.some((order) => parseDateCell(text, order, options) !== null);
}
