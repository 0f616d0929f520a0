import { screen, waitFor } from '@testing-library/react-native';

import { readUserCollection, seedAccount } from '../support/emulators';
import { logSimpleEntry, press, readPetSpeech } from '../support/interactions';
import { renderApp } from '../support/render-app';

describe('first entry', () => {
  it('answers 12.50 in Groceries and grants 30 XP, a streak of 1 and 1 food', async () => {
    const user = await seedAccount();
    await renderApp({ user });

    await logSimpleEntry('12.50', 'Groceries');

    expect(await readPetSpeech()).toMatch(/\$12\.50|groceries/i);
    expect(screen.getByText('+30 XP')).toBeOnTheScreen();

    await press('Done');

    expect(await screen.findByRole('button', { name: 'Groceries' })).toHaveTextContent(/\$12\.50/);
    expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();
    expect(screen.getByText('1 food')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await readUserCollection(user.uid, 'pets')).toMatchObject([{ xp: 30 }]),
    );
    expect(await readUserCollection(user.uid, 'entries')).toMatchObject([
      { amountMinor: 1250, currency: 'USD', categoryId: 'groceries', mode: 'simple' },
    ]);
  });
});
