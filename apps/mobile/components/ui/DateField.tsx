import { formatIsoDate, type IsoDate, parseIsoDate } from '@tallypaw/domain/calendar/dates';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';

import { useDateFormat } from '@/hooks/ui/use-date-format';

import { PickerRow } from './PickerRow';

interface DateFieldProps {
  label: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  error?: string;
}

export function DateField({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  error,
}: DateFieldProps): ReactElement {
  const { formatDate } = useDateFormat();
  return (
    <PickerRow
      mode="date"
      label={label}
      displayValue={formatDate(value)}
      value={parseIsoDate(value)}
      minimumDate={minimumDate ? startOfDay(parseIsoDate(minimumDate)) : undefined}
      maximumDate={maximumDate ? endOfDay(parseIsoDate(maximumDate)) : undefined}
      onChange={(date) => onChange(formatIsoDate(date))}
      error={error}
    />
  );
}
