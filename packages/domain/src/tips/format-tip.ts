import type { Personality } from '../documents/pet';
import { formatAmount } from '../money/amount';
import type { CurrencyCode } from '../money/currency';
import { fillTemplate } from '../text/fill-template';
import { ADVICE_TEMPLATES } from './advice-templates';
import type { Pattern } from './pattern';
import type { Tip } from './tips-contracts';

const MAX_NAME_LENGTH = 40;

interface WordingOptions {
  personality: Personality;
  categoryName: string;
  currency: CurrencyCode;
  locale: string;
}

interface Description {
  title: string;
  evidence: string;
  /** The values of the advice template, apart from `category`. */
  values?: Record<string, string>;
}

function getShortName(note: string, fallback: string): string {
  const characters = [...note];
  if (characters.length <= MAX_NAME_LENGTH) return note || fallback;
  return `${characters.slice(0, MAX_NAME_LENGTH).join('').trim()}…`;
}

function describePattern(pattern: Pattern, options: WordingOptions): Description {
  const { categoryName, currency, locale } = options;
  const formatExact = (amountMinor: number): string =>
    formatAmount(amountMinor, currency, locale, 'unlessZero');
  const formatRounded = (amountMinor: number): string =>
    formatAmount(amountMinor, currency, locale, 'never');

  switch (pattern.kind) {
    case 'risingCategory':
      return {
        title: `${categoryName} is rising`,
        evidence: `You spent ${formatRounded(pattern.recentMinor)} in the past month, up from your usual ${formatRounded(pattern.usualMinor)}.`,
        values: { goal: formatRounded(pattern.recentMinor - pattern.monthlySavingMinor) },
      };
    case 'smallPurchases':
      return {
        title: 'Small purchases add up',
        evidence: `${pattern.purchaseCount} small purchases in ${categoryName} came to ${formatExact(pattern.totalMinor)} in the past month.`,
      };
    case 'frequentMerchant': {
      const name = getShortName(pattern.name, categoryName);
      return {
        title: `${name} is a regular`,
        evidence: `You logged it ${pattern.purchaseCount} times in the past month, for ${formatExact(pattern.totalMinor)} in all.`,
        values: { name },
      };
    }
    case 'weekendSpike':
      return {
        title: `${categoryName} jumps on weekends`,
        evidence: `In the past month it averaged ${formatExact(pattern.weekendDayMinor)} a day on weekends, against ${formatExact(pattern.weekdayMinor)} on weekdays.`,
      };
    case 'stackedSubscriptions':
      return {
        title: 'Subscriptions are stacking up',
        evidence: `${pattern.subscriptionCount} subscriptions cost ${formatExact(pattern.totalMinor)} in the past month.`,
        values: { name: getShortName(pattern.name, 'the smallest one') },
      };
    case 'priceRise':
      return {
        title: `${getShortName(pattern.name, `A bill in ${categoryName}`)} costs more`,
        evidence: `The monthly price went from ${formatExact(pattern.previousMinor)} to ${formatExact(pattern.currentMinor)}.`,
        values: { name: getShortName(pattern.name, 'this bill') },
      };
    case 'limitAtRisk':
      return {
        title: `${categoryName} is heading over its limit`,
        evidence: `You’ve used ${formatExact(pattern.spentMinor)} of ${formatExact(pattern.limitMinor)}. At this pace the month ends near ${formatRounded(pattern.projectedMinor)}.`,
        values: { remaining: formatExact(pattern.limitMinor - pattern.spentMinor) },
      };
    case 'limitPassed':
      return {
        title: `${categoryName} is over its limit`,
        evidence: `You’ve spent ${formatExact(pattern.spentMinor)} this month, and the limit is ${formatExact(pattern.limitMinor)}.`,
      };
  }
}

/** Formats `pattern` with templates. The AI service may reword the advice, and nothing else. */
export function formatTip(pattern: Pattern, options: WordingOptions): Tip {
  const { kind, categoryId, monthlySavingMinor } = pattern;
  const { title, evidence, values } = describePattern(pattern, options);
  const template = ADVICE_TEMPLATES[options.personality][kind];
  const advice = fillTemplate(template, { ...values, category: options.categoryName });
  return { kind, categoryId, title, evidence, advice, monthlySavingMinor };
}
