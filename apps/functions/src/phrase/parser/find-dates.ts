import {
  formatIsoDate,
  getDateInMonth,
  getDayOfMonth,
  getMonthOf,
  parseIsoDate,
  shiftDate,
  shiftMonth,
  type IsoDate,
} from '@tallypaw/domain/calendar/dates';
import { isEntryDateAllowed } from '@tallypaw/domain/documents/entry';
import type { PhraseContext } from '@tallypaw/domain/phrase/phrase-contracts';
import { en as chrono } from 'chrono-node';
import { addYears, getISODay } from 'date-fns';

import type { Token } from './token';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const WEEKDAY =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri|' +
  '(?<=(?:on|last) )(?:sat|sun)|(?<=\\d )(?:sat|sun)$)';
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const SPELLED_ORDINAL =
  '(?:(?:(?:twenty|thirty)[ -])?(?:first|second|third|(?:four|fif|six|seven|eigh|nin)th)|' +
  '(?:ten|eleven|twelf|(?:thir|four|fif|six|seven|eigh|nine)teen|twentie|thirtie)th)';
const ORDINAL = `(?:\\d{1,2}(?:st|nd|rd|th)|${SPELLED_ORDINAL})`;
const DAY = `(?:${ORDINAL}|(?:3[01]|[12]\\d|0?[1-9])(?![.,]\\d| ?(?:[$€£](?! ?\\d)|dollars|bucks|euros)))`;
const YEAR = '(?:,? 20[2-3]\\d(?![.,]\\d))?';
const COUNT = '(?:\\d{1,3}|an?|one|two|three|four|five|six|seven|eight|nine|ten|a couple(?: of)?)';
const DAY_PART = '(?: (?:morning|afternoon|evening|night))?';

type ResolveDate = (text: string, context: PhraseContext) => IsoDate | null;

function resolveWithChrono(text: string, { today, isDayFirst }: PhraseContext): IsoDate | null {
  const [result] = (isDayFirst ? chrono.GB : chrono.casual).parse(text, parseIsoDate(today));
  if (!result) return null;
  const instant = result.start.date();
  // chrono-node takes the nearest year, but a purchase lies in the past.
  const isYearAhead =
    !result.start.isCertain('year') && !isEntryDateAllowed(formatIsoDate(instant), today);
  return formatIsoDate(isYearAhead ? addYears(instant, -1) : instant);
}

/** Returns the latest such weekday: today itself, unless `text` says "last". */
function resolveWeekday(text: string, { today }: PhraseContext): IsoDate {
  const weekday = WEEKDAYS.findIndex((name) => new RegExp(`\\b${name}`).test(text)) + 1;
  const offset = getISODay(parseIsoDate(today)) - weekday;
  if (text.includes('last week')) return shiftDate(today, -offset - 7);
  const dayCount = (offset + 7) % 7;
  return shiftDate(today, dayCount === 0 && /last|past/.test(text) ? -7 : -dayCount);
}

function resolveWeekend(text: string, context: PhraseContext): IsoDate {
  const isWeekendNow = getISODay(parseIsoDate(context.today)) >= 6;
  const isEarlierWeekend = isWeekendNow && text.includes('last');
  return resolveWeekday(isEarlierWeekend ? 'saturday last week' : 'saturday', context);
}

function resolveDayOfMonth(text: string, context: PhraseContext): IsoDate | null {
  const dateInJanuary = resolveWithChrono(`${text.replace(/^(on )?the /, '')} january`, context);
  if (!dateInJanuary) return null;
  const day = getDayOfMonth(dateInJanuary);
  const monthOffset = day > getDayOfMonth(context.today) ? -1 : 0;
  return getDateInMonth(shiftMonth(getMonthOf(context.today), monthOffset), day);
}

function resolveOffset(dayCount: number): ResolveDate {
  return (_text, { today }) => shiftDate(today, dayCount);
}

