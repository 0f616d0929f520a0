import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_ITEM_LABEL_LENGTH } from '@tallypaw/domain/documents/entry';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { DraftItem } from '@tallypaw/domain/receipt/receipt-draft';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CategoryField } from '@/components/category/CategoryField';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { TextField } from '@/components/ui/TextField';
import { useReceiptAmounts } from '@/hooks/receipt/use-receipt-amounts';

import { EditorSheet } from './EditorSheet';

interface ItemSheetProps {
  item: DraftItem;
  currency: CurrencyCode;
  onSave: (item: DraftItem) => void;
  onRemove: (itemId: string) => void;
  onClose: () => void;
}

export function ItemSheet({
  item,
  currency,
  onSave,
  onRemove,
  onClose,
}: ItemSheetProps): ReactElement {
  const { t } = useTranslation('receipt');
  const { formatText, requiredSchema } = useReceiptAmounts(currency);
  const isNew = item.amount === '';
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      label: item.label,
      amount: formatText(isNew ? null : item.amount),
      categoryId: item.categoryId,
    },
    resolver: zodResolver(
      z.object({
        label: z.string().trim(),
        amount: requiredSchema,
        categoryId: z.string().nullable(),
      }),
    ),
  });
  const label = useController({ control, name: 'label' });
  const amount = useController({ control, name: 'amount' });
  const categoryId = useController({ control, name: 'categoryId' });
  const submitItem = handleSubmit((fields) =>
    onSave({ ...fields, id: item.id, isDoubtful: false }),
  );

  return (
    <EditorSheet
      title={t(isNew ? 'item.addTitle' : 'item.editTitle')}
      isDirty={formState.isDirty}
      onSubmit={() => void submitItem()}
      onClose={onClose}
    >
      <ListSection>
        <TextField
          label={t('item.label')}
          placeholder={t('item.labelPlaceholder')}
          maxLength={MAX_ITEM_LABEL_LENGTH}
          returnKeyType="done"
          value={label.field.value}
          onChangeText={label.field.onChange}
        />
        <AmountField
          label={t('item.amount')}
          currency={currency}
          selectTextOnFocus
          value={amount.field.value}
          onChangeText={amount.field.onChange}
          error={amount.fieldState.error?.message}
        />
        <CategoryField value={categoryId.field.value} onChange={categoryId.field.onChange} />
      </ListSection>
      {!isNew && (
        <Button variant="destructive" label={t('item.remove')} onPress={() => onRemove(item.id)} />
      )}
    </EditorSheet>
  );
}
