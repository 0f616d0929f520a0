import { getMonthOf, type IsoDate } from '@tallypaw/domain/calendar/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LimitRow } from '@/components/budget/LimitRow';
import { ListSection } from '@/components/ui/ListSection';
import type { BudgetLine } from '@/hooks/log/use-saved-view-model';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { accents } from '@/theme/tokens';

interface SavedBudgetLineProps extends BudgetLine {
  /** The entry's date. */
  date: IsoDate;
}

export function SavedBudgetLine({
  limit,
  category,
  currency,
  date,
}: SavedBudgetLineProps): ReactElement {
  const { t } = useTranslation('log');
  const { formatMonthName } = useDateFormat();
  const label = category ?? {
    id: 'overall',
    name: t('saved.overallLimit', { month: formatMonthName(getMonthOf(date)) }),
    icon: 'bank',
    color: accents.blue,
  };
  const name =
    limit.scope === 'household' ? t('saved.householdLimit', { name: label.name }) : label.name;
  return (
    <ListSection>
      <LimitRow category={{ ...label, name }} status={limit} currency={currency} isAmountLabeled />
    </ListSection>
  );
}
