import { z } from 'zod';

import { categorySchema } from '../documents/category';
import { mergeChanges } from '../documents/changes';
import type { DocumentWrite } from '../documents/collections';
import { documentIdSchema } from '../documents/document-id';
import { defineMutation, getLiveDocument, NO_CHANGES } from './handler';

export const createCategory = defineMutation({
  schema: z.object({ category: categorySchema }),
  getReadKeys: () => [],
  apply: ({ category }) => ({
    profileChanges: {},
    writes: [{ collection: 'categories', document: category }],
  }),
});

export const updateCategory = defineMutation({
  schema: z.object({
    categoryId: documentIdSchema,
    changes: categorySchema.omit({ id: true }).partial(),
  }),
  getReadKeys: ({ categoryId }) => [{ collection: 'categories', id: categoryId }],
  apply({ categoryId, changes }, reader) {
    const category = getLiveDocument(reader, 'categories', categoryId);
    if (category === undefined) return NO_CHANGES;
    const document = mergeChanges(category, changes);
    return { profileChanges: {}, writes: [{ collection: 'categories', document }] };
  },
});

/** Sets each category's `sortOrder` to its index in `categoryIds`. */
export const reorderCategories = defineMutation({
  schema: z.object({ categoryIds: z.array(documentIdSchema) }),
  getReadKeys: ({ categoryIds }) => categoryIds.map((id) => ({ collection: 'categories', id })),
  apply: ({ categoryIds }, reader) => ({
    profileChanges: {},
    writes: categoryIds.flatMap((id, sortOrder): DocumentWrite[] => {
      const category = getLiveDocument(reader, 'categories', id);
      if (category === undefined || category.sortOrder === sortOrder) return [];
      return [{ collection: 'categories', document: { ...category, sortOrder } }];
    }),
  }),
});