// The patterns decide what is a date, since chrono-node alone reads "at 12.50" and "sun cream" as
// dates. An earlier pattern wins an overlap.
const DATE_PATTERNS: [string, ResolveDate][] = [
  ['\\d{4}-\\d\\d-\\d\\d|\\d\\d?[/.-]\\d\\d?[/.-](?:20)?\\d\\d', resolveWithChrono],
  [
    `(?<=on |the )${DAY}(?: of)? ${MONTH}${YEAR}|${ORDINAL}(?: of)? ${MONTH}${YEAR}`,
    resolveWithChrono,
  ],
  [
    `${MONTH}\\.? (?:the )?${DAY}${YEAR}`,
    (text, context) => resolveWithChrono(text.replace(' the', ''), context),
  ],
  [`${DAY}(?: of)? ${MONTH}${YEAR}`, resolveWithChrono],
  [
    '(?<=on )\\d\\d?/\\d\\d?|(?!1/2|24/7)\\d\\d?/\\d\\d?(?! (?:lb|kg|pound|tank|dozen))',
    resolveWithChrono,
  ],
  // These hold a number or a weekday, but no day of purchase.
  [`${MONTH} 20[2-3]\\d(?=.*\\d)|next (?:${WEEKDAY}|week|month)`, () => null],
  ['(?:the )?(?:day before yesterday|night before last)', resolveOffset(-2)],
  [
    `(?:yesterday|yesturday|yday|ytd|ystd|yest)${DAY_PART}|last (?:night|nite|evening)`,
    resolveOffset(-1),
  ],
  ['today|tonight|tonite|this (?:morning|afternoon|evening)|just now', resolveOffset(0)],
  [`tomorrow${DAY_PART}`, resolveOffset(1)],
  [
    `${COUNT} (?:day|night|week|month)s? (?:ago|back)`,
    (text, context) =>
      resolveWithChrono(text.replace('back', 'ago').replace('night', 'day'), context),
  ],
  [
    `on the ${ORDINAL}(?! (?:floor|ave|street|day|night))|the \\d{1,2}(?:st|nd|rd|th)(?= *(?:$|[,.\\d]))`,
    resolveDayOfMonth,
  ],
  [`last week (?:on )?${WEEKDAY}|${WEEKDAY} (?:of )?last week`, resolveWeekday],
  [
    `(?<!ruby |tgi |black )(?:(?:last|this past|this) )?${WEEKDAY}${DAY_PART}(?! roast)`,
    resolveWeekday,
  ],
  ['(?:last|this|(?:over|at|on) the) weekend', resolveWeekend],
  ["(?<!for )last (?:week|month)(?!'?s)", resolveWithChrono],
];

const DATE_RULES = DATE_PATTERNS.map(([source, resolveDate]) => ({
  pattern: new RegExp(`(?<![\\w$€£¥]|\\d[.,])(?:${source})(?:'s)?\\b`, 'g'),
  resolveDate,
}));

/** Finds the dates in the lower-case `text`. One that cannot be a purchase's date is `ignored`. */
export function findDateTokens(text: string, context: PhraseContext): Token[] {
  const tokens: Token[] = [];
  for (const { pattern, resolveDate } of DATE_RULES) {
    for (const { 0: matchText, index: start } of text.matchAll(pattern)) {
      const span = { text: matchText, start, end: start + matchText.length };
      if (tokens.some((token) => token.start < span.end && start < token.end)) continue;
      const date = resolveDate(matchText.replace(/'s$/, ''), context);
      // "Tickets for June 5" names the day of the event.
      const isEventDate = text.endsWith('for ', start) && !/yesterday|last|ago/.test(matchText);
      tokens.push(
        date && !isEventDate && isEntryDateAllowed(date, context.today)
          ? { kind: 'date', date, ...span }
          : { kind: 'ignored', ...span },
      );
    }
  }
  return tokens;
}
