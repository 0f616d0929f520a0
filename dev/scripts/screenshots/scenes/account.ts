import {
  deleteAccountContract,
  submitFeedbackContract,
} from '@tallypaw/domain/account/account-contracts';

import type { AppDriver } from '../app-driver';
import type { Scene } from '../scene';

function createRouteScene(
  name: string,
  route: string,
  text: string,
  login?: Scene['login'],
): Scene {
  return {
    name,
    login,
    async prepare(app) {
      await app.navigate(route);
      await app.waitForText(text);
    },
  };
}

function createPurchaseScene(outcome: 'pending' | 'refused', text: string): Scene {
  return {
    name: `premium-${outcome}`,
    async prepare(app) {
      await app.page.evaluate((value) => {
        window.preview.services.billing.nextOutcome = value;
      }, outcome);
      await app.navigate('Premium');
      await app.press(/Subscribe for/);
      await app.waitForText(text);
    },
  };
}

async function sendMessage(app: AppDriver): Promise<void> {
  await app.navigate('Contact');
  await app.fill('Your message', 'Could Miso have a little hat for winter?');
  await app.press('Send');
}

export const scenes: Scene[] = [
  createRouteScene('premium-offer', 'Premium', 'Subscribe for'),
  createRouteScene('premium-active', 'Premium', 'You have Premium', 'premium'),
  {
    ...createRouteScene('premium-expired', 'Premium', 'Subscribe for', 'fresh'),
    seed: { profile: { premiumUntil: Date.UTC(2026, 10, 15, 12) } },
  },
  createPurchaseScene('pending', 'waiting for approval'),
  createPurchaseScene('refused', 'The store declined'),
  {
    name: 'lock-locked',
    seed: { profile: { isLockEnabled: true } },
    async prepare(app) {
      await app.waitForText('Recent');
      await app.page.evaluate(() => {
        const { appLifecycle, clock, deviceSecurity } = window.preview.services;
        deviceSecurity.result = 'failed';
        appLifecycle.setState('background');
        clock.advance(120_000);
        appLifecycle.setState('active');
      });
      await app.waitForText('Tallypaw is locked');
    },
  },
  {
    name: 'lock-unavailable',
    async prepare(app) {
      await app.page.evaluate(() => {
        window.preview.services.deviceSecurity.biometricsStatus = 'notEnrolled';
      });
      await app.navigate('Settings');
      await app.press('App lock');
      await app.scrollToText('Set up face or fingerprint');
    },
  },
  createRouteScene('privacy-default', 'Privacy', 'What goes where'),
  {
    name: 'contact-failed',
    async prepare(app) {
      await app.failCalls(submitFeedbackContract);
      await sendMessage(app);
      await app.waitForText('That didn’t send');
    },
  },
  {
    name: 'contact-sent',
    isWriting: true,
    async prepare(app) {
      await sendMessage(app);
      await app.waitForText('Thank you!');
    },
  },
  createRouteScene('delete-account-premium', 'DeleteAccount', 'What gets deleted', 'premium'),
  {
    name: 'delete-account-failed',
    login: 'household',
    async prepare(app) {
      await app.failCalls(deleteAccountContract);
      await app.navigate('DeleteAccount');
      await app.press('Delete my account');
      await app.press('Delete');
      await app.waitForText('didn’t finish');
    },
  },
];
