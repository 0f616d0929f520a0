import { z } from 'zod';

import { categorySchema, MAX_CATEGORY_NAME_LENGTH, type Category } from '../documents/category';
import { foldText } from '../text/fold-text';
import { createUserTextSchema } from '../text/mask-card-numbers';

type CategoryFormError = 'nameRequired' | 'nameTaken' | 'nameArchived';

export type CategoryFormValues = Pick<Category, 'name' | 'icon' | 'color' | 'isEssential'>;

function findNameError(
  name: string,
  otherCategories: readonly Category[],
): CategoryFormError | null {
  if (name === '') return 'nameRequired';
  const duplicate = otherCategories.find((category) => foldText(category.name) === foldText(name));
  if (duplicate === undefined) return null;
  return duplicate.isArchived ? 'nameArchived' : 'nameTaken';
}

/** Returns the editor's schema. A name must differ from those of `otherCategories`. */
export function createCategoryFormSchema(
  otherCategories: readonly Category[],
  formatError: (error: CategoryFormError) => string,
): z.ZodType<CategoryFormValues, CategoryFormValues> {
  return categorySchema.pick({ icon: true, color: true, isEssential: true }).extend({
    name: createUserTextSchema(MAX_CATEGORY_NAME_LENGTH).superRefine((name, context) => {
      const error = findNameError(name, otherCategories);
      if (error !== null) context.addIssue({ code: 'custom', message: formatError(error) });
    }),
  });
}
