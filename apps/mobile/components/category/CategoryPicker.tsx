import type { Category } from '@tallypaw/domain/documents/category';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { useCategories } from '@/hooks/account/use-account';
import { spacing } from '@/theme/tokens';

import { CategoryGrid } from './CategoryGrid';

interface CategoryPickerProps {
  isVisible: boolean;
  selectedId?: string | null;
  onSelect: (category: Category) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
  /** Drawn above the grid. */
  children?: ReactNode;
}

export function CategoryPicker({
  isVisible,
  selectedId,
  onSelect,
  onClose,
  children,
}: CategoryPickerProps): ReactElement {
  const { t } = useTranslation('common');
  const categories = useCategories();

  function selectCategory(category: Category): void {
    onSelect(category);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t('category.choose')} onClose={onClose}>
      {children}
      <Card style={styles.card}>
        <CategoryGrid categories={categories} selectedId={selectedId} onSelect={selectCategory} />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
