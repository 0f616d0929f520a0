import { z } from 'zod';

import type { Category } from '../documents/category';
import type { Entry } from '../documents/entry';
import type { Personality } from '../documents/pet';
import { formatAmount } from '../money/amount';
import type { CurrencyCode } from '../money/currency';
import { fillTemplate } from '../text/fill-template';
import { createUserTextSchema } from '../text/mask-card-numbers';
import type { ToneCause, ToneFacts } from './tone';
import { REPLY_TOPICS, type ReplyTopic } from './voices/voice';
import { getLineAt, VOICES } from './voices/voices';

const valueSchema = createUserTextSchema(80).optional();

/** What a reply is about, with the formatted values that its templates and the AI service may use. */
export const replySubjectSchema = z.object({
  topic: z.enum(REPLY_TOPICS),
  values: z.object({
    amount: valueSchema,
    category: valueSchema,
    overage: valueSchema,
    average: valueSchema,
    remaining: valueSchema,
    streak: valueSchema,
    count: valueSchema,
  }),
});
export type ReplySubject = z.infer<typeof replySubjectSchema>;

interface EvaluatedEntry {
  entry: Entry;
  facts: ToneFacts;
}

interface ReplyContext {
  /** The number of entries that the one reply answers. */
  entryCount: number;
  categories: readonly Category[];
  defaultCurrency: CurrencyCode;
  locale: string;
}

const CAUSES_BY_PRIORITY: ToneCause[] = [
  'overLimit',
  'unusuallyLarge',
  'streak',
  'underBudget',
  'routine',
];

/**
 * Returns the entry that the one reply to `evaluatedEntries` is about: the one with the cause
 * of the highest priority, and among equals the last, whose totals include the others.
 */
export function selectAnsweredEntry<Evaluated extends EvaluatedEntry>(
  evaluatedEntries: readonly Evaluated[],
): Evaluated {
  const getRank = ({ facts }: Evaluated): number => CAUSES_BY_PRIORITY.indexOf(facts.cause);
  return evaluatedEntries.reduce((best, next) => (getRank(next) <= getRank(best) ? next : best));
}

export function getReplySubject(
  { entry, facts }: EvaluatedEntry,
  { entryCount, categories, defaultCurrency, locale }: ReplyContext,
): ReplySubject {
  const formatMoney = (amountMinor = 0, currency = defaultCurrency): string =>
    formatAmount(Math.abs(amountMinor), currency, locale, 'unlessZero');
  const getCategoryName = (categoryId = entry.categoryId): string =>
    categories.find(({ id }) => id === categoryId)?.name ?? 'this';
  const createSubject = (topic: ReplyTopic, values: ReplySubject['values'] = {}): ReplySubject => ({
    topic,
    values: {
      amount: formatMoney(entry.amountMinor, entry.currency),
      category: getCategoryName(),
      ...values,
    },
  });

  // The praise templates describe spending, which a refund is not.
  if (entry.isRefund && entryCount === 1) return createSubject('refund');
  switch (entry.isRefund ? 'routine' : facts.cause) {
    case 'overLimit':
      return createSubject('overLimit', {
        category: getCategoryName(facts.categoryLimit?.categoryId),
        overage: formatMoney(facts.categoryLimit?.remainingMinor),
      });
    case 'unusuallyLarge':
      return createSubject('unusuallyLarge', { average: formatMoney(facts.averageMinor ?? 0) });
    case 'streak':
      return createSubject('streak', { streak: String(facts.streakDays) });
    case 'underBudget':
      return createSubject('underBudget', {
        remaining: formatMoney(facts.overallLimit?.remainingMinor),
      });
    case 'routine':
      return entryCount === 1
        ? createSubject('logged')
        : { topic: 'several', values: { count: entryCount.toLocaleString(locale) } };
  }
}

/** The index of the template last used for each topic. */
export const templateHistorySchema = z.partialRecord(z.enum(REPLY_TOPICS), z.int().nonnegative());
export type TemplateHistory = z.infer<typeof templateHistorySchema>;

/** Words `subject` with its topic's next template, so none repeats until all have been used. */
export function draftReply(
  personality: Personality,
  { topic, values }: ReplySubject,
  history: TemplateHistory,
): { text: string; history: TemplateHistory } {
  const templates = VOICES[personality].replies[topic];
  const index = ((history[topic] ?? -1) + 1) % templates.length;
  return {
    text: fillTemplate(getLineAt(templates, index), values),
    history: { ...history, [topic]: index },
  };
}
