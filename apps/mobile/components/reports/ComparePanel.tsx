import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingRatePrompt } from '@/components/currency/MissingRatePrompt';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListSection } from '@/components/ui/ListSection';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COMPARISON_BASES, useCompareViewModel } from '@/hooks/reports/use-compare-view-model';
import { useReportFormat } from '@/hooks/reports/use-report-format';
import type { MonthSelection } from '@/hooks/reports/use-selected-month';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { CategoryAmountRow } from './CategoryAmountRow';
import { ComparisonTag } from './ComparisonTag';
import { LabeledBar } from './LabeledBar';
import { LedgerFallback } from './LedgerFallback';
import { NoEntriesState } from './NoEntriesState';

interface ComparePanelProps {
  scope: LedgerScope;
  selection: MonthSelection;
}

export function ComparePanel({ scope, selection }: ComparePanelProps): ReactElement {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const { formatMoney } = useMoneyFormat();
  const { formatPeriod } = useReportFormat();
  const { month, currentMonth, setMonth } = selection;
  const { source, base, setBase, comparison } = useCompareViewModel(scope, month);
  const currency = source.context.target.defaultCurrency;
  const hasEntries = comparison !== null && comparison.categories.length > 0;
  const largestMinor = Math.max(1, comparison?.currentMinor ?? 0, comparison?.baseMinor ?? 0);

  return (
    <>
      {comparison && <MissingRatePrompt currencies={comparison.missingCurrencies} />}
      <Card>
        <MonthStepper value={month} onChange={setMonth} maximumMonth={currentMonth} />
        <SegmentedControl
          label={t('compare.baseLabel')}
          options={COMPARISON_BASES.map((value) => ({ value, label: t(`compare.${value}`) }))}
          value={base}
          onChange={setBase}
        />
        {hasEntries && (
          <View style={styles.totals}>
            <LabeledBar
              label={formatPeriod(comparison.currentRange, comparison)}
              amountText={formatMoney(comparison.currentMinor, currency)}
              share={comparison.currentMinor / largestMinor}
              color={colors.tint}
            />
            <LabeledBar
              label={formatPeriod(comparison.baseRange, comparison)}
              amountText={formatMoney(comparison.baseMinor, currency)}
              share={comparison.baseMinor / largestMinor}
              color={colors.tertiaryText}
            />
            <View style={styles.verdict}>
              <ComparisonTag comparison={comparison} />
              {comparison.isPartial && (
                <AppText variant="caption" align="center">
                  {t('compare.sameDays')}
                </AppText>
              )}
            </View>
          </View>
        )}
      </Card>
      <LedgerFallback status={source.status} onRetry={source.ledger.retry} />
      {hasEntries && (
        <ListSection title={t('compare.changes')}>
          {comparison.categories.map(({ categoryId, currentMinor, baseMinor, delta }) => (
            <CategoryAmountRow
              key={categoryId}
              category={source.getCategory(categoryId)}
              subtitle={t('compare.before', { amount: formatMoney(baseMinor, currency) })}
              amountText={formatMoney(currentMinor, currency)}
              delta={delta}
              onPress={() =>
                source.openEntries(
                  categoryId,
                  currentMinor === 0 ? comparison.baseRange : comparison.currentRange,
                )
              }
            />
          ))}
        </ListSection>
      )}
      {comparison?.categories.length === 0 && comparison.missingCurrencies.length === 0 && (
        <NoEntriesState message={t('compare.empty')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.lg, marginTop: spacing.lg },
  verdict: { alignItems: 'center', gap: spacing.sm },
});
