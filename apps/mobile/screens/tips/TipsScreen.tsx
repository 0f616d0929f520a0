import { MIN_TIP_ENTRY_COUNT } from '@tallypaw/domain/tips/find-patterns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallNotice } from '@/components/budget/CallNotice';
import { MissingRatePrompt } from '@/components/currency/MissingRatePrompt';
import { LedgerFallback } from '@/components/reports/LedgerFallback';
import { NoEntriesState } from '@/components/reports/NoEntriesState';
import { TipCard } from '@/components/tips/TipCard';
import { TipsHeader } from '@/components/tips/TipsHeader';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { PremiumPrompt } from '@/components/ui/PremiumPrompt';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useIsOnline } from '@/hooks/account/use-account';
import { useCategoryLookup } from '@/hooks/reports/use-category-lookup';
import { useTipsViewModel } from '@/hooks/tips/use-tips-view-model';

export function TipsScreen(): ReactElement {
  const { t } = useTranslation('tips');
  const isOnline = useIsOnline();
  const viewModel = useTipsViewModel();
  const { history, report, isRefreshing, refreshTips } = viewModel;
  const getCategory = useCategoryLookup(history.categories);
  const canRefresh = isOnline && history.missingCurrencies.length === 0;

  function renderFirstVisit(): ReactElement | null {
    if (history.status !== 'ready')
      return <LedgerFallback status={history.status} onRetry={history.retry} />;
    if (isRefreshing) return <LoadingState message={t('loading')} />;
    if (viewModel.needsPremium) return null;
    if (viewModel.hasTooLittleData) {
      const message = t('tooLittleData.message', { entryCount: MIN_TIP_ENTRY_COUNT });
      return <NoEntriesState title={t('tooLittleData.title')} message={message} />;
    }
    const action = canRefresh ? { label: t('getTips'), onPress: refreshTips } : undefined;
    return <EmptyState icon="tip" message={t('intro')} action={action} />;
  }

  return (
    <Screen titleBar={<TitleBar title={t('title')} leading="back" />}>
      <MissingRatePrompt currencies={history.missingCurrencies} />
      <CallNotice failureReason={viewModel.failureReason} />
      {report && (
        <TipsHeader
          report={report}
          remainingRefreshCount={viewModel.remainingRefreshCount}
          canRefresh={canRefresh}
          isRefreshing={isRefreshing}
          onRefresh={refreshTips}
        />
      )}
      {viewModel.needsPremium && (
        <Card>
          <PremiumPrompt feature="tipRefresh" />
        </Card>
      )}
      {report === undefined && renderFirstVisit()}
      {report?.tips.length === 0 && (
        <EmptyState mood="praise" message={t('nothingFound.message')} />
      )}
      {report?.tips.map((tip) => (
        <TipCard
          key={tip.kind}
          tip={tip}
          category={getCategory(tip.categoryId)}
          currency={report.currency}
          onOpenEntries={() => viewModel.openEntries(tip.categoryId)}
        />
      ))}
      {report && report.tips.length > 0 && (
        <AppText variant="secondary" align="center">
          {t('overlap')}
        </AppText>
      )}
    </Screen>
  );
}
