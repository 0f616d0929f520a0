import { z } from 'zod';

import { useAccount } from '@/hooks/account/use-account';
import { useDeviceValue } from '@/hooks/account/use-device-value';
import type { OutboxRecord } from '@/lib/storage/outbox';

const acknowledgedCountSchema = z.int();

/** `syncing` is the moment after a save; `offline` and `failing` mean that changes are waiting. */
type SyncStatus = 'synced' | 'syncing' | 'offline' | 'failing' | 'attention';

interface SyncSummary {
  status: SyncStatus;
  /** The user's unsynced actions, refused ones included. */
  changeCount: number;
  refusedRecords: OutboxRecord[];
  waitingRecords: OutboxRecord[];
  /** The unreadable storage keys that the user has not acknowledged. */
  unreadableKeys: readonly string[];
  acknowledgeUnreadableKeys: () => Promise<void>;
}

export function useSyncStatus(): SyncSummary {
  const outbox = useAccount((state) => state.outbox);
  const isOnline = useAccount((state) => state.isOnline);
  const isFailing = useAccount((state) => state.syncError !== null);
  const allUnreadableKeys = useAccount((state) => state.unreadableKeys);
  const [acknowledgedCount = 0, setAcknowledgedCount] = useDeviceValue(
    'acknowledgedUnreadableCount',
    acknowledgedCountSchema,
  );
  const unreadableKeys = allUnreadableKeys.length > acknowledgedCount ? allUnreadableKeys : [];
  const refusedRecords = outbox.filter(({ isRefused }) => isRefused);
  // A reply accompanies an entry, so counting it would report two changes for one save.
  const waitingRecords = outbox.filter(
    ({ isRefused, mutation }) => !isRefused && mutation.type !== 'saveReply',
  );
  const changeCount = refusedRecords.length + waitingRecords.length;

  function getStatus(): SyncStatus {
    if (refusedRecords.length > 0 || unreadableKeys.length > 0) return 'attention';
    if (changeCount === 0) return 'synced';
    if (!isOnline) return 'offline';
    return isFailing ? 'failing' : 'syncing';
  }

  return {
    status: getStatus(),
    changeCount,
    refusedRecords,
    waitingRecords,
    unreadableKeys,
    acknowledgeUnreadableKeys: () => setAcknowledgedCount(allUnreadableKeys.length),
  };
}
