import type { AiService } from '@tallypaw/functions/ai/ai-service';

import { transcribeWithSoundSwallower } from './speech/transcribe';

/** Answers without a hosted model: wording stays the draft, and speech is recognised locally. */
export function createAiStandIn(): AiService {
  return {
    complete: async () => null,
    reword: async ({ drafts }) => drafts,
    transcribe: ({ audio }) => transcribeWithSoundSwallower(audio).catch(() => null),
  };
}
