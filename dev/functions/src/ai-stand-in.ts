import type { AiService } from '@tallypaw/functions/ai/ai-service';

/** Answers without a model: the wording is the template draft, and no phrase is interpreted. */
export function createAiStandIn(): AiService {
  return {
    complete: async () => null,
    reword: async ({ drafts }) => drafts,
    transcribe: async () => null,
  };
}
