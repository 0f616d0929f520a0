import { z } from 'zod';

import { mergeChanges } from '../documents/changes';
import { documentIdSchema } from '../documents/document-id';
import { petSchema } from '../documents/pet';
import { replySchema } from '../documents/reply';
import { FEEDING_XP } from '../pet/progress';
import { defineMutation, getLiveDocument, NO_CHANGES } from './handler';
import { getRewardReadKeys, grantLoggingRewards, grantXp, rewardContextSchema } from './rewards';

export const logNoSpendDay = defineMutation({
  schema: z.object({ reward: rewardContextSchema }),
  getReadKeys: ({ reward }) => getRewardReadKeys(reward),
  apply: ({ reward }, reader) => grantLoggingRewards(0, reward, reader),
});

export const feedPet = defineMutation({
  schema: z.object({ reward: rewardContextSchema }),
  getReadKeys: ({ reward }) => getRewardReadKeys(reward),
  apply({ reward }, reader) {
    const { food } = reader.profile;
    if (food === 0) return NO_CHANGES;
    const { profileChanges, writes } = grantXp(FEEDING_XP, reward, reader);
    return { profileChanges: { ...profileChanges, food: food - 1 }, writes };
  },
});

export const updatePet = defineMutation({
  schema: z.object({
    petId: documentIdSchema,
    changes: petSchema.pick({ name: true, personality: true, revealedStage: true }).partial(),
  }),
  getReadKeys: ({ petId }) => [{ collection: 'pets', id: petId }],
  apply({ petId, changes }, reader) {
    const pet = getLiveDocument(reader, 'pets', petId);
    if (pet === undefined) return NO_CHANGES;
    const document = mergeChanges(pet, changes);
    return { profileChanges: {}, writes: [{ collection: 'pets', document }] };
  },
});

export const saveReply = defineMutation({
  schema: z.object({ reply: replySchema, isShownOnHome: z.boolean() }),
  getReadKeys: () => [],
  apply({ reply, isShownOnHome }, { profile }) {
    const isLatest = reply.createdAt >= (profile.latestReply?.createdAt ?? 0);
    return {
      profileChanges: isLatest ? { latestReply: isShownOnHome ? reply : null } : {},
      writes: [{ collection: 'replies', document: reply }],
    };
  },
});
