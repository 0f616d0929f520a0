import type { DocumentWrite } from '@tallypaw/domain/documents/collections';

import type { AccountRemote, RemoteProfile } from '@/lib/services/remote';
import { ACCOUNT_RECORD_KEY } from '@/lib/storage/account-record';
import type { AccountStorage } from '@/lib/storage/account-storage';
import { writeMonthlyDocuments } from '@/lib/storage/monthly-storage';
import { MONTHLY_COLLECTIONS, RESIDENT_COLLECTIONS } from '@/lib/storage/partitions';

import { applyWrites, createSnapshot, toAccountRecord } from './snapshot';

/** The server's state at `revision`, as the profile and the documents not yet stored. */
export interface Confirmation extends RemoteProfile {
  writes: DocumentWrite[];
}

/**
 * Fetches what changed after `localRevision`. Entries and replies go to `storePage` as they arrive;
 * the other documents are returned. Resolves to null when the account does not exist.
 */
export async function pullChanges(
  remote: AccountRemote,
  localRevision: number,
  storePage: (writes: DocumentWrite[]) => Promise<void>,
): Promise<Confirmation | null> {
  // The revision is read first, so a document written during the pull is fetched again next time.
  const remoteProfile = await remote.fetchProfile();
  if (remoteProfile === null) return null;

  const writes: DocumentWrite[] = [];
  if (remoteProfile.revision === localRevision) return { ...remoteProfile, writes };

  for (const collection of MONTHLY_COLLECTIONS) {
    await remote.fetchChanges(collection, localRevision, storePage);
  }
  for (const collection of RESIDENT_COLLECTIONS) {
    await remote.fetchChanges(collection, localRevision, async (page) => {
      writes.push(...page);
    });
  }
  return { ...remoteProfile, writes };
}

/** Stores the whole account on a phone that has no copy. Stores nothing before onboarding. */
export async function downloadAccount(
  remote: AccountRemote,
  storage: AccountStorage,
  onProgress: (entryCount: number) => void,
): Promise<void> {
  const recoveredValueCount = storage.listUnreadableKeys().length;
  let entryCount = 0;
  onProgress(entryCount);
  const confirmation = await pullChanges(remote, 0, async (writes) => {
    await writeMonthlyDocuments(storage, writes);
    entryCount += writes.filter(({ collection }) => collection === 'entries').length;
    onProgress(entryCount);
  });
  if (confirmation === null) return;

  const { profile, revision, writes } = confirmation;
  const cursor = { revision, appliedMutationId: null, recoveredValueCount };
  const record = toAccountRecord(applyWrites(createSnapshot(profile), writes), cursor);
  await storage.write({ [ACCOUNT_RECORD_KEY]: record });
}
