import { zodResolver } from '@hookform/resolvers/zod';
import { buildBudgetContract, type BudgetProposal } from '@tallypaw/domain/budget/budget-contracts';
import {
  createIncomeFormSchema,
  type AmountsFormValues,
  type IncomeAndCosts,
} from '@tallypaw/domain/budget/budget-forms';
import { getDistributableAmount } from '@tallypaw/domain/budget/distribute-budget';
import { summarizeFixedCosts } from '@tallypaw/domain/budget/fixed-costs';
import { getMonthOf } from '@tallypaw/domain/calendar/dates';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { useFieldArray, useForm, useWatch, type Control } from 'react-hook-form';

import { useAccount, useProfile, useToday } from '@/hooks/account/use-account';
import { useSyncedCallable } from '@/hooks/account/use-synced-callable';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { useBudgetFormOptions } from './use-budget-form-options';
import { useSpendingHistory } from './use-spending-history';

/** Offered even without a recurring rule, because nearly everyone has them. */
const COMMON_FIXED_CATEGORY_IDS = ['housing', 'utilities'];

export interface BuildBudgetViewModel {
  control: Control<AmountsFormValues, unknown, IncomeAndCosts>;
  currency: CurrencyCode;
  fixedCategoryIds: string[];
  addFixedCost: (categoryId: string) => void;
  /** Null while the typed amounts are incomplete or leave nothing. */
  distributableMinor: number | null;
  missingCurrencies: CurrencyCode[];
  isDirty: boolean;
  isBuilding: boolean;
  failureReason: string | undefined;
  buildProposal: () => void;
  proposal: BudgetProposal | undefined;
  discardProposal: () => void;
}

export function useBuildBudgetViewModel(): BuildBudgetViewModel {
  const today = useToday();
  const profile = useProfile();
  const rules = useAccount((state) => state.recurringRules);
  const history = useSpendingHistory();
  const options = useBudgetFormOptions();
  const { formatAmountInput } = useMoneyFormat();
  const call = useSyncedCallable(buildBudgetContract);
  const { currency } = options;

  const fixedCosts = summarizeFixedCosts(rules, getMonthOf(today), profile);
  const offeredIds = history.categories
    .filter(({ id, isArchived }) => !isArchived && COMMON_FIXED_CATEGORY_IDS.includes(id))
    .map(({ id }) => id);
  const rows = [...new Set([...offeredIds, ...fixedCosts.amounts.keys()])].map((categoryId) => {
    const amountMinor = fixedCosts.amounts.get(categoryId);
    return { categoryId, amountText: amountMinor ? formatAmountInput(amountMinor, currency) : '' };
  });

  const schema = createIncomeFormSchema(options);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    // `values` instead of `defaultValues`, so that a rule is filled in once its rate is saved.
    values: { totalText: '', rows },
    resetOptions: { keepDirtyValues: true },
  });
  const { fields, append } = useFieldArray({ control, name: 'rows' });
  const typed = schema.safeParse(useWatch({ control })).data;
  const fixedCategoryIds = fields.map(({ categoryId }) => categoryId);

  return {
    control,
    currency,
    fixedCategoryIds,
    addFixedCost: (categoryId) => {
      if (!fixedCategoryIds.includes(categoryId)) append({ categoryId, amountText: '' });
    },
    distributableMinor: typed ? getDistributableAmount(typed.incomeMinor, typed.fixedCosts) : null,
    missingCurrencies: [
      ...new Set([...history.missingCurrencies, ...fixedCosts.missingCurrencies]),
    ],
    isDirty: formState.isDirty,
    isBuilding: call.isPending,
    failureReason: call.error?.reason,
    buildProposal: () =>
      void handleSubmit((amounts) => call.mutate({ ...amounts, today, currency }))(),
    proposal: call.data,
    discardProposal: call.reset,
  };
}
