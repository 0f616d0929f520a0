import { z } from 'zod';

import { defineContract } from '../callable/contract';
import { personalitySchema, petNameSchema } from '../documents/pet';
import { profileSettingsSchema } from '../documents/profile';

const onboardingChoicesSchema = profileSettingsSchema
  .pick({ defaultCurrency: true, reminderTime: true, isAiEnabled: true, isLockEnabled: true })
  .extend({ petName: petNameSchema, personality: personalitySchema });

export type OnboardingChoices = z.infer<typeof onboardingChoicesSchema>;

export const completeOnboardingContract = defineContract({
  name: 'completeOnboarding',
  request: onboardingChoicesSchema,
  response: z.object({}),
});
