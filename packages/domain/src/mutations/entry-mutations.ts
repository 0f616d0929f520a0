import { z } from 'zod';

import { getMonthOf, type YearMonth } from '../calendar/dates';
import { selectCategoryLabels } from '../documents/category';
import { mergeChanges } from '../documents/changes';
import type { DocumentWrite } from '../documents/collections';
import { documentIdSchema } from '../documents/document-id';
import {
  entryChangesSchema,
  entrySchema,
  listEntryCategoryIds,
  type Entry,
} from '../documents/entry';
import type { Profile } from '../documents/profile';
import { getReplyMonth, replySchema } from '../documents/reply';
import { createTombstone, isTombstone } from '../documents/tombstone';
import { restrictSharing } from '../household/sharing';
import { getRateKey } from '../money/conversion';
import { ENTRY_XP } from '../pet/progress';
import { defineMutation, getLiveDocument, MAX_ENTRIES_PER_MUTATION, NO_CHANGES } from './handler';
import { getRewardReadKeys, grantLoggingRewards, rewardContextSchema } from './rewards';

/** Returns the write of a new entry, made private when the user has since left its household. */
function getNewEntryWrite(entry: Entry, profile: Profile): DocumentWrite {
  const sharing = restrictSharing(entry, profile);
  const isUnchanged = sharing.householdId === entry.householdId;
  return {
    collection: 'entries',
    document: isUnchanged ? entry : { ...entry, ...sharing, categoryLabels: [] },
  };
}

function appendMonth(months: readonly YearMonth[], { date }: Entry): YearMonth[] {
  const currentMonth = getMonthOf(date);
  return [...new Set(months.filter((month) => month !== currentMonth)), currentMonth];
}

function getLastUsedRateChanges(entries: readonly Entry[], profile: Profile): Partial<Profile> {
  const foreignEntries = entries.filter((entry) => entry.currency !== entry.rateCurrency);
  if (foreignEntries.length === 0) return {};
  const lastUsedRates = { ...profile.lastUsedRates };
  for (const { currency, rateCurrency, rateToDefault } of foreignEntries) {
    lastUsedRates[getRateKey(currency, rateCurrency)] = rateToDefault;
  }
  return { lastUsedRates };
}

function getLatestReplyChanges(entryIds: readonly string[], profile: Profile): Partial<Profile> {
  const isOutdated = profile.latestReply !== null && entryIds.includes(profile.latestReply.id);
  return isOutdated ? { latestReply: null } : {};
}

/** Adds one logged entry or one part of an import. `reward` grants the XP of a single entry. */
export const addEntries = defineMutation({
  schema: z.object({
    entries: z.array(entrySchema).min(1).max(MAX_ENTRIES_PER_MUTATION),
    reward: rewardContextSchema.nullable(),
  }),
  getReadKeys: ({ reward }) => getRewardReadKeys(reward),
  apply({ entries, reward }, reader) {
    const { profile } = reader;
    const rewards = reward === null ? NO_CHANGES : grantLoggingRewards(ENTRY_XP, reward, reader);
    return {
      profileChanges: { ...rewards.profileChanges, ...getLastUsedRateChanges(entries, profile) },
      writes: [...entries.map((entry) => getNewEntryWrite(entry, profile)), ...rewards.writes],
    };
  },
});

export const updateEntry = defineMutation({
  schema: z.object({ entryId: documentIdSchema, changes: entryChangesSchema }),
  getReadKeys: ({ entryId }) => [{ collection: 'entries', id: entryId }],
  apply({ entryId, changes }, reader) {
    const { profile } = reader;
    const storedEntry = getLiveDocument(reader, 'entries', entryId);
    if (storedEntry === undefined) return NO_CHANGES;

    const entry = mergeChanges(storedEntry, changes);
    // An entry left in a former household's history stays there when other fields change.
    const { isPrivate, householdId } =
      entry.householdId === storedEntry.householdId && !entry.isPrivate
        ? entry
        : restrictSharing(entry, profile);
    const labels = householdId ? [...storedEntry.categoryLabels, ...entry.categoryLabels] : [];
    const document: Entry = {
      ...entry,
      isPrivate,
      householdId,
      categoryLabels: selectCategoryLabels(labels, listEntryCategoryIds(entry)),
      months: appendMonth(storedEntry.months, entry),
    };
    const isRateChanged = entry.rateToDefault !== storedEntry.rateToDefault;
    return {
      profileChanges: {
        ...getLatestReplyChanges([entryId], profile),
        ...getLastUsedRateChanges(isRateChanged ? [document] : [], profile),
      },
      writes: [{ collection: 'entries', document }],
    };
  },
});

function getDeletionWrites(entry: Entry): DocumentWrite[] {
  const entryWrite: DocumentWrite = {
    collection: 'entries',
    document: createTombstone(entry.id, entry.months),
  };
  if (entry.mode === 'import' || entry.mode === 'recurring') return [entryWrite];
  const replyTombstone = createTombstone(entry.id, [getReplyMonth(entry)]);
  return [entryWrite, { collection: 'replies', document: replyTombstone }];
}

export const deleteEntries = defineMutation({
  schema: z.object({ entryIds: z.array(documentIdSchema).min(1).max(MAX_ENTRIES_PER_MUTATION) }),
  getReadKeys: ({ entryIds }) => entryIds.map((id) => ({ collection: 'entries', id })),
  apply: ({ entryIds }, reader) => ({
    profileChanges: getLatestReplyChanges(entryIds, reader.profile),
    writes: entryIds
      .flatMap((id) => getLiveDocument(reader, 'entries', id) ?? [])
      .flatMap(getDeletionWrites),
  }),
});

/** Undoes a deletion. No other mutation replaces a tombstone. */
export const restoreEntry = defineMutation({
  schema: z.object({ entry: entrySchema, reply: replySchema.nullable() }),
  getReadKeys: ({ entry }) => [{ collection: 'entries', id: entry.id }],
  apply({ entry, reply }, reader) {
    const storedDocument = reader.getDocument('entries', entry.id);
    if (storedDocument !== undefined && !isTombstone(storedDocument)) return NO_CHANGES;

    const months = appendMonth([...(storedDocument?.months ?? []), ...entry.months], entry);
    const writes = [getNewEntryWrite({ ...entry, months }, reader.profile)];
    if (reply !== null) writes.push({ collection: 'replies', document: reply });
    return { profileChanges: {}, writes };
  },
});
