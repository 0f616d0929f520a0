import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingRatePrompt } from '@/components/currency/MissingRatePrompt';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { useMonthReportViewModel } from '@/hooks/reports/use-month-report-view-model';
import type { MonthSelection } from '@/hooks/reports/use-selected-month';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { spacing } from '@/theme/tokens';

import { CategoryBreakdown } from './CategoryBreakdown';
import { ComparisonTag } from './ComparisonTag';
import { LedgerFallback } from './LedgerFallback';
import { MemberTotals } from './MemberTotals';
import { NoEntriesState } from './NoEntriesState';
import { PeriodCard } from './PeriodCard';
import { SpendingDonut } from './SpendingDonut';

interface MonthReportPanelProps {
  scope: LedgerScope;
  selection: MonthSelection;
}

export function MonthReportPanel({ scope, selection }: MonthReportPanelProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatMonthName } = useDateFormat();
  const { month, currentMonth, setMonth } = selection;
  const { source, report, selectedCategory, selectCategory } = useMonthReportViewModel(
    scope,
    month,
  );
  const hasEntries = report !== null && report.entryCount > 0;

  return (
    <>
      {report && <MissingRatePrompt currencies={report.missingCurrencies} />}
      <PeriodCard
        stepper={<MonthStepper value={month} onChange={setMonth} maximumMonth={currentMonth} />}
      >
        {hasEntries && (
          <View style={styles.chart}>
            <SpendingDonut
              report={report}
              source={source}
              selectedCategory={selectedCategory}
              onSelect={selectCategory}
            />
            {report.comparison && <ComparisonTag comparison={report.comparison} />}
          </View>
        )}
      </PeriodCard>
      <LedgerFallback status={source.status} onRetry={source.ledger.retry} />
      {hasEntries && <MemberTotals totals={source.getMemberTotals(month)} />}
      {hasEntries && (
        <CategoryBreakdown
          report={report}
          source={source}
          title={scope === 'household' ? t('categories') : undefined}
        />
      )}
      {report?.entryCount === 0 && report.missingCurrencies.length === 0 && (
        <NoEntriesState message={t('emptyMonth', { month: formatMonthName(month) })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
});
