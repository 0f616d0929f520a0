import { getMonthOf } from '@tallypaw/domain/calendar/dates';
import { selectCategoryLabels } from '@tallypaw/domain/documents/category';
import { getGroupedChanges } from '@tallypaw/domain/documents/changes';
import type { RecurringRule } from '@tallypaw/domain/documents/recurring-rule';
import { getSharing, getSharingChanges } from '@tallypaw/domain/household/sharing';
import { RATED_AMOUNT_FIELDS } from '@tallypaw/domain/money/conversion';
import { splitIntoBatches } from '@tallypaw/domain/mutations/handler';
import type { Mutation } from '@tallypaw/domain/mutations/mutation';
import { listUngeneratedDates } from '@tallypaw/domain/recurring/schedule';

import type { AccountSession } from './account-session';
import { getDeletionMutations } from './entry-actions';

/** `isPrivate` is the state of the Shared/Private control. */
export type RecurringRuleFields = Omit<
  RecurringRule,
  'id' | 'createdAt' | 'lastGeneratedMonth' | 'householdId'
>;

/** Generates an entry for each payment that has come due. Repeating it has no effect. */
export async function expandRecurringRules(session: AccountSession): Promise<void> {
  const { recurringRules, categories, today } = session.refreshToday();
  const createdAt = session.services.clock.now().getTime();
  const mutations = recurringRules.flatMap((rule) =>
    splitIntoBatches(listUngeneratedDates(rule, today).map(getMonthOf)).map((months): Mutation => ({
      type: 'generateRecurringEntries',
      ruleId: rule.id,
      months,
      today,
      createdAt,
      categoryLabels: selectCategoryLabels(categories, [rule.categoryId]),
    })),
  );
  if (mutations.length > 0) await session.dispatch(...mutations);
}

export async function createRecurringRule(
  session: AccountSession,
  fields: RecurringRuleFields,
): Promise<void> {
  const { createId, clock } = session.services;
  const rule: RecurringRule = {
    ...fields,
    ...getSharing(fields.isPrivate, session.getState().profile),
    id: createId(),
    createdAt: clock.now().getTime(),
    lastGeneratedMonth: null,
  };
  await session.dispatch({ type: 'createRecurringRule', rule });
}

export async function updateRecurringRule(
  session: AccountSession,
  rule: RecurringRule,
  { isPrivate, ...edits }: RecurringRuleFields,
): Promise<void> {
  const changes = {
    ...getGroupedChanges(rule, edits, [RATED_AMOUNT_FIELDS, ['startMonth', 'endMonth']]),
    ...getSharingChanges(rule, isPrivate, session.getState().profile),
  };
  await session.dispatch({ type: 'updateRecurringRule', ruleId: rule.id, changes });
}

export async function deleteRecurringRule(
  session: AccountSession,
  ruleId: string,
  pastEntries: 'keep' | 'remove',
): Promise<void> {
  const deletions =
    pastEntries === 'remove'
      ? await getDeletionMutations(session, (entry) => entry.recurringId === ruleId)
      : [];
  await session.dispatch(...deletions, { type: 'deleteRecurringRule', ruleId });
}
