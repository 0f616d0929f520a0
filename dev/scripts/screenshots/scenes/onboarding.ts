import { openOnboardingStep } from '../onboarding-steps';
import type { Scene } from '../scene';

const newUserScenes: Scene[] = [
  { name: 'onboarding-egg' },
  { name: 'onboarding-name', prepare: (app) => openOnboardingStep(app, 1) },
  { name: 'onboarding-personality', prepare: (app) => openOnboardingStep(app, 2) },
  {
    name: 'onboarding-routine',
    async prepare(app) {
      await openOnboardingStep(app, 3);
      await app.press('Remind me every day');
    },
  },
  { name: 'onboarding-privacy', prepare: (app) => openOnboardingStep(app, 4) },
  {
    name: 'onboarding-offline',
    async prepare(app) {
      await openOnboardingStep(app, 4);
      await app.press(/^Yes/);
      await app.setOffline();
      await app.press('Start logging');
      await app.waitForText('needs a connection');
    },
  },
];

export const scenes: Scene[] = newUserScenes.map((scene) => ({ ...scene, login: 'new' }));
