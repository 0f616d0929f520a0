import { getMonthRange } from '@tallypaw/domain/calendar/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BudgetMonthSummary } from '@/components/budget/BudgetMonthSummary';
import { LimitRow } from '@/components/budget/LimitRow';
import { MissingRatePrompt } from '@/components/currency/MissingRatePrompt';
import { ScopeSwitch } from '@/components/household/ScopeSwitch';
import { CategoryAmountRow } from '@/components/reports/CategoryAmountRow';
import { LedgerFallback } from '@/components/reports/LedgerFallback';
import { MemberTotals } from '@/components/reports/MemberTotals';
import { PeriodCard } from '@/components/reports/PeriodCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListSection } from '@/components/ui/ListSection';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useBudgetViewModel } from '@/hooks/budget/use-budget-view-model';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { accents, spacing } from '@/theme/tokens';

export function BudgetScreen(): ReactElement {
  const { t } = useTranslation(['budget', 'reports']);
  const { formatMoney } = useMoneyFormat();
  const viewModel = useBudgetViewModel();
  const { source, overview, limitedCategories, unlimitedCategories, canEdit } = viewModel;
  const { month, currentMonth, setMonth } = viewModel.selection;
  const currency = source.context.target.defaultCurrency;
  const hasLimits = Boolean(overview?.status.overall);
  const editButton = canEdit && overview && (
    <IconButton icon="edit" label={t('edit')} onPress={viewModel.openEditor} />
  );

  return (
    <Screen
      titleBar={<TitleBar title={t('title')} variant="large" actions={editButton} />}
      onRefresh={viewModel.refresh}
    >
      <ScopeSwitch value={viewModel.scope} onChange={viewModel.setScope} />
      {overview && <MissingRatePrompt currencies={overview.missingCurrencies} />}
      <PeriodCard
        stepper={<MonthStepper value={month} onChange={setMonth} maximumMonth={currentMonth} />}
      >
        {overview && <BudgetMonthSummary overview={overview} currency={currency} />}
      </PeriodCard>
      <LedgerFallback status={source.status} onRetry={source.ledger.retry} />

      {viewModel.canGenerate && (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            size="small"
            icon="sparkles"
            iconColor={accents.purple}
            label={t('build.title')}
            onPress={viewModel.openBuilder}
            style={styles.action}
          />
          <Button
            variant="secondary"
            size="small"
            icon="people"
            iconColor={accents.teal}
            label={t('model.title')}
            onPress={viewModel.openModel}
            style={styles.action}
          />
        </View>
      )}
      {overview && !hasLimits && overview.missingCurrencies.length === 0 && (
        <EmptyState
          message={t(canEdit ? 'empty.mine' : 'empty.member')}
          action={canEdit ? { label: t('empty.action'), onPress: viewModel.openEditor } : undefined}
        />
      )}
      {hasLimits && !canEdit && <Banner icon="lock" message={t('ownerOnly')} />}

      {limitedCategories.length > 0 && (
        <ListSection
          title={t('categories')}
          detail={t('left')}
          footer={overview?.status.hasOverallLimit ? undefined : t('limitedOnly')}
        >
          {limitedCategories.map(([categoryId, status]) => (
            <LimitRow
              key={categoryId}
              category={source.getCategory(categoryId)}
              status={status}
              currency={currency}
              onPress={() => source.openEntries(categoryId, getMonthRange(month))}
            />
          ))}
        </ListSection>
      )}
      {hasLimits && unlimitedCategories.length > 0 && (
        <ListSection title={t('unlimited')} detail={t('spent')}>
          {unlimitedCategories.map(({ categoryId, totalMinor, entryCount }) => (
            <CategoryAmountRow
              key={categoryId}
              category={source.getCategory(categoryId)}
              subtitle={t('reports:entryCount', { count: entryCount })}
              amountText={formatMoney(totalMinor, currency)}
              delta={null}
              onPress={() => source.openEntries(categoryId, getMonthRange(month))}
            />
          ))}
        </ListSection>
      )}
      {overview && <MemberTotals totals={source.getMemberTotals(month)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, flexBasis: 150, minHeight: 50 },
});
