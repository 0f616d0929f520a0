import {
  requestSignInCodeContract,
  verifySignInCodeContract,
} from '@tallypaw/domain/sign-in/sign-in-contracts';

import type { AppDriver } from '../app-driver';
import type { Scene } from '../scene';

async function requestCode(app: AppDriver, email = 'sam@example.com'): Promise<void> {
  await app.fill('Email', email);
  await app.press('Send me a code');
}

async function openCodeScreen(app: AppDriver, resendAfterSeconds = 30): Promise<void> {
  await app.answerCalls(requestSignInCodeContract, { resendAfterSeconds });
  await requestCode(app);
  await app.waitForText('Check your email');
}

const signedOutScenes: Scene[] = [
  { name: 'sign-in-empty' },
  { name: 'sign-in-invalid-email', prepare: (app) => requestCode(app, 'sam@example') },
  {
    name: 'sign-in-sending',
    async prepare(app) {
      await app.stallCalls(requestSignInCodeContract);
      await requestCode(app);
    },
  },
  {
    name: 'sign-in-offline',
    async prepare(app) {
      await app.setOffline();
      await requestCode(app);
      await app.waitForText('needs a connection');
    },
  },
  {
    name: 'sign-in-code-typing',
    async prepare(app) {
      await openCodeScreen(app);
      await app.fill('Sign-in code', '482');
    },
  },
  {
    name: 'sign-in-code-wrong',
    async prepare(app) {
      await openCodeScreen(app, 0);
      await app.failCalls(verifySignInCodeContract, 'wrong-code');
      await app.fill('Sign-in code', '482913');
      await app.waitForText('isn’t right');
    },
  },
  {
    name: 'sign-in-code-error',
    async prepare(app) {
      await openCodeScreen(app);
      await app.failCalls(verifySignInCodeContract);
      await app.fill('Sign-in code', '482913');
      await app.waitForText('couldn’t sign you in');
    },
  },
];

export const scenes: Scene[] = signedOutScenes.map((scene) => ({ ...scene, login: 'signed-out' }));
