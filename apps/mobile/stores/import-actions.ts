import type { EntryDraft } from '@tallypaw/domain/documents/entry';
import { importBatchSchema, type ImportBatch } from '@tallypaw/domain/documents/import-batch';
import { splitIntoBatches } from '@tallypaw/domain/mutations/handler';
import type { Mutation } from '@tallypaw/domain/mutations/mutation';
import { mapInSlices } from '@tallypaw/domain/scheduling/map-in-slices';

import type { AccountSession } from './account-session';
import { buildEntry, dispatchLog, getDeletionMutations, type LogResult } from './entry-actions';
import { getRewardContext } from './reward-actions';

export interface ImportResult extends LogResult {
  batch: ImportBatch;
}

/**
 * Saves `drafts` as one batch, which earns the rewards of a single entry. When storage fails midway,
 * the saved rows remain, and the batch counts and undoes exactly those.
 */
export async function importEntries(
  session: AccountSession,
  origin: Pick<ImportBatch, 'source' | 'fileName'>,
  drafts: readonly Omit<EntryDraft, 'mode'>[],
  onProgress?: (savedCount: number) => void,
): Promise<ImportResult> {
  session.refreshToday();
  const batchId = session.services.createId();
  const entries = await mapInSlices(drafts, (draft) => ({
    ...buildEntry(session, { ...draft, mode: 'import' }),
    importBatchId: batchId,
  }));
  // In date order, each mutation touches few months.
  entries.sort((left, right) => Number(left.date > right.date) - Number(left.date < right.date));
  const [firstEntry] = entries;
  const lastEntry = entries.at(-1);
  if (firstEntry === undefined || lastEntry === undefined) {
    throw new RangeError('drafts must hold at least 1 row, received 0');
  }
  const buildBatch = (rowCount: number): ImportBatch => ({
    ...origin,
    id: batchId,
    rowCount,
    firstDate: firstEntry.date,
    lastDate: entries[rowCount - 1]!.date,
    createdAt: firstEntry.createdAt,
  });
  const batch = buildBatch(entries.length);
  // Validated before the first part, so that too many rows save nothing.
  importBatchSchema.parse(batch);
  const reward = await getRewardContext(session, entries);

  const parts = splitIntoBatches(entries);
  const lastPart = parts.pop() ?? [];
  let savedCount = 0;
  for (const part of parts) {
    savedCount += part.length;
    await session.dispatch(
      { type: 'createImportBatch', batch: buildBatch(savedCount) },
      { type: 'addEntries', entries: part, reward: null },
    );
    onProgress?.(savedCount);
  }
  const lastMutations: Mutation[] = [
    { type: 'createImportBatch', batch },
    { type: 'addEntries', entries: lastPart, reward },
  ];
  const [result] = await dispatchLog(session, [lastEntry], lastMutations);
  return { ...result!, batch };
}

/** Deletes the batch and all of its entries, also those that were edited since. */
export async function undoImport(session: AccountSession, batchId: string): Promise<void> {
  const deletions = await getDeletionMutations(session, (entry) => entry.importBatchId === batchId);
  await session.dispatch(...deletions, { type: 'deleteImportBatch', batchId });
}
