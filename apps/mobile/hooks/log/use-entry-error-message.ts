import type { CalculationError } from '@tallypaw/domain/logging/calculator';
import type { EntryFormError } from '@tallypaw/domain/logging/entry-form';
import { useTranslation } from 'react-i18next';

/** Returns a function that words a validation error of any entry mode. */
export function useEntryErrorMessage(): (error: CalculationError | EntryFormError) => string {
  const { t } = useTranslation(['log', 'common']);
  return (error) => {
    switch (error) {
      case 'notANumber':
      case 'notPositive':
      case 'tooLarge':
      case 'tooManyDecimals':
        return t(`common:amountError.${error}`);
      case 'rateInvalid':
        return t('common:rateError');
      default:
        return t(`errors.${error}`);
    }
  };
}
