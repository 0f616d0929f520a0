import { shiftMonth, type YearMonth } from '@tallypaw/domain/calendar/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/ui/use-date-format';

import { PeriodStepper } from './PeriodStepper';

interface MonthStepperProps {
  value: YearMonth;
  onChange: (month: YearMonth) => void;
  minimumMonth?: YearMonth;
  maximumMonth?: YearMonth;
}

export function MonthStepper({
  value,
  onChange,
  minimumMonth,
  maximumMonth,
}: MonthStepperProps): ReactElement {
  const { t } = useTranslation('common');
  const { formatMonth } = useDateFormat();
  const hasPrevious = minimumMonth === undefined || value > minimumMonth;
  const hasNext = maximumMonth === undefined || value < maximumMonth;
  return (
    <PeriodStepper
      title={formatMonth(value)}
      previousLabel={t('previousMonth')}
      nextLabel={t('nextMonth')}
      onPrevious={hasPrevious ? () => onChange(shiftMonth(value, -1)) : undefined}
      onNext={hasNext ? () => onChange(shiftMonth(value, 1)) : undefined}
    />
  );
}
