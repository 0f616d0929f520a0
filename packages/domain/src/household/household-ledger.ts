import type { Budget } from '../documents/budget';
import type { Category, CategoryLabel } from '../documents/category';
import { compareEntries, type Entry } from '../documents/entry';
import type { Ledger } from '../spending/ledger';

/** The household's rows that belong to other members. */
export type PartnerRows = Pick<Ledger, 'entriesByMonth' | 'budgets'>;

interface MergedCategories {
  categories: Category[];
  getMergedId: (categoryId: string) => string;
}

/**
 * Default categories merge by key, which is their id. Another member's custom category merges with
 * any category of the same name. The first of `labels` for an id is the one that is used.
 */
function mergeCategories(
  ownCategories: readonly Category[],
  labels: readonly CategoryLabel[],
): MergedCategories {
  const categories = [...ownCategories];
  const mergedIds = new Map(categories.map(({ id }) => [id, id]));
  const idsByName = new Map(categories.map(({ id, name }) => [name.toLowerCase(), id]));
  for (const label of labels) {
    if (mergedIds.has(label.id)) continue;
    const name = label.name.toLowerCase();
    const sameNameId = idsByName.get(name);
    mergedIds.set(label.id, sameNameId ?? label.id);
    if (sameNameId !== undefined) continue;
    idsByName.set(name, label.id);
    const sortOrder = categories.length;
    categories.push({ ...label, sortOrder, isEssential: false, isArchived: false });
  }
  return { categories, getMergedId: (categoryId) => mergedIds.get(categoryId) ?? 'other' };
}

function remapEntry(entry: Entry, { getMergedId }: MergedCategories): Entry {
  return {
    ...entry,
    categoryId: getMergedId(entry.categoryId),
    items: entry.items.map((item) => ({ ...item, categoryId: getMergedId(item.categoryId) })),
  };
}

function remapBudget(budget: Budget, { getMergedId }: MergedCategories): Budget {
  const categoryLimits: Budget['categoryLimits'] = {};
  for (const [categoryId, limitMinor] of Object.entries(budget.categoryLimits)) {
    const mergedId = getMergedId(categoryId);
    categoryLimits[mergedId] = (categoryLimits[mergedId] ?? 0) + limitMinor;
  }
  return { ...budget, categoryLimits };
}

/**
 * Combines the user's rows that are shared with `householdId` and the other members' rows, for the
 * months present in `partnerRows`. `ownRows.budgets` must hold only the household's budgets.
 */
export function buildHouseholdLedger(
  householdId: string,
  ownRows: Ledger,
  partnerRows: PartnerRows,
): Ledger {
  const budgets = [...ownRows.budgets, ...partnerRows.budgets];
  const newestPartnerEntries = Object.values(partnerRows.entriesByMonth)
    .flat()
    .sort(compareEntries);
  const labels = [...newestPartnerEntries, ...budgets].flatMap((row) => row.categoryLabels);
  const merged = mergeCategories(ownRows.categories, labels);

  const monthEntries = Object.entries(partnerRows.entriesByMonth).map(([month, partnerEntries]) => {
    const ownEntries = ownRows.entriesByMonth[month] ?? [];
    const entries = [
      ...ownEntries.filter((entry) => entry.householdId === householdId),
      ...partnerEntries.map((entry) => remapEntry(entry, merged)),
    ];
    return [month, entries.sort(compareEntries)] as const;
  });
  return {
    entriesByMonth: Object.fromEntries(monthEntries),
    categories: merged.categories,
    budgets: budgets.map((budget) => remapBudget(budget, merged)),
  };
}
