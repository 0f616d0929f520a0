import { zodResolver } from '@hookform/resolvers/zod';
import {
  buildModelBudgetContract,
  type ModelBudget,
} from '@tallypaw/domain/budget/budget-contracts';
import {
  createModelFormSchema,
  type ModelFormFields,
  type ModelFormValues,
} from '@tallypaw/domain/budget/budget-forms';
import { getSpendingLevel } from '@tallypaw/domain/budget/model-budget';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { listLoggedPeriods } from '@tallypaw/domain/spending/spending-history';
import { useForm, type Control } from 'react-hook-form';

import { useAccountSession, useProfile, useToday } from '@/hooks/account/use-account';
import { useSyncedCallable } from '@/hooks/account/use-synced-callable';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { useBudgetFormOptions } from './use-budget-form-options';
import { useSpendingHistory, type SpendingHistory } from './use-spending-history';

export interface ModelResult extends ModelBudget, ModelFormFields {}

export interface ModelBudgetViewModel {
  control: Control<ModelFormValues, unknown, ModelFormFields>;
  currency: CurrencyCode;
  history: SpendingHistory;
  /** Whether the monthly spending was filled in from the user's history. */
  hasSpendingLevel: boolean;
  isBuilding: boolean;
  failureReason: string | undefined;
  buildModel: () => void;
  result: ModelResult | null;
  discardResult: () => void;
}

export function useModelBudgetViewModel(): ModelBudgetViewModel {
  const session = useAccountSession();
  const today = useToday();
  const profile = useProfile();
  const history = useSpendingHistory();
  const options = useBudgetFormOptions();
  const { formatAmountInput } = useMoneyFormat();
  const call = useSyncedCallable(buildModelBudgetContract);
  const { currency } = options;

  const levelMinor = getSpendingLevel(listLoggedPeriods(history.entries, today), profile);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createModelFormSchema(options)),
    // `values` instead of `defaultValues`, since the history loads after the first render.
    values: {
      ageBand: profile.ageBand,
      householdType: profile.householdType,
      totalText: levelMinor > 0 ? formatAmountInput(levelMinor, currency) : '',
    },
    resetOptions: { keepDirtyValues: true },
  });

  /** The answers only prefill this form and AI build, so a failure to store them is not shown. */
  function storeDemographics({ ageBand, householdType }: ModelFormFields): void {
    const changes = { ageBand, householdType };
    session.dispatch({ type: 'updateSettings', changes }).catch(() => {});
  }

  function requestModel(fields: ModelFormFields): void {
    call.mutate({ ...fields, today, currency }, { onSuccess: () => storeDemographics(fields) });
  }

  return {
    control,
    currency,
    history,
    hasSpendingLevel: levelMinor > 0,
    isBuilding: call.isPending,
    failureReason: call.error?.reason,
    buildModel: () => void handleSubmit(requestModel)(),
    result: call.isSuccess ? { ...call.variables, ...call.data } : null,
    discardResult: call.reset,
  };
}
