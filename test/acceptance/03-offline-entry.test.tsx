import { screen, waitFor } from '@testing-library/react-native';

import { readUserCollection, seedAccount } from '../support/emulators';
import { logSimpleEntry, press, readPetSpeech } from '../support/interactions';
import { renderApp } from '../support/render-app';

describe('offline entry', () => {
  it('saves with a template reply, survives a restart and syncs once back online', async () => {
    const user = await seedAccount();
    const app = await renderApp({ user });
    app.setOnline(false);

    await logSimpleEntry('8', 'Dining');
    const reply = await readPetSpeech();
    expect(reply).toMatch(/\$8|dining/i);
    await press('Done');

    await app.restart();

    expect(await screen.findByRole('button', { name: 'Dining' })).toHaveTextContent(/\$8\.00/);
    expect(screen.getByText(/waiting to sync/)).toBeOnTheScreen();
    expect(await readUserCollection(user.uid, 'entries')).toEqual([]);

    app.setOnline(true);

    await waitFor(async () =>
      expect(await readUserCollection(user.uid, 'replies')).toMatchObject([{ text: reply }]),
    );
    expect(await readUserCollection(user.uid, 'entries')).toMatchObject([
      { amountMinor: 800, categoryId: 'dining' },
    ]);
    expect(await readUserCollection(user.uid, 'pets')).toMatchObject([{ xp: 30 }]);
    expect(screen.queryByText(/waiting to sync/)).toBeNull();
  });
});
