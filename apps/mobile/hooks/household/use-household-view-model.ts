import type { Member } from '@tallypaw/domain/documents/household';
import {
  leaveHouseholdContract,
  removeMemberContract,
  renewJoinCodeContract,
} from '@tallypaw/domain/household/household-contracts';
import { formatCode } from '@tallypaw/domain/text/invitation-code';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountSession, useIsOnline, useProfile } from '@/hooks/account/use-account';
import { useConfirm } from '@/hooks/ui/use-confirm';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-services';
import type { HouseholdOverview } from '@/lib/sync/household-cache';

import { useHouseholdCall } from './use-household-call';
import { useIsHouseholdOwner } from './use-members';

interface HouseholdViewModel {
  uid: string;
  members: Member[];
  code: string;
  isOwner: boolean;
  isSharedByDefault: boolean;
  isPending: boolean;
  failureMessage: string | null;
  setSharedByDefault: (isSharedByDefault: boolean) => void;
  copyCode: () => void;
  shareCode: () => void;
  renewCode: () => void;
  removeMember: (member: Member) => void;
  leaveHousehold: () => void;
}

export function useHouseholdViewModel(household: HouseholdOverview): HouseholdViewModel {
  const { t } = useTranslation(['household', 'common']);
  const { dialogs, textSharing } = useServices();
  const session = useAccountSession();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { call, isPending, failureMessage } = useHouseholdCall();
  const { id: householdId, name } = household;
  const members = household.members.filter(({ role }) => role !== 'former');
  const code = formatCode(household.joinCode);

  useEffect(
    () => (isOnline ? session.watchHousehold(householdId, []) : undefined),
    [session, householdId, isOnline],
  );

  async function askAboutPastEntries(): Promise<'keep' | 'withdraw' | null> {
    const title = t('leave.title', { name });
    if (members.length === 1) {
      const message = t('leave.lastMessage');
      const confirmLabel = t('leave.lastConfirm');
      const isConfirmed = await confirm({ title, message, confirmLabel, isDestructive: true });
      return isConfirmed ? 'withdraw' : null;
    }
    return dialogs.choose({
      title,
      message: t('leave.message'),
      options: [
        { value: 'keep', label: t('leave.keep') },
        { value: 'withdraw', label: t('leave.withdraw') },
      ],
      cancelLabel: t('common:cancel'),
    });
  }

  return {
    uid: session.uid,
    members,
    code,
    isOwner: useIsHouseholdOwner(),
    isSharedByDefault: useProfile().isSharedByDefault,
    isPending,
    failureMessage,
    setSharedByDefault: (isSharedByDefault) =>
      session
        .dispatch({ type: 'updateSettings', changes: { isSharedByDefault } })
        .catch(() => showToast({ message: t('common:saveFailed') })),
    copyCode: async () => {
      await textSharing.copy(code);
      showToast({ message: t('code.copied') });
    },
    shareCode: () => textSharing.share(t('code.invitation', { name, code })),
    renewCode: async () => {
      const isConfirmed = await confirm({
        title: t('code.renewTitle'),
        message: t('code.renewMessage'),
        confirmLabel: t('code.renewConfirm'),
      });
      if (isConfirmed) await call(renewJoinCodeContract, null);
    },
    removeMember: async ({ userId, displayName }) => {
      const isConfirmed = await confirm({
        title: t('members.removeTitle', { name: displayName }),
        message: t('members.removeMessage'),
        confirmLabel: t('members.removeConfirm'),
        isDestructive: true,
      });
      if (isConfirmed) await call(removeMemberContract, { userId });
    },
    leaveHousehold: async () => {
      const pastEntries = await askAboutPastEntries();
      if (pastEntries !== null) await call(leaveHouseholdContract, { householdId, pastEntries });
    },
  };
}
