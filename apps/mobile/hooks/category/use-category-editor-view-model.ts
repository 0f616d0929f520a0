import { zodResolver } from '@hookform/resolvers/zod';
import {
  type CategoryFormValues,
  createCategoryFormSchema,
} from '@tallypaw/domain/categories/category-form';
import type { Category } from '@tallypaw/domain/documents/category';
import { getChangedFields } from '@tallypaw/domain/documents/changes';
import { useState } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountSession, useCategories } from '@/hooks/account/use-account';
import { type EditorStatus, useEditorSave } from '@/hooks/ui/use-editor-save';
import { useToast } from '@/hooks/ui/use-toast';
import { accents } from '@/theme/tokens';

const NEW_CATEGORY_VALUES: CategoryFormValues = {
  name: '',
  icon: 'tag',
  color: accents.blue,
  isEssential: false,
};

interface CategoryEditorViewModel extends EditorStatus {
  control: Control<CategoryFormValues>;
  isNew: boolean;
  /** False for the last active category, since every entry needs one. */
  canArchive: boolean;
  saveCategory: () => void;
  archiveCategory: () => void;
}

export function useCategoryEditorViewModel(categoryId?: string): CategoryEditorViewModel {
  const { t } = useTranslation('categories');
  const session = useAccountSession();
  const categories = useCategories();
  const { showToast } = useToast();
  const [savedCategory] = useState(() => categories.find(({ id }) => id === categoryId));
  const otherCategories = categories.filter(({ id }) => id !== categoryId);
  const { name, icon, color, isEssential } = savedCategory ?? NEW_CATEGORY_VALUES;
  const { control, handleSubmit } = useForm({
    defaultValues: { name, icon, color, isEssential },
    resolver: zodResolver(
      createCategoryFormSchema(otherCategories, (error) => t(`errors.${error}`)),
    ),
  });
  const { isDirty } = useFormState({ control });
  const { saveAndClose, ...editorStatus } = useEditorSave(isDirty);

  function updateCategory({ id }: Category, changes: Partial<Category>): Promise<void> {
    return session.dispatch({ type: 'updateCategory', categoryId: id, changes });
  }

  function storeValues(values: CategoryFormValues): Promise<void> {
    if (savedCategory)
      return updateCategory(savedCategory, getChangedFields(savedCategory, values));
    const sortOrder = Math.max(...categories.map((category) => category.sortOrder)) + 1;
    const category = { ...values, id: session.services.createId(), sortOrder, isArchived: false };
    return session.dispatch({ type: 'createCategory', category });
  }

  async function archiveCategory(): Promise<void> {
    if (savedCategory === undefined) return;
    await updateCategory(savedCategory, { isArchived: true });
    showToast({
      message: t('archivedToast', { name }),
      onUndo: () => updateCategory(savedCategory, { isArchived: false }),
    });
  }

  return {
    ...editorStatus,
    control,
    isNew: savedCategory === undefined,
    canArchive: otherCategories.some(({ isArchived }) => !isArchived),
    saveCategory: handleSubmit((values) => saveAndClose(() => storeValues(values))),
    archiveCategory: () => void saveAndClose(archiveCategory),
  };
}
