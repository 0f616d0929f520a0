import type { Personality } from '@tallypaw/domain/documents/pet';
import { VOICES } from '@tallypaw/domain/pet/voices/voices';
import type { Tip } from '@tallypaw/domain/tips/tips-contracts';

import type { AiService } from '../ai/ai-service';
import { rewordDrafts } from '../ai/reword-drafts';

const MAX_ADVICE_LENGTH = 180;
const AI_TIMEOUT_MS = 8000;

/** Replaces each tip's advice with the AI service's wording, where that wording is acceptable. */
export async function rewordTips(
  aiService: AiService | null,
  tips: readonly Tip[],
  personality: Personality,
): Promise<Tip[]> {
  if (tips.length === 0) return [];
  const lines = await rewordDrafts(aiService, {
    instructions: `You are the user's pet in a budget app, giving savings advice. Keep the action that each line proposes, and never shame the user. Your manner: ${VOICES[personality].styleGuide}`,
    drafts: tips.map((tip) => tip.advice),
    maxLength: MAX_ADVICE_LENGTH,
    timeoutMs: AI_TIMEOUT_MS,
  });
  return tips.map((tip, index) => ({ ...tip, advice: lines[index] ?? tip.advice }));
}
