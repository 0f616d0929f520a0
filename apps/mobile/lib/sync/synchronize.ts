import type { AccountRemote } from '@/lib/services/remote';
import { findPushableRecord, type OutboxRecord } from '@/lib/storage/outbox';

import { pullChanges } from './pull';
import type { Replica } from './replica';

export class AccountDeletedError extends Error {
  constructor() {
    super('the profile of this account no longer exists on the server');
    this.name = 'AccountDeletedError';
  }
}

async function pullIntoReplica(
  replica: Replica,
  remote: AccountRemote,
  appliedRecord: OutboxRecord | null,
): Promise<void> {
  const { revision, recoveredValueCount } = replica.getPullCursor();
  const confirmation = await pullChanges(remote, revision, (writes) => replica.storePage(writes));
  if (confirmation === null) throw new AccountDeletedError();
  if (confirmation.revision === revision && appliedRecord === null) return;
  await replica.confirm(confirmation, recoveredValueCount, appliedRecord);
}

/** Returns whether the replica is now known to match the server. */
async function pushRecord(
  replica: Replica,
  remote: AccountRemote,
  record: OutboxRecord,
): Promise<boolean> {
  const result = await remote.pushMutation(record.id, record.mutation);
  if (result.status === 'accountDeleted') throw new AccountDeletedError();
  if (result.status === 'refused') {
    await replica.setRefused(record.id, true);
    return false;
  }
  const { revision, recoveredValueCount } = replica.getPullCursor();
  if (result.status === 'applied' && result.revision === revision + 1) {
    await replica.confirm(result, recoveredValueCount, record);
  } else {
    // Something else wrote in between. The record stays queued until that is stored too.
    await pullIntoReplica(replica, remote, record);
  }
  return true;
}

/**
 * Pushes the outbox in order. With `shouldPull` it then pulls, unless a push has just shown that
 * nothing else changed. Rejects at the first failure. Only one call may run at a time.
 */
export async function synchronize(
  replica: Replica,
  remote: AccountRemote,
  shouldPull: boolean,
): Promise<void> {
  let isUpToDate = !shouldPull;
  let record: OutboxRecord | undefined;
  while ((record = findPushableRecord(replica.store.getState().outbox))) {
    isUpToDate = await pushRecord(replica, remote, record);
  }
  if (!isUpToDate) await pullIntoReplica(replica, remote, null);
}
