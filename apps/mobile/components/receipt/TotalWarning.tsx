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
  const differenceMinor = getTotalDifference(draft);
  if (draft.total !== null && differenceMinor === 0) return null;

  const sumMinor = calculateDraftSum(draft);
  const action = {
    label: t('review.useSum', { amount: formatMoney(sumMinor, currency) }),
    onPress: onAcceptSum,
  };
  const amount = formatMoney(Math.abs(differenceMinor), currency);
  const content =
    draft.total === null
      ? { title: t('review.missingTotal.title'), message: t('review.missingTotal.message') }
      : {
          title: t('review.mismatch.title'),
          message: t(differenceMinor > 0 ? 'review.mismatch.over' : 'review.mismatch.under', {
            amount,
          }),
        };
  return <Banner {...content} tone="warning" action={sumMinor > 0 ? action : undefined} />;
}
