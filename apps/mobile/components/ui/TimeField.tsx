import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';

import { parseTimeOfDay, useDateFormat } from '@/hooks/ui/use-date-format';
import { accents } from '@/theme/tokens';

import { IconTile } from './IconTile';
import { PickerRow } from './PickerRow';

interface TimeFieldProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { formatTime } = useDateFormat();
  return (
    <PickerRow
      mode="time"
      leading={<IconTile icon="clock" color={accents.blue} />}
      label={label}
      displayValue={formatTime(value)}
      value={parseTimeOfDay(value)}
      onChange={(date) => onChange(lightFormat(date, 'HH:mm'))}
    />
  );
}
