import type { BudgetFormError, BudgetFormOptions } from '@tallypaw/domain/budget/budget-forms';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/account/use-account';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

export function useBudgetFormOptions(): BudgetFormOptions {
  const { t } = useTranslation('budget');
  const { decimalMark, formatAmountError } = useMoneyFormat();
  const { defaultCurrency } = useProfile();

  function getErrorMessage(error: BudgetFormError): string {
    const isBudgetSpecific =
      error === 'tooLarge' || error === 'nothingToDistribute' || error === 'notChosen';
    return isBudgetSpecific ? t(`formError.${error}`) : formatAmountError(error);
  }

  return { currency: defaultCurrency, decimalMark, getErrorMessage };
}
