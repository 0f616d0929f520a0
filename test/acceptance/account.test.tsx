import { deleteAccountContract } from '@tallypaw/domain/account/account-contracts';
import { screen, waitFor } from '@testing-library/react-native';

import { createStandIns } from '../../dev/mobile/stand-ins/create-stand-ins';
import { readUserProfile, seedAccount } from '../support/emulators';
import { fill, press } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { createTestBackend } from '../support/test-backend';

async function renderAppWithImage() {
  const user = await seedAccount();
  const standIns = createStandIns();
  const app = await renderApp({ user, standIns });
  await standIns.mediaStore.put(new Uint8Array(1), `${user.uid}_photo.jpg`);

  async function expectPhoneCleared() {
    await screen.findByText('Send me a code');
    await waitFor(async () => expect(await standIns.mediaStore.listKeys()).toEqual([]));
    expect((await standIns.storage.getAllKeys()).join()).not.toContain(user.uid);
  }
  return { user, app, expectPhoneCleared };
}

describe('Premium', () => {
  it('starts after a purchase', async () => {
    const app = await renderApp({ user: await seedAccount() });
    app.navigate('Premium');
    await press('Subscribe for $2.99 a month');
    expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  });

  it('starts at launch for a purchase that was interrupted', async () => {
    const user = await seedAccount();
    const standIns = createStandIns();
    const purchase = standIns.billing.addPurchase();
    await renderApp({ user, standIns });
    await waitFor(() => expect(purchase.isUnfinished).toBe(false));
    expect(await readUserProfile(user.uid)).toMatchObject({ isPremium: true });
  });
});

describe('the contact form', () => {
  it('keeps the draft across a failure and a restart', async () => {
    const app = await renderApp({ user: await seedAccount() });
    app.setOnline(false);
    app.navigate('Contact');
    await fill('Your message', 'More foxes, please');
    await press('Send');
    await screen.findByText(/Sending needs a connection/);
    await app.restart();
    app.navigate('Contact');
    expect(await screen.findByDisplayValue('More foxes, please')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('clears the phone that asked for it', async () => {
    const { user, app, expectPhoneCleared } = await renderAppWithImage();
    app.navigate('DeleteAccount');
    app.services.dialogs.answerNextWith('Delete');
    await press('Delete my account');
    await expectPhoneCleared();
    expect(await readUserProfile(user.uid)).toBeUndefined();
  });

  it('clears a second phone at its next launch', async () => {
    const { user, app, expectPhoneCleared } = await renderAppWithImage();
    await createTestBackend().call(user, deleteAccountContract, null);
    await app.restart();
    await expectPhoneCleared();
    expect(await readUserProfile(user.uid)).toBeUndefined();
  });
});
