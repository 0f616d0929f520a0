import {
  EARLIEST_ENTRY_DATE,
  getLatestEntryDate,
  MAX_NOTE_LENGTH,
  PAYMENT_METHODS,
} from '@tallypaw/domain/documents/entry';
import type { ReactElement } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryField } from '@/components/category/CategoryField';
import { SharingControl } from '@/components/household/SharingControl';
import { AmountField } from '@/components/ui/AmountField';
import { DateField } from '@/components/ui/DateField';
import { ListSection } from '@/components/ui/ListSection';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useProfile, useToday } from '@/hooks/account/use-account';
import { type EntryForm, useTypedAmount } from '@/hooks/log/use-entry-form';
import { useNoteSuggestion } from '@/hooks/log/use-note-suggestion';

import { CurrencyRateField } from './CurrencyRateField';
import { EntryItemsSection } from './EntryItemsSection';

/** The fields of Detailed mode, which also edit a saved entry. */
export function DetailedForm({ form }: { form: EntryForm }): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const { control } = form;
  const today = useToday();
  const { householdId } = useProfile();
  const { currency } = useWatch({ control, name: 'rate' });
  const { value: isPrivate, onChange: setIsPrivate } = useController({
    control,
    name: 'isPrivate',
  }).field;
  const amountMinor = useTypedAmount(control);
  const { suggestedCategoryId, suggestFromNote } = useNoteSuggestion(form);
  const paymentOptions = [
    ...PAYMENT_METHODS.map((value) => ({ value, label: t(`common:paymentMethod.${value}`) })),
    { value: null, label: t('form.noPaymentMethod') },
  ];

  return (
    <>
      <ListSection>
        <Controller
          control={control}
          name="amountText"
          render={({ field, fieldState }) => (
            <AmountField
              ref={field.ref}
              label={t('form.amount')}
              currency={currency}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="note"
          render={({ field }) => (
            <TextField
              label={t('form.note')}
              placeholder={t('form.notePlaceholder')}
              maxLength={MAX_NOTE_LENGTH}
              returnKeyType="done"
              value={field.value}
              onChangeText={(note) => {
                field.onChange(note);
                suggestFromNote(note);
              }}
            />
          )}
        />
        <Controller
          control={control}
          name="categoryId"
          render={({ field, fieldState }) => (
            <CategoryField
              value={field.value}
              onChange={field.onChange}
              hint={
                field.value !== null && field.value === suggestedCategoryId
                  ? t('form.suggestedCategory')
                  : undefined
              }
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="date"
          render={({ field, fieldState }) => (
            <DateField
              label={t('form.date')}
              value={field.value}
              onChange={field.onChange}
              minimumDate={EARLIEST_ENTRY_DATE}
              maximumDate={getLatestEntryDate(today)}
              error={fieldState.error?.message}
            />
          )}
        />
      </ListSection>
      <SharingControl isPrivate={isPrivate} onChange={setIsPrivate} />
      <ListSection>
        <Controller
          control={control}
          name="rate"
          render={({ field, fieldState }) => (
            <CurrencyRateField
              value={field.value}
              onChange={field.onChange}
              amountMinor={amountMinor}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="paymentMethod"
          render={({ field }) => (
            <SelectField
              label={t('form.paymentMethod')}
              options={paymentOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="isRefund"
          render={({ field }) => (
            <SwitchRow
              title={t('form.refund')}
              subtitle={t('form.refundHint')}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
        {householdId === null && (
          <SwitchRow
            title={t('form.private')}
            subtitle={t('form.privateHint')}
            value={isPrivate}
            onValueChange={setIsPrivate}
          />
        )}
      </ListSection>
      <EntryItemsSection control={control} />
    </>
  );
}
