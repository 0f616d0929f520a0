import { useTranslation } from 'react-i18next';

import { useAccount, useAccountSession, useIsOnline } from '@/hooks/account/use-account';
import { useConfirm } from '@/hooks/ui/use-confirm';
import { useReportedSave } from '@/hooks/ui/use-reported-save';
import { useToast } from '@/hooks/ui/use-toast';
import { OUTBOX_PREFIX } from '@/lib/storage/outbox';

import { type ChangeDescription, useChangeDescription } from './use-change-description';
import { useSyncStatus } from './use-sync-status';

export interface SyncChange extends ChangeDescription {
  recordId: string;
}

interface SyncViewModel {
  refusedChanges: SyncChange[];
  waitingChanges: SyncChange[];
  /** Why the waiting changes have not synced. */
  waitingReason: 'offline' | 'failing' | 'blocked' | 'online';
  /** The report of unreadable stored data, or null when there is none to acknowledge. */
  unreadableMessage: string | null;
  isSyncing: boolean;
  syncNow: () => Promise<void>;
  retryChange: (change: SyncChange) => Promise<void>;
  discardChange: (change: SyncChange) => Promise<void>;
  acknowledgeUnreadableData: () => void;
}

export function useSyncViewModel(): SyncViewModel {
  const { t } = useTranslation(['sync', 'common']);
  const session = useAccountSession();
  const isOnline = useIsOnline();
  const isSyncing = useAccount((state) => state.isSyncing);
  const isFailing = useAccount((state) => state.syncError !== null);
  const { refusedRecords, waitingRecords, unreadableKeys, acknowledgeUnreadableKeys } =
    useSyncStatus();
  const describeChange = useChangeDescription();
  const confirm = useConfirm();
  const runSave = useReportedSave();
  const { showToast } = useToast();

  function listChanges(records: typeof refusedRecords): SyncChange[] {
    return records.map(({ id, mutation }) => ({ recordId: id, ...describeChange(mutation) }));
  }

  function getWaitingReason(): SyncViewModel['waitingReason'] {
    if (!isOnline) return 'offline';
    if (isFailing) return 'failing';
    return refusedRecords.length > 0 ? 'blocked' : 'online';
  }

  function getUnreadableMessage(): string | null {
    if (unreadableKeys.length === 0) return null;
    const count = unreadableKeys.filter((key) => key.startsWith(OUTBOX_PREFIX)).length;
    return count === 0 ? t('unreadable.recoverable') : t('unreadable.unsynced', { count });
  }

  return {
    refusedChanges: listChanges(refusedRecords),
    waitingChanges: listChanges(waitingRecords),
    waitingReason: getWaitingReason(),
    unreadableMessage: getUnreadableMessage(),
    isSyncing,
    syncNow: async () => {
      if (!(await session.sync())) showToast({ message: t('syncFailed') });
    },
    retryChange: async ({ recordId }) => {
      if (!(await runSave(() => session.retryRefusedChange(recordId)))) return;
      const record = session.getState().outbox.find(({ id }) => id === recordId);
      if (record?.isRefused) showToast({ message: t('refused.stillRefused') });
    },
    discardChange: async ({ recordId, title, subtitle }) => {
      const isConfirmed = await confirm({
        title: t('refused.discardTitle'),
        message: t('refused.discardMessage', {
          change: subtitle ? `${title}: ${subtitle}` : title,
        }),
        confirmLabel: t('common:discard'),
        isDestructive: true,
      });
      if (isConfirmed) await runSave(() => session.discardRefusedChange(recordId));
    },
    acknowledgeUnreadableData: () => void runSave(acknowledgeUnreadableKeys),
  };
}
