import { useTranslation } from 'react-i18next';

import { useAccount, useAccountSession } from '@/hooks/account/use-account';

/** Returns the function that names who paid: "You", or the member's display name. */
export function useMemberName(): (ownerId: string) => string {
  const { t } = useTranslation('household');
  const { uid } = useAccountSession();
  const members = useAccount((state) => state.household?.members);
  return (ownerId) => {
    if (ownerId === uid) return t('you');
    return members?.find(({ userId }) => userId === ownerId)?.displayName ?? t('formerMember');
  };
}

export function useIsHouseholdOwner(): boolean {
  return useAccount(
    ({ household, profile }) =>
      household?.members.find(({ userId }) => userId === profile.ownerId)?.role === 'owner',
  );
}
