import type { CategoryLabel } from '@tallypaw/domain/documents/category';
import { useTranslation } from 'react-i18next';

import { accents } from '@/theme/tokens';

export type GetCategory = (categoryId: string) => CategoryLabel;

/** Returns a lookup that gives an unknown id a neutral label, so its spending is still shown. */
export function useCategoryLookup(categories: readonly CategoryLabel[]): GetCategory {
  const { t } = useTranslation('common');
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  return (id) =>
    categoriesById.get(id) ?? { id, name: t('category.unknown'), icon: 'tag', color: accents.gray };
}
