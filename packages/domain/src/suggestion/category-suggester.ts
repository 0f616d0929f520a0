import type { Category, CategoryKey } from '../documents/category';
import { getBuiltInTable } from './built-in-category';
import type { CategorizedText } from './history';
import { getMerchantTerm, isSignificantWord } from './merchant-key';
import { findBestTerm, TermPriority, TermTable } from './term-table';
import { pluralizeTerm, splitWords } from './words';

type CategoryOption = Pick<Category, 'id' | 'name' | 'isArchived'>;

interface SuggesterSources {
  categories: readonly CategoryOption[];
  /** Newest first, so that the latest correction wins. */
  history?: readonly CategorizedText[];
}

/**
 * Returns the id of an unarchived category for a merchant, note or item label, or null. `defaultKey`
 * replaces the keyword lookup when a function has already chosen from more context than `text`.
 */
export type CategorySuggester = (text: string, defaultKey?: CategoryKey | null) => string | null;

function buildNameTable(categories: readonly CategoryOption[]): TermTable {
  const table = new TermTable();
  // The built-in table already ranks the default names, so that "TFL TRAVEL CH" is not Travel.
  const namedCategories = categories.filter(({ id, name }) => name.toLowerCase() !== id);
  for (const { id, name } of namedCategories) {
    const term = { categoryId: id, priority: TermPriority.categoryName };
    for (const part of [name, ...name.split(/[&,/]| and /)]) {
      const text = splitWords(part).join(' ');
      table.add(text, term);
      table.add(text.endsWith('s') ? text.slice(0, -1) : pluralizeTerm(text), term);
    }
  }
  return table;
}

function buildSuggester({ categories, history = [] }: SuggesterSources): CategorySuggester {
  const activeCategories = categories.filter((category) => !category.isArchived);
  const activeIds = new Set(activeCategories.map((category) => category.id));
  const nameTable = buildNameTable(activeCategories);
  const builtInTable: TermTable = getBuiltInTable();
  const categoryIdByText = new Map<string, string>();
  const seenMerchants = new Set<string>();
  const corrections = new TermTable();

  function findCategory(
    words: readonly string[],
    tables: TermTable[],
    defaultKey?: CategoryKey | null,
  ): string | null {
    const term = findBestTerm(words, tables);
    if (term?.priority === TermPriority.correction) return term.categoryId;
    return findBestTerm(words, [nameTable])?.categoryId ?? defaultKey ?? term?.categoryId ?? null;
  }

  for (const { text, categoryId } of history) {
    const words = splitWords(text);
    const key = words.filter(isSignificantWord).join(' ');
    if (key === '' || categoryIdByText.has(key) || !activeIds.has(categoryId)) continue;
    categoryIdByText.set(key, categoryId);

    const merchant = getMerchantTerm(words);
    if (seenMerchants.has(merchant)) continue;
    seenMerchants.add(merchant);
    // Only a correction applies to longer texts: accepting Groceries for Costco must not change
    // "gas at Costco".
    if (findCategory(words, [builtInTable]) !== categoryId) {
      corrections.add(merchant, { categoryId, priority: TermPriority.correction });
    }
  }

  return (text, defaultKey) => {
    const words = splitWords(text);
    const categoryId =
      categoryIdByText.get(words.filter(isSignificantWord).join(' ')) ??
      findCategory(words, [corrections, builtInTable], defaultKey);
    return categoryId !== null && activeIds.has(categoryId) ? categoryId : null;
  };
}

/**
 * Creates the category suggester for chat, voice, receipts and imports: the user's history,
 * then their category names, then keywords and brands. Its tables are built on the first call.
 */
export function createCategorySuggester(sources: SuggesterSources): CategorySuggester {
  let suggestCategory: CategorySuggester | undefined;
  return (text, defaultKey) => {
    suggestCategory ??= buildSuggester(sources);
    return suggestCategory(text, defaultKey);
  };
}
