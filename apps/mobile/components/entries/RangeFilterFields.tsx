import { type DateRange, getTrailingRange } from '@tallypaw/domain/calendar/dates';
import {
  findRangePreset,
  getPresetRange,
  RANGE_PRESETS,
} from '@tallypaw/domain/calendar/range-presets';
import { EARLIEST_ENTRY_DATE } from '@tallypaw/domain/documents/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { ListSection } from '@/components/ui/ListSection';
import { useToday } from '@/hooks/account/use-account';

import { ChipGroup } from './ChipGroup';

const INITIAL_CUSTOM_DAY_COUNT = 6;

interface RangeFilterFieldsProps {
  value: DateRange | null;
  onChange: (range: DateRange | null) => void;
  error?: string;
}

export function RangeFilterFields({
  value,
  onChange,
  error,
}: RangeFilterFieldsProps): ReactElement {
  const { t } = useTranslation('entries');
  const today = useToday();
  const selectedPreset = value === null ? null : (findRangePreset(value, today) ?? 'custom');
  const options = [
    ...RANGE_PRESETS.map((preset) => ({ preset, range: getPresetRange(preset, today) })),
    { preset: 'custom' as const, range: getTrailingRange(today, INITIAL_CUSTOM_DAY_COUNT) },
  ];
  return (
    <>
      <ChipGroup title={t('filter.dates')}>
        {options.map(({ preset, range }) => (
          <Chip
            key={preset}
            label={t(`filter.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(preset === selectedPreset ? null : range)}
          />
        ))}
      </ChipGroup>
      {value !== null && (
        <ListSection>
          <DateField
            label={t('filter.start')}
            value={value.start}
            minimumDate={EARLIEST_ENTRY_DATE}
            onChange={(start) => onChange({ ...value, start })}
          />
          <DateField
            label={t('filter.end')}
            value={value.end}
            minimumDate={EARLIEST_ENTRY_DATE}
            onChange={(end) => onChange({ ...value, end })}
            error={error}
          />
        </ListSection>
      )}
    </>
  );
}
