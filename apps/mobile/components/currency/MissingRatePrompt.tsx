import { getRateKey } from '@tallypaw/domain/money/conversion';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useProfile } from '@/hooks/account/use-account';
import { useSaveRate } from '@/hooks/currency/use-save-rate';

import { RateSheet } from './RateSheet';

interface MissingRatePromptProps {
  /** The currencies that a total left out. They are asked for one at a time. */
  currencies: readonly CurrencyCode[];
}

export function MissingRatePrompt({ currencies }: MissingRatePromptProps): ReactElement | null {
  const { t } = useTranslation('currencies');
  const { defaultCurrency: target, lastUsedRates } = useProfile();
  const saveRate = useSaveRate();
  const [editedCurrency, setEditedCurrency] = useState<CurrencyCode | null>(null);
  const source = editedCurrency ?? currencies[0];
  if (source === undefined) return null;

  return (
    <>
      <Banner
        tone="warning"
        title={t('missingRate.title', { source })}
        message={t('missingRate.message', { target })}
        action={{ label: t('missingRate.action'), onPress: () => setEditedCurrency(source) }}
      />
      {editedCurrency !== null && (
        <RateSheet
          title={t('pair', { source, target })}
          message={t('missingRate.sheetMessage', { source, target })}
          currency={source}
          rateCurrency={target}
          initialRate={lastUsedRates[getRateKey(source, target)]}
          onSave={(rate) => saveRate('conversionRates', source, rate)}
          onClose={() => setEditedCurrency(null)}
        />
      )}
    </>
  );
}
