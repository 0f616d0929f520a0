import { countDaysBetween, isoDateSchema } from '@tallypaw/domain/calendar/dates';

import type { MediaStore } from '@/lib/services/media-store';

import type { AccountSession } from './account-session';
import type { AccountState } from './account-store';
import { listAccountImages } from './receipt-images';

const CLEANUP_DATE_KEY = 'receiptImageCleanupDate';
/** A cleanup loads the whole history. This interval catches deletions made on another phone. */
const CLEANUP_INTERVAL_DAYS = 7;

function hasQueuedDeletion({ outbox }: AccountState): boolean {
  return outbox.some(({ mutation }) => mutation.type === 'deleteEntries');
}

function isCleanupDue(session: AccountSession): boolean {
  const lastDate = session.deviceValues.get(CLEANUP_DATE_KEY, isoDateSchema);
  return !lastDate || countDaysBetween(lastDate, session.getState().today) >= CLEANUP_INTERVAL_DAYS;
}

/**
 * Deletes the images whose entries are gone for good. Call it once, when the session opens: Undo
 * does not outlive a session, so only a deletion made while this runs could still be undone.
 */
export async function deleteOrphanedImages(
  session: AccountSession,
  mediaStore: MediaStore,
): Promise<void> {
  if (!isCleanupDue(session)) return;
  const knownRecords = session.getState().outbox;
  let hasNewDeletion = false;
  const unsubscribe = session.store.subscribe(({ outbox }) => {
    hasNewDeletion ||= outbox.some(
      ({ id, mutation }) =>
        mutation.type === 'deleteEntries' && !knownRecords.some((record) => record.id === id),
    );
  });

  try {
    const keys = await listAccountImages(mediaStore, session.uid);
    if (keys.length === 0 || !(await session.sync())) return;
    const usedKeys = new Set((await session.loadEntries()).map((entry) => entry.receiptKey));
    const state = session.getState();
    if (hasNewDeletion || hasQueuedDeletion(state) || state.unreadableKeys.length > 0) return;
    for (const key of keys.filter((storedKey) => !usedKeys.has(storedKey)))
      await mediaStore.delete(key);
    await session.deviceValues.set(CLEANUP_DATE_KEY, state.today);
  } finally {
    unsubscribe();
  }
}

/** Makes the next session's cleanup due when an entry is deleted. Returns the unsubscribe function. */
export function watchEntryDeletions(session: AccountSession): () => void {
  return session.store.subscribe((state, previous) => {
    if (!hasQueuedDeletion(state) || hasQueuedDeletion(previous)) return;
    // If this write fails, the periodic cleanup removes the image instead.
    session.deviceValues.set(CLEANUP_DATE_KEY, undefined).catch(() => undefined);
  });
}
