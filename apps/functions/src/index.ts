import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';

import { createOpenAiService } from './ai/openai-service';
import { createFunctions } from './create-functions';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createAppStoreVerifier } from './premium/app-store-verifier';
import { createPlayStoreVerifier } from './premium/play-store-verifier';
import {
  AI_API_KEY,
  APP_STORE_PRIVATE_KEY,
  getAiSettings,
  getAppStoreSettings,
  getPlayStoreSettings,
  MAIL_FROM,
  requireSetting,
  SIGN_IN_HASH_KEY,
  SMTP_URL,
  SUPPORT_ADDRESS,
} from './settings';

initializeApp();
setGlobalOptions({
  maxInstances: 20,
  secrets: [SMTP_URL, SIGN_IN_HASH_KEY, AI_API_KEY, APP_STORE_PRIVATE_KEY],
});

// Firebase deploys each property of a CommonJS module's exports as one function.
module.exports = createFunctions({
  firestore: getFirestore(),
  auth: getAuth(),
  clock: { now: () => new Date() },
  mailer: createSmtpMailer(() => ({
    url: requireSetting(SMTP_URL),
    from: requireSetting(MAIL_FROM),
    requireTls: true,
  })),
  aiService: createOpenAiService(getAiSettings),
  purchaseVerifier: {
    apple: createAppStoreVerifier(getAppStoreSettings),
    google: createPlayStoreVerifier(getPlayStoreSettings),
  },
  getSupportAddress: () => requireSetting(SUPPORT_ADDRESS),
  secrets: { getSignInHashKey: () => requireSetting(SIGN_IN_HASH_KEY) },
});
