import { MAX_ITEM_COUNT } from '@tallypaw/domain/documents/entry';
import type { DraftItem, ReceiptDraft } from '@tallypaw/domain/receipt/receipt-draft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@/components/category/CategoryTile';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useCategories } from '@/hooks/account/use-account';
import { useReceiptAmounts } from '@/hooks/receipt/use-receipt-amounts';

import { ReviewAmount } from './ReviewAmount';

interface ReviewItemsProps {
  draft: ReceiptDraft;
  onEdit: (item: DraftItem) => void;
  onAdd: () => void;
}

export function ReviewItems({ draft, onEdit, onAdd }: ReviewItemsProps): ReactElement {
  const { t } = useTranslation(['receipt', 'common']);
  const categories = useCategories();
  const { formatDisplay } = useReceiptAmounts(draft.rate.currency);

  return (
    <ListSection title={t('review.itemCount', { count: draft.items.length })}>
      {draft.items.map((item) => {
        const category = categories.find(({ id }) => id === (item.categoryId ?? draft.categoryId));
        const categoryName = category?.name ?? t('common:category.unknown');
        const warning = (
          <>
            {`${categoryName} · `}
            <AppText variant="secondary" weight="semibold" color="warning">
              {t('review.checkAmount')}
            </AppText>
          </>
        );
        return (
          <ListRow
            key={item.id}
            leading={<CategoryTile category={category} />}
            title={item.label || t('review.unnamedItem')}
            subtitle={item.isDoubtful ? warning : categoryName}
            trailing={
              <ReviewAmount text={formatDisplay(item.amount)} isDoubtful={item.isDoubtful} />
            }
            onPress={() => onEdit(item)}
          />
        );
      })}
      <ListRow
        icon="add"
        tone="action"
        title={t('review.addItem')}
        isDisabled={draft.items.length >= MAX_ITEM_COUNT}
        onPress={onAdd}
      />
    </ListSection>
  );
}
