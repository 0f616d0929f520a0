import { useNavigation } from '@react-navigation/native';
import { listCurrencyChangeMutations } from '@tallypaw/domain/money/change-default-currency';
import { getRateKey, invertRate, type Rate } from '@tallypaw/domain/money/conversion';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useAccountSession, useProfile } from '@/hooks/account/use-account';
import { useReportedSave } from '@/hooks/ui/use-reported-save';
import { useToast } from '@/hooks/ui/use-toast';

import type { RateRequest } from './use-rate-editor';
import { useSaveRate } from './use-save-rate';

/** `default` changes the default currency, and `additional` adds one to log in. */
export type CurrencyPurpose = 'default' | 'additional';

interface ChooseCurrencyViewModel {
  /** The rate that the chosen currency needs, or null until one is chosen. */
  rateRequest: RateRequest | null;
  selectCurrency: (code: CurrencyCode) => void;
  closeRateRequest: () => void;
}

export function useChooseCurrencyViewModel(purpose: CurrencyPurpose): ChooseCurrencyViewModel {
  const { t } = useTranslation('currencies');
  const navigation = useNavigation();
  const session = useAccountSession();
  const profile = useProfile();
  const saveRate = useSaveRate();
  const runSave = useReportedSave();
  const { showToast } = useToast();
  const [rateRequest, setRateRequest] = useState<RateRequest | null>(null);
  const hasAmounts = useAccount(({ entryMonths, budgets, recurringRules }) =>
    [entryMonths, budgets, recurringRules].some((list) => list.length > 0),
  );
  const { defaultCurrency } = profile;

  async function changeDefaultCurrency(code: CurrencyCode, rate: Rate | null): Promise<void> {
    await session.dispatch(...listCurrencyChangeMutations(profile, code, rate));
    showToast({ message: t('default.changed', { currency: code }) });
    navigation.goBack();
  }

  function getDefaultCurrencyRequest(code: CurrencyCode): RateRequest {
    const knownRates = { ...profile.lastUsedRates, ...profile.conversionRates };
    const reverseRate = knownRates[getRateKey(code, defaultCurrency)];
    return {
      title: t('default.changeTitle', { currency: code }),
      message: t('default.changeMessage', { source: defaultCurrency, target: code }),
      currency: defaultCurrency,
      rateCurrency: code,
      initialRate:
        knownRates[getRateKey(defaultCurrency, code)] ?? (reverseRate && invertRate(reverseRate)),
      onSave: (rate) => changeDefaultCurrency(code, rate),
    };
  }

  function getAdditionalCurrencyRequest(code: CurrencyCode): RateRequest {
    return {
      title: t('pair', { source: code, target: defaultCurrency }),
      message: t('lastUsedRates.editMessage', { source: code }),
      currency: code,
      rateCurrency: defaultCurrency,
      initialRate: profile.lastUsedRates[getRateKey(code, defaultCurrency)],
      onSave: async (rate) => {
        await saveRate('lastUsedRates', code, rate);
        navigation.goBack();
      },
    };
  }

  return {
    rateRequest,
    selectCurrency: (code) => {
      if (code === defaultCurrency)
        showToast({ message: t('default.unchanged', { currency: code }) });
      else if (purpose === 'additional') setRateRequest(getAdditionalCurrencyRequest(code));
      else if (hasAmounts) setRateRequest(getDefaultCurrencyRequest(code));
      else void runSave(() => changeDefaultCurrency(code, null));
    },
    closeRateRequest: () => setRateRequest(null),
  };
}
