import { z } from 'zod';

import {
  getMonthOf,
  isoDateSchema,
  timestampSchema,
  yearMonthSchema,
  type IsoDate,
} from '../calendar/dates';
import { categoryLabelSchema, selectCategoryLabels } from '../documents/category';
import { mergeChanges } from '../documents/changes';
import type { DocumentKey, DocumentWrite } from '../documents/collections';
import { createEntry } from '../documents/create-entry';
import { documentIdSchema } from '../documents/document-id';
import type { Profile } from '../documents/profile';
import { recurringRuleSchema, type RecurringRule } from '../documents/recurring-rule';
import { createTombstone } from '../documents/tombstone';
import { restrictSharing } from '../household/sharing';
import { getRecurringEntryId, listUngeneratedDates } from '../recurring/schedule';
import { defineMutation, getLiveDocument, MAX_ENTRIES_PER_MUTATION, NO_CHANGES } from './handler';

function getRuleWrite(rule: RecurringRule, profile: Profile): DocumentWrite {
  return { collection: 'recurringRules', document: { ...rule, ...restrictSharing(rule, profile) } };
}

export const createRecurringRule = defineMutation({
  schema: z.object({ rule: recurringRuleSchema }),
  getReadKeys: () => [],
  apply: ({ rule }, { profile }) => ({ profileChanges: {}, writes: [getRuleWrite(rule, profile)] }),
});

export const updateRecurringRule = defineMutation({
  schema: z.object({
    ruleId: documentIdSchema,
    changes: recurringRuleSchema
      .omit({ id: true, createdAt: true, lastGeneratedMonth: true })
      .partial(),
  }),
  getReadKeys: ({ ruleId }) => [{ collection: 'recurringRules', id: ruleId }],
  apply({ ruleId, changes }, reader) {
    const rule = getLiveDocument(reader, 'recurringRules', ruleId);
    if (rule === undefined) return NO_CHANGES;
    const write = getRuleWrite(mergeChanges(rule, changes), reader.profile);
    return { profileChanges: {}, writes: [write] };
  },
});

export const deleteRecurringRule = defineMutation({
  schema: z.object({ ruleId: documentIdSchema }),
  getReadKeys: () => [],
  apply: ({ ruleId }) => ({
    profileChanges: {},
    writes: [{ collection: 'recurringRules', document: createTombstone(ruleId) }],
  }),
});

const generationSchema = z.object({
  ruleId: documentIdSchema,
  months: z.array(yearMonthSchema).min(1).max(MAX_ENTRIES_PER_MUTATION),
  today: isoDateSchema,
  createdAt: timestampSchema,
  categoryLabels: z.array(categoryLabelSchema),
});

function getGeneratedEntryWrite(
  rule: RecurringRule,
  date: IsoDate,
  { today, createdAt, categoryLabels }: z.infer<typeof generationSchema>,
  profile: Profile,
): DocumentWrite {
  const id = getRecurringEntryId(rule.id, getMonthOf(date));
  const context = { id, profile, categories: [], today, createdAt };
  const sharing = restrictSharing(rule, profile);
  const sharedCategoryIds = sharing.householdId === null ? [] : [rule.categoryId];
  return {
    collection: 'entries',
    document: {
      ...createEntry({ ...rule, date, mode: 'recurring' }, context),
      ...sharing,
      categoryLabels: selectCategoryLabels(categoryLabels, sharedCategoryIds),
      recurringId: rule.id,
    },
  };
}

/** Generates the rule's due entries in `months`, except those that exist or were deleted. */
export const generateRecurringEntries = defineMutation({
  schema: generationSchema,
  getReadKeys: ({ ruleId, months }) => [
    { collection: 'recurringRules', id: ruleId },
    ...months.map((month): DocumentKey => ({
      collection: 'entries',
      id: getRecurringEntryId(ruleId, month),
    })),
  ],
  apply(generation, reader) {
    const rule = getLiveDocument(reader, 'recurringRules', generation.ruleId);
    if (rule === undefined) return NO_CHANGES;
    const dueDates = listUngeneratedDates(rule, generation.today).filter((date) =>
      generation.months.includes(getMonthOf(date)),
    );
    const lastDueDate = dueDates.at(-1);
    if (lastDueDate === undefined) return NO_CHANGES;

    const entryWrites = dueDates
      .map((date) => getGeneratedEntryWrite(rule, date, generation, reader.profile))
      .filter(({ document }) => reader.getDocument('entries', document.id) === undefined);
    const updatedRule = { ...rule, lastGeneratedMonth: getMonthOf(lastDueDate) };
    return {
      profileChanges: {},
      writes: [...entryWrites, getRuleWrite(updatedRule, reader.profile)],
    };
  },
});
