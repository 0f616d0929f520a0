import { useNavigation } from '@react-navigation/native';
import type { Category } from '@tallypaw/domain/documents/category';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAccountSession, useCategories } from '@/hooks/account/use-account';
import { useReportedSave } from '@/hooks/ui/use-reported-save';

interface CategoriesViewModel {
  activeCategories: Category[];
  archivedCategories: Category[];
  /** Changes after a failed move, when the list must drop the order that it was dragged into. */
  listKey: number;
  addCategory: () => void;
  editCategory: (category: Category) => void;
  moveCategory: (fromIndex: number, toIndex: number) => Promise<void>;
  restoreCategory: (category: Category) => void;
}

export function useCategoriesViewModel(): CategoriesViewModel {
  const { t } = useTranslation('categories');
  const navigation = useNavigation();
  const session = useAccountSession();
  const categories = useCategories();
  const runSave = useReportedSave();
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const activeCategories = categories.filter(({ isArchived }) => !isArchived);
  const archivedCategories = categories.filter(({ isArchived }) => isArchived);

  async function moveCategory(fromIndex: number, toIndex: number): Promise<void> {
    const movedCategory = activeCategories[fromIndex];
    if (movedCategory === undefined || fromIndex === toIndex) return;
    const orderedCategories = activeCategories.filter((category) => category !== movedCategory);
    orderedCategories.splice(toIndex, 0, movedCategory);
    const categoryIds = [...orderedCategories, ...archivedCategories].map(({ id }) => id);

    if (await runSave(() => session.dispatch({ type: 'reorderCategories', categoryIds }))) {
      const total = activeCategories.length;
      const message = t('moved', { name: movedCategory.name, position: toIndex + 1, total });
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      setFailedMoveCount(failedMoveCount + 1);
    }
  }

  return {
    activeCategories,
    archivedCategories,
    listKey: failedMoveCount,
    addCategory: () => navigation.navigate('CategoryEditor', {}),
    editCategory: ({ id }) => navigation.navigate('CategoryEditor', { categoryId: id }),
    moveCategory,
    restoreCategory: ({ id }) =>
      void runSave(() =>
        session.dispatch({
          type: 'updateCategory',
          categoryId: id,
          changes: { isArchived: false },
        }),
      ),
  };
}
