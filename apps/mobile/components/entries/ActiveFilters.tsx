import type { Category } from '@tallypaw/domain/documents/category';
import { type EntryFilter, toggleValue } from '@tallypaw/domain/entries/entry-filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useRangeLabel } from '@/hooks/entries/use-range-label';
import { spacing } from '@/theme/tokens';

interface ActiveFiltersProps {
  filter: EntryFilter;
  categories: readonly Category[];
  onChange: (filter: EntryFilter) => void;
}

/** One chip for each restriction in `filter`. Pressing a chip removes its restriction. */
export function ActiveFilters({
  filter,
  categories,
  onChange,
}: ActiveFiltersProps): ReactElement | null {
  const { t } = useTranslation(['entries', 'common']);
  const formatRange = useRangeLabel();
  const { range, paymentMethods, categoryIds } = filter;
  const chips = [
    ...(range ? [{ key: 'range', label: formatRange(range), changes: { range: null } }] : []),
    ...paymentMethods.map((method) => ({
      key: `method-${method}`,
      label: t(`common:paymentMethod.${method}`),
      changes: { paymentMethods: toggleValue(paymentMethods, method) },
    })),
    ...categoryIds.map((categoryId) => ({
      key: `category-${categoryId}`,
      label: categories.find(({ id }) => id === categoryId)?.name ?? t('common:category.unknown'),
      changes: { categoryIds: toggleValue(categoryIds, categoryId) },
    })),
  ];
  if (chips.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {chips.map(({ key, label, changes }) => (
        <Chip
          key={key}
          label={label}
          aria-label={t('filter.remove', { label })}
          trailingIcon="close"
          onPress={() => onChange({ ...filter, ...changes })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
