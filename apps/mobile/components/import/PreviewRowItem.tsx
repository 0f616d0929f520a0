import type { PreviewRow } from '@tallypaw/domain/statement/import-preview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryTile } from '@/components/category/CategoryTile';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import type { RowPosition } from '@/components/ui/row-position';
import { Touchable } from '@/components/ui/Touchable';
import { useCategories } from '@/hooks/account/use-account';
import { useImportLabels } from '@/hooks/import/use-import-labels';
import { sizes, spacing } from '@/theme/tokens';

const TILE_SIZE = 30;

interface PreviewRowItemProps {
  row: PreviewRow;
  position: RowPosition;
  onToggle: (row: PreviewRow) => void;
  onEditCategory: (row: PreviewRow) => void;
}

export function PreviewRowItem({
  row,
  position,
  onToggle,
  onEditCategory,
}: PreviewRowItemProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const categories = useCategories();
  const { formatRowDate, formatRowAmount } = useImportLabels();
  const getCategoryName = (categoryId: string): string =>
    categories.find(({ id }) => id === categoryId)?.name ?? t('common:category.unknown');

  const { duplicate } = row;
  const name = row.description || t('noDescription');
  const date = formatRowDate(row.date);
  const amount = formatRowAmount(row);
  const status = duplicate ? t(`preview.${duplicate.kind}`) : getCategoryName(row.categoryId);
  const matchedEntry =
    duplicate?.kind === 'possible'
      ? t('preview.matchedEntry', {
          name: duplicate.entry.note || getCategoryName(duplicate.entry.categoryId),
          date: formatRowDate(duplicate.entry.date),
        })
      : undefined;

  return (
    <ListRow
      title={name}
      subtitle={matchedEntry}
      value={amount}
      valueColor={row.isCredit ? 'positive' : 'text'}
      accessory="checkbox"
      isChecked={row.isChecked}
      position={position}
      onPress={() => onToggle(row)}
      aria-label={[name, amount, date, status, matchedEntry].filter(Boolean).join(', ')}
      // A screen reader treats the row as one element, so the nested button is also an action.
      accessibilityActions={[{ name: 'changeCategory', label: t('preview.changeCategory') }]}
      onAccessibilityAction={() => onEditCategory(row)}
      trailing={
        <Touchable
          aria-label={t('preview.changeCategoryOf', { name })}
          onPress={() => onEditCategory(row)}
          style={styles.categoryButton}
        >
          <CategoryTile
            category={categories.find(({ id }) => id === row.categoryId)}
            size={TILE_SIZE}
          />
        </Touchable>
      }
    >
      <AppText variant="secondary">
        {`${date} · `}
        <AppText
          variant="secondary"
          color={duplicate ? 'warning' : undefined}
          weight={duplicate ? 'semibold' : undefined}
        >
          {status}
        </AppText>
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  categoryButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.xs,
    marginRight: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
