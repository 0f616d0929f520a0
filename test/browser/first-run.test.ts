import type { Browser } from 'playwright-core';

import { AppDriver } from '../../dev/scripts/screenshots/app-driver';
import {
  fetchPreviewBundle,
  launchBrowser,
  openPhonePage,
} from '../../dev/scripts/screenshots/browser';
import { openOnboardingStep } from '../../dev/scripts/screenshots/onboarding-steps';
import { createUniqueEmail } from '../../dev/scripts/seed/seed-account';

const TEST_TIMEOUT_MS = 300_000;

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

async function signInWithEmailedCode(app: AppDriver, email: string) {
  await app.fill('Email', email);
  await app.press('Send me a code');
  await app.waitForText('Check your email');
  await app.fill('Sign-in code', await app.readSignInCode(email));
}

async function completeOnboarding(app: AppDriver) {
  await openOnboardingStep(app, 4);
  await app.press(/^Yes/);
  await app.press('Start logging');
}

describe('a new user in the browser preview', () => {
  it(
    'signs in with the emailed code, onboards, logs 12.50 and gets an answer from the pet',
    async () => {
      const errors: string[] = [];
      const viewport = { width: 390, height: 844 };
      const bundle = await fetchPreviewBundle();
      const page = await openPhonePage(browser, bundle, viewport, (error) => errors.push(error));
      const app = new AppDriver(page);

      await signInWithEmailedCode(app, createUniqueEmail());
      await completeOnboarding(app);
      for (const name of ['Log', '1', '2', 'Decimal point', '5', '0', 'Groceries']) {
        await app.press(name);
      }
      await app.waitForText('+30 XP');

      const speech = page.getByTestId('pet-speech').filter({ visible: true });
      expect(await speech.last().textContent()).toMatch(/\$12\.50|groceries/i);
      expect(errors).toEqual([]);
    },
    TEST_TIMEOUT_MS,
  );
});
