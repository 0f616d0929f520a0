import { screen, waitFor } from '@testing-library/react-native';

import { readUserCollection, seedAccount } from '../support/emulators';
import { fill, press } from '../support/interactions';
import { renderApp } from '../support/render-app';

describe('recurring payments', () => {
  it.each([
    [2026, 28],
    [2024, 29],
  ])(
    'logs day 31 from January to March %d, with February on the %dth',
    async (year, februaryDay) => {
      const user = await seedAccount();
      const app = await renderApp({ user, time: `${year}-01-10T12:00` });
      for (const name of ['Entries', 'More', 'Recurring payments', 'Add a recurring payment']) {
        await press(name);
      }
      await fill('Amount', '50');
      for (const name of ['Category', 'Housing', 'Day of the month', 'Day 31']) await press(name);
      for (const name of ['Last month', `March ${year}`, 'Save']) await press(name);
      await screen.findByText('Coming up');

      app.services.clock.setTime(`${year}-04-15T12:00`);
      await app.restart();
      await press('Entries');

      expect(await screen.findByText(new RegExp(`February ${februaryDay}$`))).toBeOnTheScreen();
      await waitFor(async () => {
        const entries = await readUserCollection(user.uid, 'entries');
        expect(entries.map(({ date, amountMinor }) => [date, amountMinor]).sort()).toEqual([
          [`${year}-01-31`, 5000],
          [`${year}-02-${februaryDay}`, 5000],
          [`${year}-03-31`, 5000],
        ]);
      });
    },
  );
});
