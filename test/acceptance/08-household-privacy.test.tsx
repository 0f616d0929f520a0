import { screen, waitFor } from '@testing-library/react-native';

import { readUserCollection } from '../support/emulators';
import { logSimpleEntry, press } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { seedHousehold } from '../support/seed-household';

describe('household privacy', () => {
  it('keeps a private entry out of the other member’s list, totals and storage', async () => {
    const { owner, member } = await seedHousehold();
    const ownerApp = await renderApp({ user: owner });
    await logSimpleEntry('12.50', 'Groceries');
    await press('Log another');
    await press('Shared');
    for (const key of '987') await press(key);
    await press('Shopping');
    await waitFor(async () =>
      expect(await readUserCollection(owner.uid, 'replies')).toHaveLength(2),
    );
    const entries = await readUserCollection(owner.uid, 'entries');
    const privateEntry = entries.find(({ isPrivate }) => isPrivate)!;
    expect(privateEntry.amountMinor).toBe(98_700);
    await ownerApp.close();

    const memberApp = await renderApp({ user: member });
    for (const tabName of ['Entries', 'Reports']) {
      await press(tabName);
      await press('Household');
      expect(await screen.findAllByText('$12.50')).not.toHaveLength(0);
      expect(screen.queryByText(/\$987|\$999/)).toBeNull();
    }
    const storedText = JSON.stringify([...memberApp.services.storage.values]);
    expect(storedText).not.toContain(privateEntry.id);
  });
});
