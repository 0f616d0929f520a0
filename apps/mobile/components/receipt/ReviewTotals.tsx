import type { ReceiptDraft } from '@tallypaw/domain/receipt/receipt-draft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useReceiptAmounts } from '@/hooks/receipt/use-receipt-amounts';

import { ReviewAmount } from './ReviewAmount';

const ADJUSTMENT_NAMES = ['tax', 'tip', 'discount'] as const;

export function ReviewTotals({
  draft,
  onEdit,
}: {
  draft: ReceiptDraft;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation('receipt');
  const { formatDisplay } = useReceiptAmounts(draft.rate.currency);
  const { total, isTotalDoubtful } = draft;

  return (
    <ListSection>
      {ADJUSTMENT_NAMES.map((name) => {
        const amount = draft[name];
        if (amount === null) return null;
        const value = formatDisplay(name === 'discount' ? `-${amount}` : amount);
        return <ListRow key={name} title={t(`totals.${name}`)} value={value} onPress={onEdit} />;
      })}
      <ListRow
        title={t('totals.total')}
        subtitle={
          isTotalDoubtful && (
            <AppText variant="secondary" weight="semibold" color="warning">
              {t('review.checkAmount')}
            </AppText>
          )
        }
        trailing={
          <ReviewAmount
            variant={total === null ? 'body' : 'title'}
            text={total === null ? t('totals.missing') : formatDisplay(total)}
            isDoubtful={total === null || isTotalDoubtful}
          />
        }
        onPress={onEdit}
      />
    </ListSection>
  );
}
