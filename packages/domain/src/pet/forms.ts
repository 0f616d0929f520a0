import { z } from 'zod';

/** a is the owl, b the leaf rabbit and c the fox. */
export const LINEAGES = ['a', 'b', 'c'] as const;
export type Lineage = (typeof LINEAGES)[number];

export const stageSchema = z.literal([0, 1, 2, 3, 4]);
export type Stage = z.infer<typeof stageSchema>;

export const FINAL_STAGE = 4;

// prettier-ignore
export const STANDARD_FORM_IDS = [
  'hatchling',
  'a1', 'a2', 'a3', 'a4',
  'b1', 'b2', 'b3', 'b4',
  'c1', 'c2', 'c3', 'c4',
] as const;
export type StandardFormId = (typeof STANDARD_FORM_IDS)[number];

// prettier-ignore
export const FUSION_FORM_IDS = [
  'fusion-aa', 'fusion-ab', 'fusion-ac',
  'fusion-ba', 'fusion-bb', 'fusion-bc',
  'fusion-ca', 'fusion-cb', 'fusion-cc',
] as const;
export type FusionFormId = (typeof FUSION_FORM_IDS)[number];

export const formIdSchema = z.enum([...STANDARD_FORM_IDS, ...FUSION_FORM_IDS]);
export type FormId = z.infer<typeof formIdSchema>;

export function isFusionForm(formId: FormId): formId is FusionFormId {
  return formId.startsWith('fusion-');
}

export function getFormStage(formId: FormId): Stage {
  if (formId === 'hatchling') return 0;
  return isFusionForm(formId) ? FINAL_STAGE : stageSchema.parse(Number(formId[1]));
}

/** Returns null for the hatchling. A fusion form has the lineage of its owner's parent pet. */
export function getFormLineage(formId: FormId): Lineage | null {
  const lineageLetter = formId.replace('fusion-', '')[0];
  return LINEAGES.find((lineage) => lineage === lineageLetter) ?? null;
}
