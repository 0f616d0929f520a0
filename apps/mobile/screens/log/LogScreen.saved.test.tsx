import { screen, waitFor } from '@testing-library/react-native';

import { buildBudget } from '../../../../test/support/build-documents';
import { press } from '../../../../test/support/interactions';
import { openLogScreen, pressKeys, saveInCategory } from '../../../../test/support/log-screen';

describe('the Saved view', () => {
  it('plays the success haptic', async () => {
    const { services } = await openLogScreen('Simple');
    await pressKeys('5');
    await saveInCategory('Groceries');

    await waitFor(() => expect(services.haptics.playedFeedback).toContain('success'));
  });

  it('shows what is left of the category limit', async () => {
    const budgets = [buildBudget({ month: '2020-01', categoryLimits: { dining: 10_000 } })];
    await openLogScreen('Simple', { seed: { budgets } });
    await pressKeys('105');
    await saveInCategory('Dining');

    expect(screen.getByText('−$5.00')).toBeOnTheScreen();
  });

  it('deletes the entry on Undo', async () => {
    const { session } = await openLogScreen('Simple');
    await pressKeys('5');
    await saveInCategory('Groceries');
    await press('Undo');
    await screen.findByText('Entry deleted');

    expect(await session.loadEntries()).toEqual([]);
  });

  it('returns to the typed amount on Undo', async () => {
    await openLogScreen('Simple');
    await pressKeys('5');
    await saveInCategory('Groceries');
    await press('Undo');

    expect(await screen.findByLabelText('Amount: $5')).toBeOnTheScreen();
  });

  it('starts from an empty amount on Log another', async () => {
    await openLogScreen('Simple');
    await pressKeys('5');
    await saveInCategory('Groceries');
    await press('Log another');

    expect(await screen.findByLabelText('Amount: $0')).toBeOnTheScreen();
  });

  it('closes on Done without a discard question', async () => {
    const { navigation } = await openLogScreen('Simple');
    await pressKeys('5');
    await saveInCategory('Groceries');
    await press('Done');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tested'));
  });
});
