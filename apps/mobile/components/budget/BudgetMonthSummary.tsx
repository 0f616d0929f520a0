import type { BudgetOverview } from '@tallypaw/domain/budget/budget-overview';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowSeparator } from '@/components/ui/RowSeparator';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { spacing } from '@/theme/tokens';

import { BudgetSummary, PACE_COLORS } from './BudgetSummary';

interface BudgetMonthSummaryProps {
  overview: BudgetOverview;
  currency: CurrencyCode;
}

/** The head of the Budget screen: what is left, the pace, and the figures behind both. */
export function BudgetMonthSummary({ overview, currency }: BudgetMonthSummaryProps): ReactElement {
  const { t } = useTranslation('budget');
  const { formatMoney } = useMoneyFormat();
  const { summary, status, progress } = overview;
  const { overall } = status;
  if (overall === null) {
    const amountText = formatMoney(summary.totalMinor, currency);
    return (
      <BudgetSummary
        label={t('spent')}
        amountText={amountText}
        overall={null}
        detail={t('noBudget')}
      />
    );
  }

  const spentText = t('spentOfLimit', {
    spent: formatMoney(overall.spentMinor, currency),
    limit: formatMoney(overall.limitMinor, currency, 'unlessZero'),
  });
  const amountText = formatMoney(overall.remainingMinor, currency);
  const isOver = overall.remainingMinor < 0;
  if (progress === null) {
    const label = t(isOver ? 'pace.over' : 'leftOver');
    return (
      <BudgetSummary label={label} amountText={amountText} overall={overall} detail={spentText} />
    );
  }

  const allowance = formatMoney(progress.dailyAllowanceMinor, currency, 'unlessZero');
  const due = formatMoney(progress.dueMinor, currency, 'unlessZero');
  const allowanceKey = progress.dueMinor > 0 ? 'allowanceAfterBills' : 'allowance';
  return (
    <>
      <BudgetSummary
        label={t('leftToSpend')}
        amountText={amountText}
        overall={overall}
        detail={t('daysToGo', { count: progress.remainingDayCount })}
        highlight={{ text: t(`pace.${progress.pace}`), color: PACE_COLORS[progress.pace] }}
      />
      <View style={styles.explanation}>
        <RowSeparator inset={0} />
        <AppText variant="secondary">
          {t(isOver ? 'noAllowance' : allowanceKey, {
            spentText,
            allowance,
            due,
          })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { marginTop: spacing.md, paddingTop: spacing.md },
});
