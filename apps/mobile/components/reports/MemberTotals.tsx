import type { MemberTotal } from '@tallypaw/domain/reports/member-totals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/household/MemberAvatar';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useProfile } from '@/hooks/account/use-account';
import { useMemberName } from '@/hooks/household/use-members';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

interface MemberTotalsProps {
  totals: readonly MemberTotal[];
  /** Names the period where the screen shows more than one. */
  detail?: string;
}

export function MemberTotals({ totals, detail }: MemberTotalsProps): ReactElement | null {
  const { t } = useTranslation('reports');
  const { formatMoney } = useMoneyFormat();
  const { defaultCurrency } = useProfile();
  const getMemberName = useMemberName();
  if (totals.length === 0) return null;

  return (
    <ListSection title={t('whoPaid')} detail={detail}>
      {totals.map(({ ownerId, totalMinor, entryCount }) => {
        const texts = {
          title: getMemberName(ownerId),
          subtitle: t('entryCount', { count: entryCount }),
          value: formatMoney(totalMinor, defaultCurrency),
        };
        const label = Object.values(texts).join(', ');
        return (
          <ListRow
            key={ownerId}
            {...texts}
            leading={<MemberAvatar userId={ownerId} />}
            valueColor="text"
            accessible
            aria-label={label}
          />
        );
      })}
    </ListSection>
  );
}
