import type { LimitStatus } from '@tallypaw/domain/budget/effective-budget';
import type { CategoryLabel } from '@tallypaw/domain/documents/category';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { CategoryBlockRow } from './CategoryBlockRow';

interface LimitRowProps {
  category: CategoryLabel;
  status: LimitStatus;
  currency: CurrencyCode;
  /** Says "left" after the amount, for a row without a column heading. */
  isAmountLabeled?: boolean;
  onPress?: () => void;
}

/** A category's remaining amount, red when negative, above its progress bar. */
export function LimitRow({
  category,
  status,
  currency,
  isAmountLabeled = false,
  onPress,
}: LimitRowProps): ReactElement {
  const { t } = useTranslation('budget');
  const { formatMoney } = useMoneyFormat();
  const { limitMinor, spentMinor, remainingMinor } = status;
  const amount = formatMoney(remainingMinor, currency);
  return (
    <CategoryBlockRow
      category={category}
      onPress={onPress}
      trailing={
        <AppText weight="semibold" color={remainingMinor < 0 ? 'negative' : 'text'} isTabular>
          {isAmountLabeled && remainingMinor >= 0 ? t('amountLeft', { amount }) : amount}
        </AppText>
      }
    >
      <ProgressBar
        progress={spentMinor / limitMinor}
        label={t('limitUsed', { category: category.name })}
      />
      <AppText variant="secondary">
        {t('spentOfLimit', {
          spent: formatMoney(spentMinor, currency),
          limit: formatMoney(limitMinor, currency),
        })}
      </AppText>
    </CategoryBlockRow>
  );
}
