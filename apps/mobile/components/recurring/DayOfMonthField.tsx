import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { OptionGrid } from '@/components/ui/OptionGrid';
import { Sheet } from '@/components/ui/Sheet';

const SHORTEST_MONTH_LENGTH = 28;
const DAYS_OF_MONTH = Array.from({ length: 31 }, (_day, index) => index + 1);

interface DayOfMonthFieldProps {
  value: number;
  onChange: (dayOfMonth: number) => void;
}

export function DayOfMonthField({ value, onChange }: DayOfMonthFieldProps): ReactElement {
  const { t } = useTranslation('recurring');
  const [isOpen, setIsOpen] = useState(false);
  const label = t('editor.dayOfMonth');
  const options = DAYS_OF_MONTH.map((day) => ({
    value: day,
    label: t('schedule.day', { day }),
    content: <AppText maxFontSizeMultiplier={1.4}>{day}</AppText>,
  }));

  function selectDay(day: number): void {
    setIsOpen(false);
    onChange(day);
  }

  return (
    <View>
      <ListRow
        title={label}
        subtitle={value > SHORTEST_MONTH_LENGTH && t('editor.shortMonthHint')}
        value={String(value)}
        accessory="chevron"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <OptionGrid
          label={label}
          columnCount={7}
          options={options}
          value={value}
          onChange={selectDay}
        />
      </Sheet>
    </View>
  );
}
