import type { Category } from '../documents/category';
import { getBuiltInTable } from './built-in-category';
import { findBestTerm, TermPriority, TermTable } from './term-table';
import { pluralizeTerm, splitWords } from './words';

type CategoryOption = Pick<Category, 'id' | 'name' | 'isArchived'>;

/** A note, description or item label, and the category that the user left it in. */
export interface CategorizedText {
  text: string;
  categoryId: string;
}

interface SuggesterSources {
  categories: readonly CategoryOption[];
  /** Newest first, so that the latest correction wins. */
  history?: readonly CategorizedText[];
}

/** Returns the id of an unarchived category for a merchant, note or item label, or null. */
export type CategorySuggester = (text: string) => string | null;

/** Prepositions, and the words that banks and payment processors put around a merchant's name. */
const FILLER_WORDS = new Set(
  `a an at for from in my of on to with ach card checkcard com contactless dd debit direct inc llc
   ltd payment paypal pos pp purchase recurring sp sq sumup tst visa www zettle`.split(/\s+/),
);

const MERCHANT_WORD_COUNT = 2;

function isSignificantWord(word: string): boolean {
  return !FILLER_WORDS.has(word) && !/\d/.test(word);
}

/** Returns the leading name in `words`, without the branch number and town that banks append. */
function getMerchantTerm(words: readonly string[]): string {
  const termWords: string[] = [];
  let significantCount = 0;
  for (const word of words.slice(words.findIndex(isSignificantWord))) {
    if (significantCount === MERCHANT_WORD_COUNT || /\d/.test(word)) break;
    termWords.push(word);
    if (isSignificantWord(word)) significantCount += 1;
  }
  return termWords.join(' ');
}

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

  function findCategory(words: readonly string[], tables: TermTable[]): string | null {
    const term = findBestTerm(words, tables);
    if (term?.priority === TermPriority.correction) return term.categoryId;
    return (findBestTerm(words, [nameTable]) ?? term)?.categoryId ?? null;
  }

  for (const { text, categoryId } of history) {
    const words = splitWords(text);
    const key = words.filter(isSignificantWord).join(' ');
    if (key === '' || categoryIdByText.has(key) || !activeIds.has(categoryId)) continue;
    categoryIdByText.set(key, categoryId);

    const merchant = getMerchantTerm(words);
    if (seenMerchants.has(merchant)) continue;
    seenMerchants.add(merchant);
    // Only a correction spreads to other texts: filing Costco under Groceries says nothing about
    // "gas at Costco".
    if (findCategory(words, [builtInTable]) !== categoryId) {
      corrections.add(merchant, { categoryId, priority: TermPriority.correction });
    }
  }

  return (text) => {
    const words = splitWords(text);
    const categoryId =
      categoryIdByText.get(words.filter(isSignificantWord).join(' ')) ??
      findCategory(words, [corrections, builtInTable]);
    return categoryId !== null && activeIds.has(categoryId) ? categoryId : null;
  };
}

/**
 * Creates the one category suggestion for chat, voice, receipts and imports: the user's history,
 * then their category names, then keywords and brands. Its tables are built on the first call.
 */
export function createCategorySuggester(sources: SuggesterSources): CategorySuggester {
  let suggestCategory: CategorySuggester | undefined;
  return (text) => {
    suggestCategory ??= buildSuggester(sources);
    return suggestCategory(text);
  };
}
