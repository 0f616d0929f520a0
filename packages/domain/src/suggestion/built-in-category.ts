import { CATEGORY_KEYS, type CategoryKey } from '../documents/category';
import { findBestTerm, TermPriority, TermTable } from './term-table';
import BRANDS from './vocabulary/brands.json';
import { FOOD_AND_DRINK } from './vocabulary/food';
import { HINTS } from './vocabulary/hints';
import { GENERAL_RETAILERS, MERCHANTS } from './vocabulary/merchants';
import { PRODUCTS } from './vocabulary/products';
import type { Vocabulary } from './vocabulary/vocabulary';
import { pluralizeTerm, splitWords } from './words';

const KEYWORDS_BY_PRIORITY: [Vocabulary, number][] = [
  [PRODUCTS, TermPriority.product],
  [MERCHANTS, TermPriority.merchant],
  [FOOD_AND_DRINK, TermPriority.foodOrDrink],
  [GENERAL_RETAILERS, TermPriority.generalRetailer],
  [HINTS, TermPriority.hint],
];

function listTerms(vocabulary: Vocabulary, categoryKey: CategoryKey): string[] {
  return (
    vocabulary[categoryKey]?.trim().replaceAll(/\s+/g, ',').replaceAll('-', ' ').split(',') ?? []
  );
}

function buildTable(): TermTable<CategoryKey> {
  const table = new TermTable<CategoryKey>();
  for (const [vocabulary, priority] of KEYWORDS_BY_PRIORITY) {
    for (const categoryId of CATEGORY_KEYS) {
      for (const text of listTerms(vocabulary, categoryId)) {
        table.add(text, { categoryId, priority });
        table.add(pluralizeTerm(text), { categoryId, priority });
      }
    }
  }
  for (const categoryId of CATEGORY_KEYS) {
    const oneWordBrand = { categoryId, priority: TermPriority.generalRetailer };
    const multiWordBrand = { categoryId, priority: TermPriority.merchant };
    for (const text of listTerms(BRANDS.vocabulary, categoryId)) {
      table.add(text, text.includes(' ') ? multiWordBrand : oneWordBrand);
    }
  }
  return table;
}

let builtInTable: TermTable<CategoryKey> | undefined;

/** Returns the keyword and brand table, building it on first use to keep it out of start-up. */
export function getBuiltInTable(): TermTable<CategoryKey> {
  builtInTable ??= buildTable();
  return builtInTable;
}

/** Suggests a default category from keywords and brands alone, without user data. */
export function findBuiltInCategory(text: string): CategoryKey | null {
  return findBestTerm(splitWords(text), [getBuiltInTable()])?.categoryId ?? null;
}

/** Returns whether the lower-case `word` names something that is bought rather than a merchant. */
export function isPurchasableWord(word: string): boolean {
  const priority = getBuiltInTable().match([word], 0)?.term.priority;
  return (
    priority !== undefined &&
    priority !== TermPriority.merchant &&
    priority !== TermPriority.generalRetailer
  );
}
