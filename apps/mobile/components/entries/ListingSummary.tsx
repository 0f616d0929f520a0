import { sumByOwner } from '@tallypaw/domain/entries/search-entries';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberTotals } from '@/components/reports/MemberTotals';
import { useProfile } from '@/hooks/account/use-account';
import type { ListingResult } from '@/hooks/entries/use-entry-listing';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { TotalCard } from './TotalCard';

interface ListingSummaryProps {
  label: string;
  result: ListingResult | null;
  leading?: ReactNode;
}

/** The total and count of `result`, and in a household what each member paid. */
export function ListingSummary({
  label,
  result,
  leading,
}: ListingSummaryProps): ReactElement | null {
  const { t } = useTranslation('entries');
  const { defaultCurrency } = useProfile();
  const { formatMoney } = useMoneyFormat();
  if (result === null || result.entryCount === 0) return null;

  return (
    <>
      <TotalCard
        label={label}
        amount={formatMoney(result.totalMinor, defaultCurrency)}
        detail={t('entryCount', { count: result.entryCount })}
        leading={leading}
      />
      {result.criteria.scope === 'household' && <MemberTotals totals={sumByOwner(result.days)} />}
    </>
  );
}
