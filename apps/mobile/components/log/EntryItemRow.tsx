import { MAX_ITEM_LABEL_LENGTH } from '@tallypaw/domain/documents/entry';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryPicker } from '@/components/category/CategoryPicker';
import { CategoryTile } from '@/components/category/CategoryTile';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { RowSeparator } from '@/components/ui/RowSeparator';
import { Touchable } from '@/components/ui/Touchable';
import { useCategories } from '@/hooks/account/use-account';
import type { EntryFormControl } from '@/hooks/log/use-entry-form';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface EntryItemRowProps {
  control: EntryFormControl;
  index: number;
  onRemove: () => void;
}

export function EntryItemRow({ control, index, onRemove }: EntryItemRowProps): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const { colors } = useTheme();
  const { formatAmountInput } = useMoneyFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [entryCategoryId, rate] = useWatch({ control, name: ['categoryId', 'rate'] });
  const label = useController({ control, name: `items.${index}.label` });
  const amount = useController({ control, name: `items.${index}.amountText` });
  const categoryId = useController({ control, name: `items.${index}.categoryId` });
  const effectiveCategoryId = categoryId.field.value ?? entryCategoryId;
  const category = useCategories().find(({ id }) => id === effectiveCategoryId);
  const number = index + 1;

  return (
    <View>
      <RowSeparator />
      <View style={styles.row}>
        <Touchable
          aria-label={t('items.category', { number, name: category?.name ?? t('common:choose') })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.category}
        >
          <CategoryTile category={category} />
        </Touchable>
        <AppTextInput
          aria-label={t('items.name', { number })}
          placeholder={t('items.namePlaceholder')}
          maxLength={MAX_ITEM_LABEL_LENGTH}
          value={label.field.value}
          onChangeText={label.field.onChange}
          style={styles.label}
        />
        <AppTextInput
          aria-label={t('items.amount', { number })}
          placeholder={formatAmountInput(0, rate.currency)}
          keyboardType="decimal-pad"
          returnKeyType="done"
          value={amount.field.value}
          onChangeText={amount.field.onChange}
          style={styles.amount}
        />
        <IconButton
          icon="minusCircle"
          variant="plain"
          color={colors.negative}
          label={t('items.remove', { number })}
          onPress={onRemove}
        />
      </View>
      <FieldError message={amount.fieldState.error?.message} />
      <CategoryPicker
        isVisible={isPickerOpen}
        selectedId={effectiveCategoryId}
        onSelect={({ id }) => categoryId.field.onChange(id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  category: { padding: spacing.xs, marginRight: spacing.sm },
  label: { flex: 3 },
  amount: { flex: 2, textAlign: 'right' },
});
