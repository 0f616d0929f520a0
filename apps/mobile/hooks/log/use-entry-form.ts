import { zodResolver } from '@hookform/resolvers/zod';
import {
  createEntryFormSchema,
  type EntryFormFields,
  type EntryFormValues,
} from '@tallypaw/domain/logging/entry-form';
import { parseAmount } from '@tallypaw/domain/money/amount';
import { type Control, useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useToday } from '@/hooks/account/use-account';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { useEntryErrorMessage } from './use-entry-error-message';

export type EntryForm = UseFormReturn<EntryFormValues, unknown, EntryFormFields>;
export type EntryFormControl = Control<EntryFormValues, unknown, EntryFormFields>;

export function useEntryForm(defaultValues: EntryFormValues): EntryForm {
  const today = useToday();
  const { decimalMark } = useMoneyFormat();
  const getErrorMessage = useEntryErrorMessage();
  return useForm({
    defaultValues,
    resolver: zodResolver(createEntryFormSchema(today, decimalMark, getErrorMessage)),
  });
}

/** Returns the typed total in minor units, or null while it is not a valid amount. */
export function useTypedAmount(control: EntryFormControl): number | null {
  const { decimalMark } = useMoneyFormat();
  const [amountText, rate] = useWatch({ control, name: ['amountText', 'rate'] });
  const result = parseAmount(amountText, rate.currency, decimalMark);
  return result.isValid ? result.amountMinor : null;
}
