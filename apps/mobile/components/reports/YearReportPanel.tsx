import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MissingRatePrompt } from '@/components/currency/MissingRatePrompt';
import { AppText } from '@/components/ui/AppText';
import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { StatRow } from '@/components/ui/StatRow';
import { useYearReportViewModel } from '@/hooks/reports/use-year-report-view-model';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { BarChart } from './BarChart';
import { CategoryBreakdown } from './CategoryBreakdown';
import { HeadlineAmount } from './HeadlineAmount';
import { LedgerFallback } from './LedgerFallback';
import { MemberTotals } from './MemberTotals';
import { NoEntriesState } from './NoEntriesState';
import { PeriodCard } from './PeriodCard';

export function YearReportPanel({ scope }: { scope: LedgerScope }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatMonth, formatMonthName } = useDateFormat();
  const { formatMoney, formatWholeMoney } = useMoneyFormat();
  const { source, title, reports, selectMonth, showEarlierYear, showLaterYear } =
    useYearReportViewModel(scope);
  const currency = source.context.target.defaultCurrency;
  const hasEntries = reports !== null && reports.year.entryCount > 0;

  return (
    <>
      {reports && <MissingRatePrompt currencies={reports.year.missingCurrencies} />}
      <PeriodCard
        stepper={
          <PeriodStepper
            title={title}
            previousLabel={t('year.previous')}
            nextLabel={t('year.next')}
            onPrevious={showEarlierYear}
            onNext={showLaterYear}
          />
        }
      >
        {hasEntries && (
          <View>
            <AppText variant="secondary">{formatMonth(reports.month.month)}</AppText>
            <HeadlineAmount text={formatMoney(reports.month.totalMinor, currency)} />
            <BarChart
              bars={reports.year.months.map(({ month, totalMinor }) => ({
                id: month,
                value: totalMinor,
                axisLabel: getMonthInitial(formatMonthName(month)),
                accessibleLabel: t('year.barLabel', {
                  month: formatMonth(month),
                  amount: formatMoney(totalMinor, currency),
                }),
              }))}
              average={{
                value: reports.year.averageMinor,
                label: t('year.average', {
                  amount: formatWholeMoney(reports.year.averageMinor, currency),
                }),
              }}
              selectedId={reports.month.month}
              onSelect={selectMonth}
            />
          </View>
        )}
      </PeriodCard>
      <LedgerFallback status={source.status} onRetry={source.ledger.retry} />
      {hasEntries && (
        <>
          <StatRow
            stats={[
              {
                label: t('year.total'),
                value: formatWholeMoney(reports.year.totalMinor, currency),
              },
              {
                label: t('year.perMonth'),
                value: formatWholeMoney(reports.year.averageMinor, currency),
              },
              {
                label: t('year.entries'),
                value: t('year.count', { value: reports.year.entryCount }),
              },
            ]}
          />
          <MemberTotals
            totals={source.getMemberTotals(reports.month.month)}
            detail={formatMonth(reports.month.month)}
          />
          <CategoryBreakdown
            report={reports.month}
            source={source}
            title={formatMonth(reports.month.month)}
          />
        </>
      )}
      {reports?.year.entryCount === 0 && reports.year.missingCurrencies.length === 0 && (
        <NoEntriesState message={t('year.empty')} />
      )}
    </>
  );
}

/** Keeps a whole number, since some locales name their months by number. */
function getMonthInitial(monthName: string): string {
  return (/\d+/.exec(monthName)?.[0] ?? monthName.charAt(0)).toUpperCase();
}
