import type { Receipt } from './receipt';

/** Returns the text for the category suggestion: chicken is dining in a restaurant only. */
export function getSuggestionText(
  label: string,
  { merchant, isRestaurant }: Pick<Receipt, 'merchant' | 'isRestaurant'>,
): string {
  return [label, isRestaurant ? 'restaurant' : merchant].join(' ');
}

/** Returns the category with the largest sum of amounts, or null when no item has one. */
export function findDominantCategory(
  items: { categoryId: string | null; amount: number }[],
): string | null {
  const sumByCategory = new Map<string, number>();
  for (const { categoryId, amount } of items) {
    if (categoryId) sumByCategory.set(categoryId, (sumByCategory.get(categoryId) ?? 0) + amount);
  }
  return [...sumByCategory].sort((first, second) => second[1] - first[1])[0]?.[0] ?? null;
}
