import { type CurrencyRate, toRateInput } from '@tallypaw/domain/logging/rate-input';
import { useTranslation } from 'react-i18next';

import { useMoneyFormat } from '@/hooks/ui/use-money-format';

/** Returns a formatter that gives `1 EUR = 1.08 USD`, in the direction that the rate was typed. */
export function useRateLabel(): (rate: CurrencyRate) => string {
  const { t } = useTranslation('currencies');
  const { decimalMark } = useMoneyFormat();
  return (rate) => {
    const { currency, rateCurrency, rateText, isInverted } = toRateInput(rate, decimalMark);
    const [source, target] = isInverted ? [rateCurrency, currency] : [currency, rateCurrency];
    return t('rateValue', { source, target, rate: rateText });
  };
}
