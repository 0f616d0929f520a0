import { useTranslation } from 'react-i18next';

import { useSessionManager } from '@/hooks/account/use-session-manager';
import { useSyncStatus } from '@/hooks/sync/use-sync-status';
import { useConfirm } from '@/hooks/ui/use-confirm';
import { useToast } from '@/hooks/ui/use-toast';

/** Returns a function that signs out after a confirmation, which names any unsynced changes. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const sessionManager = useSessionManager();
  const { changeCount } = useSyncStatus();
  const confirm = useConfirm();
  const { showToast } = useToast();

  return async () => {
    const isConfirmed = await confirm(
      changeCount === 0
        ? {
            title: t('signOut.title'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.label'),
          }
        : {
            title: t('signOut.unsyncedTitle', { count: changeCount }),
            message: t('signOut.unsyncedMessage'),
            confirmLabel: t('signOut.unsyncedConfirm'),
            isDestructive: true,
          },
    );
    if (!isConfirmed) return;
    await sessionManager.signOut().catch(() => showToast({ message: t('signOut.failed') }));
  };
}
