import { type EntryDay, sumByOwner } from '@tallypaw/domain/entries/search-entries';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatRow } from '@/components/ui/StatRow';
import { useProfile } from '@/hooks/account/use-account';
import { useMemberName } from '@/hooks/household/use-members';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

interface MemberTotalsProps {
  title: string;
  days: readonly EntryDay[];
}

export function MemberTotals({ title, days }: MemberTotalsProps): ReactElement | null {
  const { defaultCurrency } = useProfile();
  const getMemberName = useMemberName();
  const { formatMoney } = useMoneyFormat();
  if (days.length === 0) return null;

  const stats = sumByOwner(days).map(({ ownerId, totalMinor }) => ({
    label: getMemberName(ownerId),
    value: formatMoney(totalMinor, defaultCurrency),
  }));
  return (
    <View>
      <SectionHeader title={title} />
      <StatRow stats={stats} />
    </View>
  );
}
