import type { CategoryKey } from '../../documents/category';

/** Lower-case terms by category, separated by white space. Hyphens join the words of one term. */
export type Vocabulary = Partial<Record<CategoryKey, string>>;
