import type { AiService } from '@tallypaw/functions/ai/ai-service';
import { createOpenAiService } from '@tallypaw/functions/ai/openai-service';
import type { FunctionDependencies } from '@tallypaw/functions/dependencies';
import { createSmtpMailer } from '@tallypaw/functions/mail/smtp-mailer';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PORTS } from '../../local-stack';
import { createAiStandIn } from './ai-stand-in';
import { purchaseVerifierStandIn } from './purchase-verifier-stand-in';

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
    purchaseVerifier: purchaseVerifierStandIn,
    getSupportAddress: () => 'team@tallypaw.test',
    secrets: { getSignInHashKey: () => 'local-sign-in-hash-key' },
  };
}

/** Returns the real client when dev/functions/.env.local sets AI_BASE_URL. */
function createAiService(): AiService {
  const baseUrl = process.env.AI_BASE_URL;
  if (!baseUrl) return createAiStandIn();
  return createOpenAiService(() => ({
    baseUrl,
    apiKey: process.env.AI_API_KEY ?? 'none',
    textModel: process.env.AI_TEXT_MODEL ?? '',
    transcriptionModel: process.env.AI_TRANSCRIPTION_MODEL ?? '',
  }));
}
