import type { YearMonth } from '@tallypaw/domain/calendar/dates';
import { listUngeneratedDates } from '@tallypaw/domain/recurring/schedule';
import { getNextDueDate } from '@tallypaw/domain/recurring/upcoming-payments';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/ListSection';
import { MonthField } from '@/components/ui/MonthField';
import { useToday } from '@/hooks/account/use-account';
import type { RecurringFormControl } from '@/hooks/recurring/use-recurring-editor-view-model';
import { useDateFormat } from '@/hooks/ui/use-date-format';

import { DayOfMonthField } from './DayOfMonthField';

interface RuleScheduleFieldsProps {
  control: RecurringFormControl;
  lastGeneratedMonth: YearMonth | null;
  onMonthChange: () => void;
}

/** The day and months of a rule, with a sentence that says what saving them will log. */
export function RuleScheduleFields({
  control,
  lastGeneratedMonth,
  onMonthChange,
}: RuleScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('recurring');
  const today = useToday();
  const { formatDate } = useDateFormat();
  const dayOfMonth = useController({ control, name: 'dayOfMonth' });
  const startMonth = useController({ control, name: 'startMonth' });
  const endMonth = useController({ control, name: 'endMonth' });

  function changeMonth(
    { field }: typeof startMonth | typeof endMonth,
    month: YearMonth | null,
  ): void {
    field.onChange(month);
    onMonthChange();
  }

  function describeOutcome(): string {
    const schedule = {
      dayOfMonth: dayOfMonth.field.value,
      startMonth: startMonth.field.value,
      endMonth: endMonth.field.value,
      lastGeneratedMonth,
    };
    const nextDate = getNextDueDate(schedule);
    if (nextDate === null) return t('editor.noPayments');
    const date = formatDate(nextDate);
    const count = listUngeneratedDates(schedule, today).length;
    return count > 0
      ? t('editor.pastPayments', { count, date })
      : t('editor.nextPayment', { date });
  }

  return (
    <ListSection title={t('editor.schedule')} footer={describeOutcome()}>
      <DayOfMonthField value={dayOfMonth.field.value} onChange={dayOfMonth.field.onChange} />
      <MonthField
        label={t('editor.startMonth')}
        value={startMonth.field.value}
        onChange={(month) => changeMonth(startMonth, month)}
        error={startMonth.fieldState.error?.message}
      />
      <MonthField
        label={t('editor.endMonth')}
        value={endMonth.field.value}
        emptyLabel={t('editor.noEnd')}
        onChange={(month) => changeMonth(endMonth, month)}
        onClear={() => changeMonth(endMonth, null)}
        error={endMonth.fieldState.error?.message}
      />
    </ListSection>
  );
}
