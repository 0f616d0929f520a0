import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HouseholdDetails } from '@/components/household/HouseholdDetails';
import { HouseholdIntro } from '@/components/household/HouseholdIntro';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { NeedsConnectionState } from '@/components/ui/NeedsConnectionState';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useAccount, useAccountSession, useIsOnline } from '@/hooks/account/use-account';
import { useIsHouseholdMember } from '@/hooks/household/use-scope';

/** Stands in for a household that the user belongs to but this phone has not fetched yet. */
function UnfetchedHousehold(): ReactElement {
  const session = useAccountSession();
  const isOnline = useIsOnline();
  const isSyncing = useAccount((state) => state.isSyncing);
  if (!isOnline) return <NeedsConnectionState />;
  return isSyncing ? <LoadingState /> : <ErrorState onRetry={() => session.sync()} />;
}

export function HouseholdScreen(): ReactElement {
  const { t } = useTranslation('household');
  const session = useAccountSession();
  const isMember = useIsHouseholdMember();
  const household = useAccount((state) => (isMember ? state.household : null));

  return (
    <Screen
      titleBar={<TitleBar title={household?.name ?? t('title')} leading="back" />}
      onRefresh={() => session.sync()}
    >
      {!isMember && <HouseholdIntro />}
      {isMember && household === null && <UnfetchedHousehold />}
      {household !== null && <HouseholdDetails household={household} />}
    </Screen>
  );
}
