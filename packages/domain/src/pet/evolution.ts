import type { Category } from '../documents/category';
import type { Entry } from '../documents/entry';
import type { Personality, Pet } from '../documents/pet';
import type { Profile } from '../documents/profile';
import type { ConversionTarget } from '../money/conversion';
import { summarizeSpending } from '../spending/summarize-spending';
import { getFormLineage, LINEAGES, type Lineage, type Stage, type StandardFormId } from './forms';

/** The number of days of entries that the essentials share covers. */
export const ESSENTIALS_DAY_COUNT = 30;

export interface FormChoice {
  formId: StandardFormId;
  reason: 'custom' | 'essentials' | 'logical' | 'variety' | 'uncollected';
}

/** Returns the essential categories' share of the spend, 0 to 1, without recurring entries. */
export function getEssentialsShare(
  entries: readonly Entry[],
  categories: readonly Category[],
  target: ConversionTarget,
): number {
  const loggedEntries = entries.filter((entry) => entry.recurringId === null);
  const summary = summarizeSpending(loggedEntries, target);
  if (summary.totalMinor <= 0) return 0;

  const essentialsMinor = categories
    .filter((category) => category.isEssential)
    .reduce((sum, { id }) => sum + (summary.categories.get(id)?.totalMinor ?? 0), 0);
  return Math.min(1, Math.max(0, essentialsMinor / summary.totalMinor));
}

function getPreferredLineage(personality: Personality, essentialsShare: number): Lineage {
  if (personality === 'logical') return essentialsShare >= 0.8 ? 'b' : 'a';
  return essentialsShare >= 0.6 ? 'b' : 'c';
}

const LINEAGE_REASONS = { a: 'logical', b: 'essentials', c: 'variety' } as const;

/** Returns the form that `pet` takes on reaching `stage`, and the rule that selected it. */
export function chooseForm(
  pet: Pet,
  stage: Exclude<Stage, 0>,
  essentialsShare: number,
  collectedForms: Profile['collectedForms'],
): FormChoice {
  const customLineage = pet.isCustom ? getFormLineage(pet.formId) : null;
  if (customLineage !== null) return { formId: `${customLineage}${stage}`, reason: 'custom' };

  const preferredLineage = getPreferredLineage(pet.personality, essentialsShare);
  const lineage =
    [preferredLineage, ...LINEAGES].find(
      (candidate) => collectedForms[`${candidate}${stage}`] === undefined,
    ) ?? preferredLineage;
  return {
    formId: `${lineage}${stage}`,
    reason: lineage === preferredLineage ? LINEAGE_REASONS[lineage] : 'uncollected',
  };
}
