import { getMonthRange } from '@tallypaw/domain/calendar/dates';
import type { MonthReport } from '@tallypaw/domain/reports/month-report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/ListSection';
import { useReportFormat } from '@/hooks/reports/use-report-format';
import type { ReportSource } from '@/hooks/reports/use-report-source';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { CategoryAmountRow } from './CategoryAmountRow';

interface CategoryBreakdownProps {
  report: MonthReport;
  source: ReportSource;
  title?: string;
}

/** One month's categories. It is also the donut chart's text equivalent. */
export function CategoryBreakdown({
  report,
  source,
  title,
}: CategoryBreakdownProps): ReactElement | null {
  const { t } = useTranslation('reports');
  const { formatMoney } = useMoneyFormat();
  const { formatShare } = useReportFormat();
  if (report.categories.length === 0) return null;

  return (
    <ListSection title={title}>
      {report.categories.map(({ categoryId, totalMinor, entryCount, share, delta }) => (
        <CategoryAmountRow
          key={categoryId}
          category={source.getCategory(categoryId)}
          subtitle={t('shareAndCount', {
            share: totalMinor > 0 ? formatShare(share) : t('netRefund'),
            entries: t('entryCount', { count: entryCount }),
          })}
          amountText={formatMoney(totalMinor, source.context.target.defaultCurrency)}
          delta={delta}
          onPress={() => source.openEntries(categoryId, getMonthRange(report.month))}
        />
      ))}
    </ListSection>
  );
}
