import { screen } from '@testing-library/react-native';

import { fill, press } from '../../../../test/support/interactions';
import {
  openLogScreen,
  pressKeys,
  saveInCategory,
  waitForSavedView,
} from '../../../../test/support/log-screen';

const MEMBER = { seed: { profile: { householdId: 'home', isSharedByDefault: true } } };
const YEN_USER = { seed: { profile: { lastUsedRates: { JPY_USD: '0.0067' } } } };

async function selectCurrency(code) {
  await press('Currency: USD');
  await press('Currency');
  await press(new RegExp(`^${code}`));
}

describe('the currency control', () => {
  it('is hidden for a user with one currency', async () => {
    await openLogScreen('Simple');

    expect(screen.queryByLabelText('Currency: USD')).toBeNull();
  });

  it('previews the typed amount in the digits of the selected currency', async () => {
    await openLogScreen('Simple', YEN_USER);
    await pressKeys('1500');
    await selectCurrency('JPY');

    expect(await screen.findByText('$10.05')).toBeOnTheScreen();
  });

  it('saves a foreign amount with its last-used rate', async () => {
    const { session } = await openLogScreen('Simple', YEN_USER);
    await selectCurrency('JPY');
    await press('Done');
    await pressKeys('1500');
    await saveInCategory('Travel');

    expect(await session.loadEntries()).toMatchObject([
      { amountMinor: 1500, currency: 'JPY', rateToDefault: '0.0067', rateCurrency: 'USD' },
    ]);
  });

  it('saves a rate typed in the other direction', async () => {
    const { session } = await openLogScreen('Simple', YEN_USER);
    await selectCurrency('JPY');
    await press('Enter the rate the other way around');
    await fill('Rate in JPY for 1 USD', '160');
    await press('Done');
    await pressKeys('1500');
    await saveInCategory('Travel');

    expect(await session.loadEntries()).toMatchObject([{ rateToDefault: '0.00625' }]);
  });

  it('refuses a foreign amount without a rate', async () => {
    const { session } = await openLogScreen('Simple', YEN_USER);
    await pressKeys('20');
    await selectCurrency('EUR');
    await press('Close');
    await press('Travel');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a rate above zero.');
    expect(await session.loadEntries()).toEqual([]);
  });
});

describe('the Shared/Private control', () => {
  it('is hidden outside a household', async () => {
    await openLogScreen('Simple');

    expect(screen.queryByText(/^(Shared|Private)$/)).toBeNull();
  });

  it("starts from the member's default", async () => {
    const { session } = await openLogScreen('Simple', MEMBER);
    await pressKeys('5');
    await saveInCategory('Groceries');

    expect(await session.loadEntries()).toMatchObject([{ isPrivate: false, householdId: 'home' }]);
  });

  it.each(['Simple', 'Calculator'])('makes an entry private in %s mode', async (modeName) => {
    const { session } = await openLogScreen(modeName, MEMBER);
    await press(/Shared/);
    await pressKeys('5');
    await saveInCategory('Groceries');

    expect(await session.loadEntries()).toMatchObject([{ isPrivate: true, householdId: null }]);
  });

  it('makes an entry private in Detailed mode', async () => {
    const { session } = await openLogScreen('Detailed', MEMBER);
    await fill('Amount', '5');
    await fill('Note', 'taxi');
    await press('Private');
    await press('Save');
    await waitForSavedView();

    expect(await session.loadEntries()).toMatchObject([{ isPrivate: true, householdId: null }]);
  });
});
