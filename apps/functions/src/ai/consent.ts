import type { Profile } from '@tallypaw/domain/documents/profile';

import type { FunctionDependencies } from '../dependencies';
import type { AiService } from './ai-service';

/** Returns the AI service, or null when the owner of the stored `profile` has turned it off. */
export function getConsentedAiService(
  { aiService }: Pick<FunctionDependencies, 'aiService'>,
  profile: Pick<Profile, 'isAiEnabled'>,
): AiService | null {
  return profile.isAiEnabled ? aiService : null;
}
