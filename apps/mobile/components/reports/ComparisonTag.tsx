import type { MonthComparison } from '@tallypaw/domain/reports/compare-months';
import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';
import { useReportFormat } from '@/hooks/reports/use-report-format';

const APPEARANCES = {
  increase: { tone: 'negative', icon: 'trendUp' },
  decrease: { tone: 'positive', icon: 'trendDown' },
  unchanged: { tone: 'neutral' },
  new: { tone: 'neutral' },
} as const;

export function ComparisonTag({ comparison }: { comparison: MonthComparison }): ReactElement {
  const { formatComparison } = useReportFormat();
  return <Tag label={formatComparison(comparison)} {...APPEARANCES[comparison.delta.kind]} />;
}
