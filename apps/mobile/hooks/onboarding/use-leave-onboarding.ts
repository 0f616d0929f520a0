import { useTranslation } from 'react-i18next';

import { useAuthUser, useSessionManager } from '@/hooks/account/use-session-manager';
import { useConfirm } from '@/hooks/ui/use-confirm';
import { useToast } from '@/hooks/ui/use-toast';

/** Returns a function that offers to sign out, for someone who used the wrong address. */
export function useLeaveOnboarding(): () => Promise<void> {
  const { t } = useTranslation('onboarding');
  const confirm = useConfirm();
  const { showToast } = useToast();
  const sessionManager = useSessionManager();
  const email = useAuthUser()?.email ?? '';

  return async () => {
    const isConfirmed = await confirm({
      title: t('leave.title'),
      message: t('leave.message', { email }),
      confirmLabel: t('leave.confirm'),
    });
    if (!isConfirmed) return;
    await sessionManager.signOut().catch(() => showToast({ message: t('leave.failed') }));
  };
}
