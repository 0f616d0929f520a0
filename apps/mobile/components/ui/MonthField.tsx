import type { YearMonth } from '@tallypaw/domain/calendar/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormat } from '@/hooks/ui/use-date-format';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { ListRow } from './ListRow';
import { MonthGrid } from './MonthGrid';
import { Sheet } from './Sheet';

interface MonthFieldProps {
  label: string;
  value: YearMonth | null;
  onChange: (month: YearMonth) => void;
  /** Shown for a null value, and on the button that calls `onClear`. */
  emptyLabel?: string;
  onClear?: () => void;
  error?: string;
}

export function MonthField({
  label,
  value,
  onChange,
  emptyLabel,
  onClear,
  error,
}: MonthFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const { formatMonth } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);

  function selectMonth(month: YearMonth): void {
    setIsOpen(false);
    onChange(month);
  }

  function clearMonth(): void {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <View>
      <ListRow
        title={label}
        value={value ? formatMonth(value) : (emptyLabel ?? t('choose'))}
        accessory="chevron"
        onPress={() => setIsOpen(true)}
      />
      <FieldError message={error} />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <MonthGrid value={value} onSelect={selectMonth} />
        {onClear && emptyLabel !== undefined && (
          <Button variant="secondary" label={emptyLabel} onPress={clearMonth} />
        )}
      </Sheet>
    </View>
  );
}
