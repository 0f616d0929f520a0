import { zodResolver } from '@hookform/resolvers/zod';
import type { ReceiptDraft } from '@tallypaw/domain/receipt/receipt-draft';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AmountField } from '@/components/ui/AmountField';
import { ListSection } from '@/components/ui/ListSection';
import { useReceiptAmounts } from '@/hooks/receipt/use-receipt-amounts';

import { EditorSheet } from './EditorSheet';

const FIELD_NAMES = ['tax', 'tip', 'discount', 'total'] as const;

interface TotalsSheetProps {
  draft: ReceiptDraft;
  onSave: (changes: Partial<ReceiptDraft>) => void;
  onClose: () => void;
}

export function TotalsSheet({ draft, onSave, onClose }: TotalsSheetProps): ReactElement {
  const { t } = useTranslation('receipt');
  const { currency } = draft.rate;
  const { formatText, requiredSchema, optionalSchema } = useReceiptAmounts(currency);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      tax: formatText(draft.tax),
      tip: formatText(draft.tip),
      discount: formatText(draft.discount),
      total: formatText(draft.total),
    },
    resolver: zodResolver(
      z.object({
        tax: optionalSchema,
        tip: optionalSchema,
        discount: optionalSchema,
        total: requiredSchema,
      }),
    ),
  });
  const submitTotals = handleSubmit((totals) => onSave({ ...totals, isTotalDoubtful: false }));

  return (
    <EditorSheet
      title={t('totals.title')}
      isDirty={formState.isDirty}
      onSubmit={() => void submitTotals()}
      onClose={onClose}
    >
      <ListSection footer={t('totals.hint')}>
        {FIELD_NAMES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <AmountField
                label={t(`totals.${name}`)}
                currency={currency}
                selectTextOnFocus
                value={field.value}
                onChangeText={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </ListSection>
    </EditorSheet>
  );
}
