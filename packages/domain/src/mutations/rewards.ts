import { z } from 'zod';

import { isoDateSchema, timestampSchema } from '../calendar/dates';
import type { DocumentKey } from '../documents/collections';
import { documentIdSchema } from '../documents/document-id';
import { chooseForm } from '../pet/evolution';
import { DAILY_BONUS_XP, getStageForXp } from '../pet/progress';
import { getLiveDocument, NO_CHANGES, type DocumentReader, type MutationResult } from './handler';

/** What the phone knew when the user acted. A transaction cannot query for it. */
export const rewardContextSchema = z.object({
  petId: documentIdSchema,
  day: isoDateSchema,
  timestamp: timestampSchema,
  essentialsShare: z.number().min(0).max(1),
});
export type RewardContext = z.infer<typeof rewardContextSchema>;

export function getRewardReadKeys(context: RewardContext | null): DocumentKey[] {
  return context === null ? [] : [{ collection: 'pets', id: context.petId }];
}

/** Adds `xpAmount` to the pet, and evolves it and collects the form when it crosses a stage. */
export function grantXp(
  xpAmount: number,
  context: RewardContext,
  reader: DocumentReader,
): MutationResult {
  const pet = getLiveDocument(reader, 'pets', context.petId);
  if (pet === undefined || xpAmount === 0) return NO_CHANGES;

  const xp = pet.xp + xpAmount;
  const stage = getStageForXp(xp);
  if (stage === 0 || stage <= pet.stage) {
    return { profileChanges: {}, writes: [{ collection: 'pets', document: { ...pet, xp } }] };
  }
  const { collectedForms } = reader.profile;
  const { formId } = chooseForm(pet, stage, context.essentialsShare, collectedForms);
  return {
    profileChanges: { collectedForms: { [formId]: context.timestamp, ...collectedForms } },
    writes: [{ collection: 'pets', document: { ...pet, xp, stage, formId } }],
  };
}

/** Grants `xpAmount`, plus the daily bonus and one food when the day has not been logged before. */
export function grantLoggingRewards(
  xpAmount: number,
  context: RewardContext,
  reader: DocumentReader,
): MutationResult {
  const { loggedDays, food } = reader.profile;
  if (loggedDays.includes(context.day)) return grantXp(xpAmount, context, reader);

  const { profileChanges, writes } = grantXp(xpAmount + DAILY_BONUS_XP, context, reader);
  return {
    profileChanges: {
      ...profileChanges,
      loggedDays: [...loggedDays, context.day].sort(),
      food: food + 1,
    },
    writes,
  };
}
