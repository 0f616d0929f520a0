import type { AiService } from '@tallypaw/functions/ai/ai-service';
import { createOpenAiService } from '@tallypaw/functions/ai/openai-service';
import type { FunctionDependencies } from '@tallypaw/functions/dependencies';
import { createSmtpMailer } from '@tallypaw/functions/mail/smtp-mailer';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PORTS } from '../../local-stack';
import { createAiStandIn } from './ai-stand-in';

/** Creates dependencies that use the emulators, the local inbox and the stand-ins. */
export function createDevDependencies(app: App): FunctionDependencies {
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(() => ({
      url: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      from: 'Tallypaw <hello@tallypaw.test>',
      requireTls: false,
    })),
    aiService: createAiService(),
    secrets: { getSignInHashKey: () => 'local-sign-in-hash-key' },
  };
}

/** Returns the real client when dev/functions/.env.local sets AI_BASE_URL. */
function createAiService(): AiService {
  const { AI_BASE_URL, AI_API_KEY, AI_TEXT_MODEL, AI_TRANSCRIPTION_MODEL } = process.env;
  if (!AI_BASE_URL) return createAiStandIn();
  return createOpenAiService(() => ({
    baseUrl: AI_BASE_URL,
    apiKey: AI_API_KEY ?? 'none',
    textModel: AI_TEXT_MODEL ?? '',
    transcriptionModel: AI_TRANSCRIPTION_MODEL ?? '',
  }));
}
