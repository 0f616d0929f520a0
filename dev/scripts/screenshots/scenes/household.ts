import { joinHouseholdContract } from '@tallypaw/domain/household/household-contracts';

import type { AppDriver } from '../app-driver';
import type { Scene } from '../scene';

async function openHousehold(app: AppDriver): Promise<void> {
  await app.navigate('Household');
  await app.waitForText(/Members|Budget together/);
}

async function openForm(app: AppDriver, buttonName: string): Promise<void> {
  await openHousehold(app);
  await app.press(buttonName);
}

export const scenes: Scene[] = [
  { name: 'household-empty', prepare: openHousehold },
  {
    name: 'household-create-invalid',
    async prepare(app) {
      await openForm(app, 'Create a household');
      await app.press('Create household');
      await app.waitForText('Give your household a name.');
    },
  },
  {
    name: 'household-join-wrong-code',
    async prepare(app) {
      await app.failCalls(joinHouseholdContract, 'unknown-code');
      await openForm(app, 'Join with a code');
      await app.fill('Join code', 'ABC-234');
      await app.fill('Your name', 'Sam');
      await app.press('Join household');
      await app.waitForText('No household has that code');
    },
  },
  {
    name: 'household-created',
    login: 'fresh',
    isWriting: true,
    async prepare(app) {
      await openForm(app, 'Create a household');
      await app.fill('Household', 'The house at the very end of Long Lane');
      await app.fill('Your name', 'Sam');
      await app.press('Create household');
      await app.waitForText('Sam (you)');
    },
  },
  { name: 'household-members', login: 'household', prepare: openHousehold },
  {
    name: 'household-offline',
    login: 'household',
    async prepare(app) {
      await openHousehold(app);
      await app.setOffline();
      await app.waitForText('Can’t update right now');
    },
  },
];
