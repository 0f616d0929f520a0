import { z } from 'zod';

import { createUserTextSchema } from '../text/mask-card-numbers';
import { documentIdSchema } from './document-id';

export const MAX_CATEGORY_NAME_LENGTH = 40;

/** A default category's id is its key. A custom category's id is a UUID. */
export const CATEGORY_KEYS = [
  'groceries',
  'dining',
  'transport',
  'housing',
  'utilities',
  'health',
  'shopping',
  'fun',
  'subscriptions',
  'travel',
  'education',
  'other',
] as const;
export const categoryKeySchema = z.enum(CATEGORY_KEYS);
export type CategoryKey = z.infer<typeof categoryKeySchema>;

export const hexColorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

export const categorySchema = z.object({
  id: documentIdSchema,
  name: createUserTextSchema(MAX_CATEGORY_NAME_LENGTH).min(1),
  /** A name in the app's icon table. A default category starts with its key. */
  icon: z.string().min(1).max(40),
  color: hexColorSchema,
  isEssential: z.boolean(),
  sortOrder: z.int().nonnegative(),
  isArchived: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

/** What household members see of a custom category. It is stored inside the shared row. */
export const categoryLabelSchema = categorySchema.pick({
  id: true,
  name: true,
  icon: true,
  color: true,
});
export type CategoryLabel = z.infer<typeof categoryLabelSchema>;

const DEFAULT_CATEGORY_FIELDS: Record<
  CategoryKey,
  Pick<Category, 'name' | 'color' | 'isEssential'>
> = {
  groceries: { name: 'Groceries', color: '#2FA866', isEssential: true },
  dining: { name: 'Dining', color: '#F2802E', isEssential: false },
  transport: { name: 'Transport', color: '#2F8CF0', isEssential: true },
  housing: { name: 'Housing', color: '#7A6CF0', isEssential: true },
  utilities: { name: 'Utilities', color: '#D9A106', isEssential: true },
  health: { name: 'Health', color: '#F0507A', isEssential: true },
  shopping: { name: 'Shopping', color: '#C45BE0', isEssential: false },
  fun: { name: 'Fun', color: '#14AFB5', isEssential: false },
  subscriptions: { name: 'Subscriptions', color: '#5C7CFA', isEssential: false },
  travel: { name: 'Travel', color: '#1BA3D6', isEssential: false },
  education: { name: 'Education', color: '#A9774B', isEssential: true },
  other: { name: 'Other', color: '#8A8A93', isEssential: false },
};

export const DEFAULT_CATEGORIES: readonly Category[] = CATEGORY_KEYS.map((key, index) => ({
  id: key,
  icon: key,
  sortOrder: index,
  isArchived: false,
  ...DEFAULT_CATEGORY_FIELDS[key],
}));

export function isCategoryKey(categoryId: string): categoryId is CategoryKey {
  return (CATEGORY_KEYS as readonly string[]).includes(categoryId);
}

/** Returns one label for each custom category in `categoryIds`, preferring the later source. */
export function selectCategoryLabels(
  sources: readonly CategoryLabel[],
  categoryIds: readonly string[],
): CategoryLabel[] {
  const labels = sources
    .filter(({ id }) => categoryIds.includes(id) && !isCategoryKey(id))
    .map(({ id, name, icon, color }) => [id, { id, name, icon, color }] as const);
  return [...new Map(labels).values()];
}
