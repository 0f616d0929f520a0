import type { ContractResponse } from '@tallypaw/domain/callable/contract';
import {
  REPLY_TIMEOUT_MS,
  type generatePetReplyContract,
} from '@tallypaw/domain/pet/pet-contracts';
import type { ReplyTopic } from '@tallypaw/domain/pet/voices/voice';
import { VOICES } from '@tallypaw/domain/pet/voices/voices';
import type { z } from 'zod';

import type { AiService } from '../ai/ai-service';
import { rewordDrafts } from '../ai/reword-drafts';

type Contract = typeof generatePetReplyContract;

const MAX_LINE_LENGTH = 140;

/** Leaves time for the round trip within the phone's `REPLY_TIMEOUT_MS`. */
const AI_TIMEOUT_MS = REPLY_TIMEOUT_MS - 500;

const TOPIC_INSTRUCTIONS: Record<ReplyTopic, string> = {
  overLimit: 'Tone: concern. The category is over its monthly limit by the overage.',
  unusuallyLarge: 'Tone: concern. The amount is far above the average entry of the category.',
  streak: 'Tone: praise. The user has logged on this many consecutive days.',
  underBudget: 'Tone: praise. It is late in the month and the remaining budget is ample.',
  logged: 'Tone: neutral. Acknowledge the expense without judging it.',
  refund: 'Tone: pleased. The amount was refunded to the user, not spent.',
  several: 'Tone: neutral. Acknowledge that several entries were logged at once.',
};

/** Words the reply in the personality's voice. `text` is null when the phone must use its draft. */
export async function generatePetReply(
  aiService: AiService | null,
  { personality, subject, draft, note }: z.output<Contract['request']>,
): Promise<ContractResponse<Contract>> {
  const [text = null] = await rewordDrafts(aiService, {
    instructions: [
      'You are a small virtual pet that answers its owner, who has just logged spending.',
      `Your voice: ${VOICES[personality].styleGuide}`,
      TOPIC_INSTRUCTIONS[subject.topic],
      'Name what was logged, using the note if there is one, and the reason for your tone.',
      'Never shame the user, and never say that you are sick, hungry or leaving.',
      `Answer in one line of at most ${MAX_LINE_LENGTH} characters, without emoji.`,
    ].join('\n'),
    drafts: [draft],
    context: { ...subject.values, note },
    maxLength: MAX_LINE_LENGTH,
    timeoutMs: AI_TIMEOUT_MS,
  });
  return { text };
}
