import { deleteAccountContract } from '@tallypaw/domain/account/account-contracts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/ui/use-confirm';
import { useServices } from '@/hooks/use-services';

import { useAccountSession } from './use-account';
import { useAuthUser, useSessionManager } from './use-session-manager';

interface AccountDeletion {
  isDeleting: boolean;
  hasFailed: boolean;
  /** Asks for confirmation, deletes the account and signs out. */
  deleteAccount: () => Promise<void>;
}

export function useDeleteAccount(): AccountDeletion {
  const { t } = useTranslation('support');
  const { auth, functions, identityProviders } = useServices();
  const sessionManager = useSessionManager();
  const { uid } = useAccountSession();
  const user = useAuthUser();
  const confirm = useConfirm();

  const { mutate, isPending, isError } = useMutation({
    async mutationFn() {
      if (user?.hasAppleId && identityProviders.apple) {
        // Apple requires revoking its token, which takes a fresh authorization code.
        const credential = await identityProviders.apple.requestCredential();
        if (credential === null) return;
        await auth.revokeAppleToken(credential);
      }
      await functions.call(deleteAccountContract, null);
      await sessionManager.signOutDeletedAccount(uid);
    },
  });

  return {
    isDeleting: isPending,
    hasFailed: isError,
    deleteAccount: async () => {
      const isConfirmed = await confirm({
        title: t('deletion.confirmTitle'),
        message: t('deletion.confirmMessage'),
        confirmLabel: t('deletion.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) mutate();
    },
  };
}
