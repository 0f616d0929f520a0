import type { CategoryReport, MonthReport } from '@tallypaw/domain/reports/month-report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useReportFormat } from '@/hooks/reports/use-report-format';
import type { ReportSource } from '@/hooks/reports/use-report-source';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { DonutChart } from './DonutChart';

const MAX_TITLE_AMOUNT_LENGTH = 11;

interface SpendingDonutProps {
  report: MonthReport;
  source: ReportSource;
  selectedCategory: CategoryReport | undefined;
  onSelect: (categoryId: string | null) => void;
}

/** The month's donut, with the total or the touched category in its centre. */
export function SpendingDonut({
  report,
  source,
  selectedCategory,
  onSelect,
}: SpendingDonutProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatMoney } = useMoneyFormat();
  const { formatShare } = useReportFormat();
  const currency = source.context.target.defaultCurrency;
  const amountText = formatMoney((selectedCategory ?? report).totalMinor, currency);

  return (
    <DonutChart
      label={t('donutLabel', { total: formatMoney(report.totalMinor, currency) })}
      slices={report.categories.map(({ categoryId, totalMinor }) => ({
        id: categoryId,
        value: totalMinor,
        color: source.getCategory(categoryId).color,
      }))}
      selectedId={selectedCategory?.categoryId ?? null}
      onSelect={onSelect}
    >
      <AppText variant="secondary" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {selectedCategory ? source.getCategory(selectedCategory.categoryId).name : t('spent')}
      </AppText>
      <AppText
        variant={amountText.length > MAX_TITLE_AMOUNT_LENGTH ? 'callout' : 'title'}
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amountText}
      </AppText>
      {selectedCategory && (
        <AppText variant="secondary" maxFontSizeMultiplier={1.3}>
          {formatShare(selectedCategory.share)}
        </AppText>
      )}
    </DonutChart>
  );
}
