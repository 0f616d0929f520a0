import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AmountDisplay } from '@/components/log/AmountDisplay';

import { press } from '../../../../test/support/interactions';
import {
  openLogScreen,
  pressKeys,
  saveInCategory,
  waitForSavedView,
} from '../../../../test/support/log-screen';
import { createTestServices } from '../../../../test/support/render-screen';

describe('Simple mode', () => {
  it('saves the amount when a category is pressed', async () => {
    const { session } = await openLogScreen('Simple');
    await pressKeys('12.5');
    await saveInCategory('Groceries');

    expect(await session.loadEntries()).toMatchObject([
      { amountMinor: 1250, currency: 'USD', categoryId: 'groceries', mode: 'simple' },
    ]);
  });

  it('saves 14,99 as 1499 in a decimal-comma locale', async () => {
    const services = createTestServices();
    services.locale = { ...services.locale, languageTag: 'de-DE', decimalMark: ',' };
    const seed = { profile: { defaultCurrency: 'EUR' } };
    const { session } = await openLogScreen('Simple', { services, seed });
    await pressKeys('14');
    fireEvent.press(screen.getByText(','));
    await pressKeys('99');
    await saveInCategory('Dining');

    expect(await session.loadEntries()).toMatchObject([{ amountMinor: 1499, currency: 'EUR' }]);
  });

  it.each([
    ['0', 'Enter an amount above zero.'],
    ['100000001', 'That’s more than one entry can hold.'],
  ])('refuses the amount %s', async (amount, message) => {
    const { session } = await openLogScreen('Simple');
    await pressKeys(amount);
    await press('Groceries');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(await session.loadEntries()).toEqual([]);
  });

  it('saves once on a double tap', async () => {
    const { session } = await openLogScreen('Simple');
    await pressKeys('5');
    const category = screen.getByRole('button', { name: 'Groceries' });
    fireEvent.press(category);
    fireEvent.press(category);
    await waitForSavedView();

    expect(await session.loadEntries()).toHaveLength(1);
  });

  it('reports a failed storage write and keeps the typed amount', async () => {
    const { services } = await openLogScreen('Simple');
    await pressKeys('12.5');
    services.storage.remainingWriteCount = 0;
    await press('Groceries');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText('Amount: $12.5')).toBeOnTheScreen();
  });

  it('saves on a second attempt after a failed storage write', async () => {
    const { services, session } = await openLogScreen('Simple');
    await pressKeys('5');
    services.storage.remainingWriteCount = 0;
    await press('Groceries');
    await screen.findByRole('alert');
    services.storage.remainingWriteCount = Infinity;
    await saveInCategory('Groceries');

    expect(await session.loadEntries()).toHaveLength(1);
  });

  it('re-renders only the amount display on a key press', async () => {
    await openLogScreen('Simple');
    await pressKeys('1');
    const display = screen.UNSAFE_getByType(AmountDisplay);
    const displayElements = new Set(display.findAll(() => true));
    const otherElements = screen.root.findAll((element) => !displayElements.has(element));
    const propsBefore = otherElements.map((element) => element.props);

    await pressKeys('2');

    expect(screen.getByLabelText('Amount: $12')).toBeOnTheScreen();
    const changedElements = otherElements.filter(
      ({ props }, index) => props !== propsBefore[index],
    );
    expect(changedElements.length).toBe(0);
  });

  it('stays open when the user declines to discard the amount', async () => {
    const { services, navigation } = await openLogScreen('Simple');
    await pressKeys('5');
    await press('Close');

    expect(services.dialogs.requests).toMatchObject([{ title: 'Discard changes?' }]);
    expect(navigation.getCurrentRoute().name).toBe('Log');
  });

  it('closes when the user discards the amount', async () => {
    const { services, navigation } = await openLogScreen('Simple');
    await pressKeys('5');
    services.dialogs.answerNextWith('Discard');
    await press('Close');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tested'));
  });
});

describe('Calculator mode', () => {
  it('shows the live result', async () => {
    await openLogScreen('Calculator');
    await pressKeys('2+3×4');

    expect(screen.getByLabelText('Amount: $14.00')).toBeOnTheScreen();
  });

  it('saves the result', async () => {
    const { session } = await openLogScreen('Calculator');
    await pressKeys('10÷3');
    await saveInCategory('Dining');

    expect(await session.loadEntries()).toMatchObject([{ amountMinor: 333, mode: 'calculator' }]);
  });

  it('refuses a division by zero with no entry and no XP', async () => {
    const { session } = await openLogScreen('Calculator');
    await pressKeys('1÷0');
    await press('Groceries');

    expect(await screen.findByRole('alert')).toHaveTextContent('You can’t divide by zero.');
    expect(await session.loadEntries()).toEqual([]);
    expect(session.getState().activePet.xp).toBe(0);
  });

  it('keeps the expression after refusing a negative result', async () => {
    await openLogScreen('Calculator');
    await pressKeys('3−5');
    await press('Groceries');

    expect(await screen.findByRole('alert')).toHaveTextContent('That comes out below zero.');
    expect(screen.getByText('3 − 5')).toBeOnTheScreen();
  });

  it('hands its result to Detailed mode', async () => {
    await openLogScreen('Calculator');
    await pressKeys('2×4');
    await press('Detailed');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('8.00');
  });
});
