import { zodResolver } from '@hookform/resolvers/zod';
import {
  createLimitsFormSchema,
  getUnassignedAmount,
  type AmountsFormValues,
  type Limits,
} from '@tallypaw/domain/budget/budget-forms';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { useBudgetFormOptions } from './use-budget-form-options';

export interface InitialLimits {
  overallLimitMinor: number | null;
  /** In display order. A limit of 0 leaves the field empty. */
  rows: readonly { categoryId: string; limitMinor: number }[];
}

export interface LimitsForm {
  control: Control<AmountsFormValues, unknown, Limits>;
  currency: CurrencyCode;
  /** The overall limit less the category limits, or null when they cannot be compared. */
  unassignedMinor: number | null;
  isDirty: boolean;
  submit: (onValid: (limits: Limits) => void) => void;
}

export function useLimitsForm(initialLimits: InitialLimits): LimitsForm {
  const options = useBudgetFormOptions();
  const { formatAmountInput } = useMoneyFormat();
  const schema = createLimitsFormSchema(options);
  const formatLimit = (limitMinor: number | null): string =>
    limitMinor ? formatAmountInput(limitMinor, options.currency) : '';

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      totalText: formatLimit(initialLimits.overallLimitMinor),
      rows: initialLimits.rows.map(({ categoryId, limitMinor }) => ({
        categoryId,
        amountText: formatLimit(limitMinor),
      })),
    },
  });
  const typedLimits = schema.safeParse(useWatch({ control })).data;

  return {
    control,
    currency: options.currency,
    unassignedMinor: typedLimits ? getUnassignedAmount(typedLimits) : null,
    isDirty: formState.isDirty,
    submit: (onValid) => void handleSubmit((limits) => onValid(limits))(),
  };
}
