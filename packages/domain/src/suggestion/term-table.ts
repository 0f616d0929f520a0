/** When several terms occur in one text, the one with the highest priority decides. */
export const TermPriority = {
  /** "store", "ticket", "bill". */
  hint: 1,
  /** Retailers that sell everything ("milk at Target"), and one-word brands that may be a town. */
  generalRetailer: 2,
  /** Takes the merchant's category: "wine at the restaurant", "pizza from Tesco". */
  foodOrDrink: 3,
  merchant: 4,
  /** Keeps its category wherever it is bought: "gas at Costco", "lunch at the hotel". */
  product: 5,
  categoryName: 6,
  correction: 7,
} as const;

const FOOD_CATEGORY_IDS = new Set(['groceries', 'dining']);
const TIME_PREPOSITIONS = new Set(['after', 'before', 'during']);
const PREPOSITIONS = new Set('after at before during for from in near on while'.split(' '));

interface Term<CategoryId extends string = string> {
  categoryId: CategoryId;
  priority: number;
}

interface TermMatch<CategoryId extends string> {
  term: Term<CategoryId>;
  startIndex: number;
  endIndex: number;
}

/** Terms of one or more words, as returned by `splitWords` and joined by spaces. */
export class TermTable<CategoryId extends string = string> {
  private readonly terms = new Map<string, Term<CategoryId>>();
  /** Every proper word prefix of a term, so that a lookup stops at the first unknown prefix. */
  private readonly prefixes = new Set<string>();

  /** Adds `text` unless it is already present. */
  add(text: string, term: Term<CategoryId>): void {
    if (this.terms.has(text)) return;
    this.terms.set(text, term);
    for (let index = text.indexOf(' '); index !== -1; index = text.indexOf(' ', index + 1)) {
      this.prefixes.add(text.slice(0, index));
    }
  }

  /** Returns the longest term that starts at `words[startIndex]`. */
  match(words: readonly string[], startIndex: number): TermMatch<CategoryId> | null {
    let longest: TermMatch<CategoryId> | null = null;
    let text = words[startIndex] ?? '';
    for (let endIndex = startIndex + 1; ; endIndex += 1) {
      const term = this.terms.get(text);
      if (term) longest = { term, startIndex, endIndex };
      if (endIndex >= words.length || !this.prefixes.has(text)) return longest;
      text = `${text} ${words[endIndex]}`;
    }
  }
}

function matchLongest<CategoryId extends string>(
  words: readonly string[],
  startIndex: number,
  tables: readonly TermTable<CategoryId>[],
): TermMatch<CategoryId> | null {
  let longest: TermMatch<CategoryId> | null = null;
  for (const table of tables) {
    const match = table.match(words, startIndex);
    if (match && (!longest || match.endIndex > longest.endIndex)) longest = match;
  }
  return longest;
}

/**
 * Returns the highest-priority term in `words`. A longer term overrides the terms inside
 * it ("uber eats"), and an earlier table wins a tie in length. Of equal priorities the first wins
 * ("taxi to dinner"), except in a compound noun, whose last word is its head ("school bus").
 */
export function findBestTerm<CategoryId extends string>(
  words: readonly string[],
  tables: readonly TermTable<CategoryId>[],
): Term<CategoryId> | null {
  let best: TermMatch<CategoryId> | null = null;
  let index = 0;
  while (index < words.length) {
    const match = matchLongest(words, index, tables);
    // In "after the gym", the term is a time reference.
    const isTimeReference = TIME_PREPOSITIONS.has(words[index - 1] ?? '');
    if (match && !isTimeReference && (!best || outranksMatch(words, match, best))) best = match;
    index = match ? match.endIndex : index + 1;
  }
  return best?.term ?? null;
}

function outranksMatch(
  words: readonly string[],
  { term, startIndex }: TermMatch<string>,
  earlier: TermMatch<string>,
): boolean {
  // In "coffee at the gym", the later term is only a location.
  const isLocationOfFood =
    earlier.term.priority === TermPriority.foodOrDrink &&
    term.priority < TermPriority.categoryName &&
    !FOOD_CATEGORY_IDS.has(term.categoryId) &&
    words.slice(earlier.endIndex, startIndex).some((word) => PREPOSITIONS.has(word));
  if (isLocationOfFood) return false;
  // In "gas station coffee", the merchant only modifies the dish.
  const isMerchantModifier =
    earlier.term.priority === TermPriority.merchant &&
    !FOOD_CATEGORY_IDS.has(earlier.term.categoryId) &&
    term.categoryId === 'dining' &&
    term.priority >= TermPriority.foodOrDrink &&
    startIndex === earlier.endIndex;
  if (isMerchantModifier) return true;
  if (term.priority !== earlier.term.priority) return term.priority > earlier.term.priority;
  const isNoun =
    term.priority === TermPriority.product || term.priority === TermPriority.foodOrDrink;
  // A plural is an item of a list, not a modifier: "eye drops and tissues".
  return isNoun && startIndex === earlier.endIndex && !/[^su]s$/.test(words[startIndex - 1] ?? '');
}
