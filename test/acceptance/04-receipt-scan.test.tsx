import { screen, waitFor } from '@testing-library/react-native';

import { renderSampleReceipt } from '../../dev/sample-photos/sample-receipt';
import { readUserCollection, seedAccount } from '../support/emulators';
import { fill, press } from '../support/interactions';
import { renderApp } from '../support/render-app';

const RECOGNITION_TIMEOUT_MS = 60_000;

describe('receipt scan', () => {
  it('reviews three editable lines and saves one entry with three items', async () => {
    const user = await seedAccount();
    const app = await renderApp({ user });
    const photo = await renderSampleReceipt();
    app.services.camera.getPhoto = async () => ({ base64: photo.toString('base64') });

    await press('Log');
    await press(/receipt/i);
    await press('Take photo');

    expect(
      await screen.findByText('3 items', {}, { timeout: RECOGNITION_TIMEOUT_MS }),
    ).toBeOnTheScreen();

    await press(/Oat milk/);
    await fill('Name', 'Barista oat milk');
    await press('Done');
    await screen.findByText('Barista oat milk');
    await press('Confirm $12.50');

    await waitFor(async () =>
      expect(await readUserCollection(user.uid, 'entries')).toMatchObject([
        {
          amountMinor: 1250,
          date: '2026-12-21',
          note: 'Corner Market',
          mode: 'receipt',
          items: [
            { label: 'Sourdough loaf', amountMinor: 520, categoryId: 'groceries' },
            { label: 'Barista oat milk', amountMinor: 310, categoryId: 'groceries' },
            { label: 'Bandages', amountMinor: 340, categoryId: 'health' },
          ],
        },
      ]),
    );
  });
});
