import {
  calculateDraftSum,
  getTotalDifference,
  type ReceiptDraft,
} from '@tallypaw/domain/receipt/receipt-draft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

interface TotalWarningProps {
  draft: ReceiptDraft;
  onAcceptSum: () => void;
}

/** Warns of a total that is missing or differs from its parts. Renders nothing otherwise. */
export function TotalWarning({ draft, onAcceptSum }: TotalWarningProps): ReactElement | null {
  const { t } = useTranslation('receipt');
  const { formatMoney } = useMoneyFormat();
  const { currency } = draft.rate;

  if (draft.total === null) {
    const sumMinor = calculateDraftSum(draft);
    const label = t('review.useSum', { amount: formatMoney(sumMinor, currency) });
    return (
      <Banner
        tone="warning"
        title={t('review.missingTotal.title')}
        message={t('review.missingTotal.message')}
        action={sumMinor > 0 ? { label, onPress: onAcceptSum } : undefined}
      />
    );
  }

  const differenceMinor = getTotalDifference(draft);
  if (differenceMinor === 0) return null;
  const amount = formatMoney(Math.abs(differenceMinor), currency);
  const message = t(`review.mismatch.${differenceMinor > 0 ? 'over' : 'under'}`, { amount });
  return <Banner tone="warning" title={t('review.mismatch.title')} message={message} />;
}
