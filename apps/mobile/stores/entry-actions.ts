import { getMonthOf, getTrailingRange, listMonthsInRange } from '@tallypaw/domain/calendar/dates';
import { selectCategoryLabels } from '@tallypaw/domain/documents/category';
import { getGroupedChanges, mergeChanges } from '@tallypaw/domain/documents/changes';
import { assertEntryDate, createEntry } from '@tallypaw/domain/documents/create-entry';
import {
  listEntryCategoryIds,
  type Entry,
  type EntryChanges,
  type EntryDraft,
} from '@tallypaw/domain/documents/entry';
import { getReplyMonth, type Reply } from '@tallypaw/domain/documents/reply';
import { getSharingChanges } from '@tallypaw/domain/household/sharing';
import { RATED_AMOUNT_FIELDS } from '@tallypaw/domain/money/conversion';
import { splitIntoBatches } from '@tallypaw/domain/mutations/handler';
import type { Mutation } from '@tallypaw/domain/mutations/mutation';
import { DAILY_BONUS_XP, ENTRY_XP } from '@tallypaw/domain/pet/progress';
import { AVERAGE_DAY_COUNT, evaluateTone, type ToneFacts } from '@tallypaw/domain/pet/tone';

import type { AccountSession } from './account-session';
import { getHouseholdLedger } from './account-store';
import { getRewardContext } from './reward-actions';

export interface LogResult {
  entry: Entry;
  xpGained: number;
  /** Whether this was the day's first log, which grants the bonus and one food. */
  isNewDay: boolean;
  facts: ToneFacts;
}

export type EntryEdits = Omit<EntryChanges, 'householdId' | 'categoryLabels'>;

export function buildEntry(session: AccountSession, draft: EntryDraft): Entry {
  const { profile, categories, today } = session.getState();
  const { createId, clock } = session.services;
  const createdAt = clock.now().getTime();
  return createEntry(draft, { id: createId(), profile, categories, today, createdAt });
}

/** Stores `mutations`, which add each of `entries` with a reward, and reports what followed. */
export async function dispatchLog(
  session: AccountSession,
  entries: readonly Entry[],
  mutations: Mutation[],
): Promise<LogResult[]> {
  await session.loadMonths(
    entries.flatMap(({ date }) => listMonthsInRange(getTrailingRange(date, AVERAGE_DAY_COUNT))),
  );
  const sharedEntries = entries.filter(({ householdId }) => householdId !== null);
  if (sharedEntries.length > 0) {
    await session.loadCachedHouseholdMonths(sharedEntries.map(({ date }) => getMonthOf(date)));
  }
  const before = session.getState();
  await session.dispatch(...mutations);
  const after = session.getState();
  const { profile, today } = after;
  const isNewDay = !before.profile.loggedDays.includes(today);

  return entries.map((entry, index) => {
    const householdLedger = entry.householdId === null ? null : getHouseholdLedger(after);
    const hasBonus = isNewDay && index === 0;
    return {
      entry,
      xpGained: hasBonus ? ENTRY_XP + DAILY_BONUS_XP : ENTRY_XP,
      isNewDay: hasBonus,
      facts: evaluateTone({ entry, profile, ownLedger: after, householdLedger, today }),
    };
  });
}

/** Saves each of `drafts` with its XP, streak and food. When storage fails, none is saved. */
export async function logEntries(
  session: AccountSession,
  drafts: readonly EntryDraft[],
): Promise<LogResult[]> {
  session.refreshToday();
  // Distinct creation times keep the entries in the order of `drafts`.
  const entries = drafts
    .map((draft) => buildEntry(session, draft))
    .map((entry, index) => ({ ...entry, createdAt: entry.createdAt + index }));
  const reward = await getRewardContext(session, entries);
  const mutations = entries.map((entry): Mutation => ({
    type: 'addEntries',
    entries: [entry],
    reward,
  }));
  return dispatchLog(session, entries, mutations);
}

/**
 * Saves those of `edits` that differ from `entry`, the version that the user started from.
 * `edits.isPrivate` is the state of the Shared/Private control.
 */
export async function updateEntry(
  session: AccountSession,
  entry: Entry,
  { isPrivate, ...edits }: EntryEdits,
): Promise<void> {
  const { profile, categories, today } = session.refreshToday();
  const changes: EntryChanges = {
    ...getGroupedChanges<EntryEdits>(entry, edits, [RATED_AMOUNT_FIELDS]),
    ...getSharingChanges(entry, isPrivate, profile),
  };
  if (Object.keys(changes).length === 0) return;
  if (changes.date !== undefined) assertEntryDate(changes.date, today);

  // The labels are kept only if the entry is shared when the edit reaches the server.
  const categoryIds = listEntryCategoryIds(mergeChanges(entry, changes));
  const categoryLabels = selectCategoryLabels(categories, categoryIds);
  await session.dispatch({
    type: 'updateEntry',
    entryId: entry.id,
    changes: { ...changes, categoryLabels },
  });
}

/** Deletes `entry` and its reply. Resolves to the function that restores both. */
export async function deleteEntry(
  session: AccountSession,
  entry: Entry,
): Promise<() => Promise<void>> {
  const reply = await session.loadReply(entry);
  const latestEntry = session.findEntry(entry.id) ?? entry;
  await session.dispatch({ type: 'deleteEntries', entryIds: [entry.id] });
  return () => session.dispatch({ type: 'restoreEntry', entry: latestEntry, reply });
}

/** Returns the mutations that delete every entry in the history for which `isSelected` is true. */
export async function getDeletionMutations(
  session: AccountSession,
  isSelected: (entry: Entry) => boolean,
): Promise<Mutation[]> {
  const selectedIds = (await session.loadEntries()).filter(isSelected).map(({ id }) => id);
  return splitIntoBatches(selectedIds).map((entryIds) => ({ type: 'deleteEntries', entryIds }));
}

/**
 * Stores the pet's answer to `entry`, unless the entry has been deleted meanwhile. Home repeats it
 * only when none of `namedEntries`, the entries that the text can name, is private or deleted.
 */
export async function saveReply(
  session: AccountSession,
  entry: Entry,
  { text, tone }: Pick<Reply, 'text' | 'tone'>,
  namedEntries: readonly Entry[] = [entry],
): Promise<void> {
  if (session.findEntry(entry.id) === undefined) return;
  const { id, createdAt } = entry;
  await session.dispatch({
    type: 'saveReply',
    reply: { id, text, tone, createdAt, months: [getReplyMonth(entry)] },
    isShownOnHome: namedEntries.every((named) => session.findEntry(named.id)?.isPrivate === false),
  });
}
