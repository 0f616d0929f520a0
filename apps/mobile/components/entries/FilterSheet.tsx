import type { Category } from '@tallypaw/domain/documents/category';
import { PAYMENT_METHODS } from '@tallypaw/domain/documents/entry';
import {
  EMPTY_ENTRY_FILTER,
  type EntryFilter,
  isFilterActive,
  toggleValue,
} from '@tallypaw/domain/entries/entry-filter';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { getCategoryIconName } from '@/components/ui/icon-names';
import { Sheet } from '@/components/ui/Sheet';

import { ChipGroup } from './ChipGroup';
import { RangeFilterFields } from './RangeFilterFields';

interface FilterSheetProps {
  initialFilter: EntryFilter;
  /** Archived categories are offered too, since they stay in history. */
  categories: readonly Category[];
  onApply: (filter: EntryFilter) => void;
  onClose: () => void;
}

/** Visible for as long as it is mounted. */
export function FilterSheet({
  initialFilter,
  categories,
  onApply,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['entries', 'common']);
  const [filter, setFilter] = useState(initialFilter);
  const { range, paymentMethods, categoryIds } = filter;
  const isRangeReversed = range !== null && range.end < range.start;

  return (
    <Sheet
      isVisible
      title={t('filter.title')}
      onClose={onClose}
      action={
        <Button
          variant="plain"
          size="small"
          label={t('filter.reset')}
          isDisabled={!isFilterActive(filter)}
          onPress={() => setFilter(EMPTY_ENTRY_FILTER)}
        />
      }
      footer={
        <Button
          label={t('filter.apply')}
          isDisabled={isRangeReversed}
          onPress={() => onApply(filter)}
        />
      }
    >
      <RangeFilterFields
        value={range}
        onChange={(newRange) => setFilter({ ...filter, range: newRange })}
        error={isRangeReversed ? t('filter.endBeforeStart') : undefined}
      />
      <ChipGroup title={t('filter.paymentMethods')}>
        {PAYMENT_METHODS.map((method) => (
          <Chip
            key={method}
            label={t(`common:paymentMethod.${method}`)}
            isSelected={paymentMethods.includes(method)}
            onPress={() =>
              setFilter({ ...filter, paymentMethods: toggleValue(paymentMethods, method) })
            }
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('filter.categories')}>
        {categories.map(({ id, name, icon, color }) => (
          <Chip
            key={id}
            label={name}
            icon={getCategoryIconName(icon)}
            iconColor={color}
            isSelected={categoryIds.includes(id)}
            onPress={() => setFilter({ ...filter, categoryIds: toggleValue(categoryIds, id) })}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
