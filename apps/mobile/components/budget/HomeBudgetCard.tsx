import { useNavigation } from '@react-navigation/native';
import { getMonthOf } from '@tallypaw/domain/calendar/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRatePrompt } from '@/components/currency/MissingRatePrompt';
import { LedgerFallback } from '@/components/reports/LedgerFallback';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/account/use-account';
import { useBudgetOverview } from '@/hooks/budget/use-budget-overview';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { BudgetSummary, PACE_COLORS } from './BudgetSummary';

/** This month's remaining budget, or its spend when there is no budget. Opens the Budget tab. */
export function HomeBudgetCard(): ReactElement {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const { formatMoney } = useMoneyFormat();
  const { formatMonthName } = useDateFormat();
  const currentMonth = getMonthOf(useToday());
  const { source, overview } = useBudgetOverview('mine', currentMonth);
  if (overview === null)
    return <LedgerFallback status={source.status} onRetry={source.ledger.retry} />;

  const {
    summary,
    status: { overall },
    progress,
  } = overview;
  const currency = source.context.target.defaultCurrency;
  const month = formatMonthName(currentMonth);

  return (
    <>
      <MissingRatePrompt currencies={overview.missingCurrencies} />
      <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Budget' })}>
        <Card>
          {overall && progress ? (
            <BudgetSummary
              label={t(overall.remainingMinor < 0 ? 'overInMonth' : 'leftInMonth', { month })}
              amountText={formatMoney(overall.remainingMinor, currency)}
              overall={overall}
              detail={t('spentOfLimit', {
                spent: formatMoney(overall.spentMinor, currency),
                limit: formatMoney(overall.limitMinor, currency, 'unlessZero'),
              })}
              highlight={{
                text: t('perDay', {
                  amount: formatMoney(progress.dailyAllowanceMinor, currency, 'unlessZero'),
                }),
                color: PACE_COLORS[progress.pace],
              }}
            />
          ) : (
            <BudgetSummary
              label={t('spentInMonth', { month })}
              amountText={formatMoney(summary.totalMinor, currency)}
              overall={null}
              detail={t('noBudget')}
              highlight={{ text: t('setBudget'), color: 'tint' }}
            />
          )}
        </Card>
      </Touchable>
    </>
  );
}
