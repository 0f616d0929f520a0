import { defineSecret, defineString } from 'firebase-functions/params';

import type { AiSettings } from './ai/openai-service';
import { APP_STORE_URLS, type AppStoreSettings } from './premium/app-store-verifier';
import {
  getPlayAccessToken,
  PLAY_STORE_URL,
  type PlayStoreSettings,
} from './premium/play-store-verifier';

export const SMTP_URL = defineSecret('SMTP_URL');
export const SIGN_IN_HASH_KEY = defineSecret('SIGN_IN_HASH_KEY');
export const AI_API_KEY = defineSecret('AI_API_KEY');
export const APP_STORE_PRIVATE_KEY = defineSecret('APP_STORE_PRIVATE_KEY');
export const MAIL_FROM = defineString('MAIL_FROM');
export const SUPPORT_ADDRESS = defineString('SUPPORT_ADDRESS');

const AI_BASE_URL = defineString('AI_BASE_URL', { default: '' });
const AI_TEXT_MODEL = defineString('AI_TEXT_MODEL', { default: '' });
const AI_TRANSCRIPTION_MODEL = defineString('AI_TRANSCRIPTION_MODEL', { default: '' });
const APP_ID = defineString('APP_ID', { default: 'com.tallypaw.app' });
const APP_STORE_ISSUER_ID = defineString('APP_STORE_ISSUER_ID');
const APP_STORE_KEY_ID = defineString('APP_STORE_KEY_ID');

/** Returns the value of `setting`, which exists only at run time and not during deployment. */
export function requireSetting(setting: { name: string; value(): string }): string {
  const value = setting.value();
  if (!value) throw new Error(`${setting.name} is not set; see docs/deployment.md`);
  return value;
}

/** Returns null when AI_BASE_URL is empty, which turns the AI service off. */
export function getAiSettings(): AiSettings | null {
  const baseUrl = AI_BASE_URL.value();
  if (!baseUrl) return null;
  if (!baseUrl.startsWith('https://')) {
    throw new Error(`AI_BASE_URL must start with https://, received ${baseUrl}`);
  }
  return {
    baseUrl,
    apiKey: requireSetting(AI_API_KEY),
    textModel: requireSetting(AI_TEXT_MODEL),
    transcriptionModel: requireSetting(AI_TRANSCRIPTION_MODEL),
  };
}

export function getAppStoreSettings(): AppStoreSettings {
  return {
    ...APP_STORE_URLS,
    bundleId: requireSetting(APP_ID),
    issuerId: requireSetting(APP_STORE_ISSUER_ID),
    keyId: requireSetting(APP_STORE_KEY_ID),
    privateKey: requireSetting(APP_STORE_PRIVATE_KEY),
  };
}

export function getPlayStoreSettings(): PlayStoreSettings {
  return {
    baseUrl: PLAY_STORE_URL,
    packageName: requireSetting(APP_ID),
    getAccessToken: getPlayAccessToken,
  };
}
