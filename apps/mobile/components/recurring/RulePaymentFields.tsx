import { MAX_NOTE_LENGTH } from '@tallypaw/domain/documents/entry';
import { parseAmount } from '@tallypaw/domain/money/amount';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryField } from '@/components/category/CategoryField';
import { SharingControl } from '@/components/household/SharingControl';
import { CurrencyRateField } from '@/components/log/CurrencyRateField';
import { AmountField } from '@/components/ui/AmountField';
import { ListSection } from '@/components/ui/ListSection';
import { TextField } from '@/components/ui/TextField';
import type { RecurringFormControl } from '@/hooks/recurring/use-recurring-editor-view-model';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

export function RulePaymentFields({ control }: { control: RecurringFormControl }): ReactElement {
  const { t } = useTranslation('recurring');
  const { decimalMark } = useMoneyFormat();
  const amountText = useController({ control, name: 'amountText' });
  const note = useController({ control, name: 'note' });
  const categoryId = useController({ control, name: 'categoryId' });
  const rate = useController({ control, name: 'rate' });
  const isPrivate = useController({ control, name: 'isPrivate' });
  const { currency } = rate.field.value;
  const amount = parseAmount(amountText.field.value, currency, decimalMark);

  return (
    <>
      <ListSection>
        <AmountField
          label={t('editor.amount')}
          currency={currency}
          value={amountText.field.value}
          onChangeText={amountText.field.onChange}
          error={amountText.fieldState.error?.message}
        />
        <TextField
          label={t('editor.note')}
          placeholder={t('editor.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
          value={note.field.value}
          onChangeText={note.field.onChange}
        />
        <CategoryField
          value={categoryId.field.value}
          onChange={categoryId.field.onChange}
          error={categoryId.fieldState.error?.message}
        />
        <CurrencyRateField
          value={rate.field.value}
          onChange={rate.field.onChange}
          amountMinor={amount.isValid ? amount.amountMinor : null}
          error={rate.fieldState.error?.message}
        />
      </ListSection>
      <SharingControl isPrivate={isPrivate.field.value} onChange={isPrivate.field.onChange} />
    </>
  );
}
