import type { SavedRate } from '@tallypaw/domain/money/change-default-currency';
import { getCurrencyName } from '@tallypaw/domain/money/search-currencies';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useProfile } from '@/hooks/account/use-account';
import { useRateLabel } from '@/hooks/currency/use-rate-label';
import { type RateTableName, useSaveRate } from '@/hooks/currency/use-save-rate';
import { useReportedSave } from '@/hooks/ui/use-reported-save';

import { RateSheet } from './RateSheet';

interface SavedRateRowProps extends SavedRate {
  table: RateTableName;
}

/** A saved rate and its editor. Totals depend on a conversion rate, so it cannot be removed. */
export function SavedRateRow({ table, sourceCurrency, rate }: SavedRateRowProps): ReactElement {
  const { t } = useTranslation('currencies');
  const { defaultCurrency } = useProfile();
  const formatRate = useRateLabel();
  const saveRate = useSaveRate();
  const runSave = useReportedSave();
  const [isOpen, setIsOpen] = useState(false);
  const pair = { currency: sourceCurrency, rateCurrency: defaultCurrency };

  function removeRate(): void {
    setIsOpen(false);
    void runSave(() => saveRate(table, sourceCurrency, null));
  }

  return (
    <>
      <ListRow
        title={getCurrencyName(sourceCurrency)}
        subtitle={formatRate({ ...pair, rateToDefault: rate })}
        value={sourceCurrency}
        accessory="chevron"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RateSheet
          {...pair}
          title={t('pair', { source: sourceCurrency, target: defaultCurrency })}
          message={t(`${table}.editMessage`, { source: sourceCurrency })}
          initialRate={rate}
          onSave={(newRate) => saveRate(table, sourceCurrency, newRate)}
          onClose={() => setIsOpen(false)}
          footer={
            table === 'lastUsedRates' && (
              <Button
                variant="destructive"
                label={t('lastUsedRates.remove')}
                onPress={removeRate}
              />
            )
          }
        />
      )}
    </>
  );
}
