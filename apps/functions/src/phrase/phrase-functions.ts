import {
  extractEntriesContract,
  MAX_PHRASE_LENGTH,
  transcribePhraseContract,
} from '@tallypaw/domain/phrase/phrase-contracts';
import { maskCardNumbers } from '@tallypaw/domain/text/mask-card-numbers';

import { readProfile } from '../account-store/account-store';
import type { AiService } from '../ai/ai-service';
import { getConsentedAiService } from '../ai/consent';
import { defineCallable, type Callable } from '../callable/define-callable';
import { createRefusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';

const TRANSCRIPTION_TIMEOUT_MS = 25_000;
const SECONDS_PER_HOUR = 3600;

// The handlers import the parser on first use, so that other functions start without its tables.
export function createPhraseFunctions(
  dependencies: FunctionDependencies,
): Record<string, Callable> {
  async function loadAiService(uid: string): Promise<AiService | null> {
    return getConsentedAiService(dependencies, await readProfile(dependencies.firestore, uid));
  }

  return {
    extractEntries: defineCallable(
      dependencies,
      extractEntriesContract,
      { rateLimit: { maxCalls: 200, windowSeconds: SECONDS_PER_HOUR } },
      async ({ uid, request: { text, ...context } }) => {
        const { extractPurchases } = await import('./extract-purchases');
        return { purchases: await extractPurchases(text, context, () => loadAiService(uid)) };
      },
    ),

    transcribePhrase: defineCallable(
      dependencies,
      transcribePhraseContract,
      { rateLimit: { maxCalls: 60, windowSeconds: SECONDS_PER_HOUR } },
      async ({ uid, request: { recording, ...context } }) => {
        const aiService = await loadAiService(uid);
        if (!aiService) throw createRefusal(transcribePhraseContract, 'ai-disabled');
        const text = await aiService.transcribe({
          audio: Buffer.from(recording.audioBase64, 'base64'),
          fileName: `phrase.${recording.format}`,
          timeoutMs: TRANSCRIPTION_TIMEOUT_MS,
        });
        if (text === null)
          throw createRefusal(transcribePhraseContract, 'transcription-unavailable');
        if (!/[\p{L}\d]/u.test(text)) throw createRefusal(transcribePhraseContract, 'no-speech');

        const transcript = maskCardNumbers(text.trim()).slice(0, MAX_PHRASE_LENGTH);
        const { extractPurchases } = await import('./extract-purchases');
        const purchases = await extractPurchases(transcript, context, async () => aiService);
        return { transcript, purchases };
      },
    ),
  };
}
