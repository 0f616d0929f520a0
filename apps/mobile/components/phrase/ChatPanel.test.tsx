import { screen } from '@testing-library/react-native';

import { CallableError } from '@/lib/services/functions';

import { fill, press } from '../../../../test/support/interactions';
import { createPhraseServices } from '../../../../test/support/phrase-services';
import { renderScreen } from '../../../../test/support/render-screen';
import { ChatPanel } from './ChatPanel';

const renderChat = (seed = {}, services = createPhraseServices()) =>
  renderScreen(<ChatPanel />, { seed, services });

async function sendMessage(text) {
  await fill('Message', text);
  await press('Send');
}

async function loadEntriesAfterCard(session, title) {
  await screen.findByRole('button', { name: `Undo ${title}` });
  return session.loadEntries();
}

describe('ChatPanel', () => {
  it('saves each purchase of a message', async () => {
    const { session } = await renderChat();
    await sendMessage('metro 5, lunch 40, fruit 35');
    const entries = await loadEntriesAfterCard(session, 'Fruit');
    expect(
      Object.fromEntries(entries.map((entry) => [entry.categoryId, entry.amountMinor])),
    ).toEqual({
      transport: 500,
      dining: 4000,
      groceries: 3500,
    });
  });

  it('removes only the entry that is undone', async () => {
    const { session } = await renderChat();
    await sendMessage('taxi 18 and lunch 12');
    await press('Undo Taxi');
    await screen.findByText('Deleted: Taxi');
    expect(await session.loadEntries()).toMatchObject([{ note: 'Lunch' }]);
  });

  it('opens the editor from a card', async () => {
    const routes = { EditEntry: () => null };
    const { navigation } = await renderScreen(<ChatPanel />, {
      services: createPhraseServices(),
      routes,
    });
    await sendMessage('taxi 18');
    await press('Edit Taxi');
    expect(navigation.getCurrentRoute().name).toBe('EditEntry');
  });

  it('asks for a missing amount and saves the answer', async () => {
    const { session } = await renderChat();
    await sendMessage('I bought groceries');
    await screen.findByText('How much was “Groceries”?');
    await sendMessage('it was 42');
    expect(await loadEntriesAfterCard(session, 'Groceries')).toMatchObject([{ amountMinor: 4200 }]);
  });

  it('saves nothing when the question is skipped', async () => {
    const { session } = await renderChat();
    await sendMessage('9 at Okafor & Sons');
    await press('Skip');
    await screen.findByText('Okay, I’ll leave that one out.');
    expect(await session.loadEntries()).toEqual([]);
  });

  it('asks for the category of a merchant only once', async () => {
    const { session } = await renderChat();
    await sendMessage('9 at Okafor & Sons');
    await press('Dining');
    await screen.findByText('$9.00');
    await sendMessage('okafor and sons 14');
    await screen.findByText('$14.00');
    expect((await session.loadEntries()).map((entry) => entry.categoryId)).toEqual([
      'dining',
      'dining',
    ]);
  });

  it('asks for the rate of a new currency', async () => {
    const { session } = await renderChat();
    await sendMessage('1500 yen ramen');
    await fill(/JPY.*USD|USD.*JPY/, '0.0067');
    await press('Use this rate');
    expect(await loadEntriesAfterCard(session, 'Ramen')).toMatchObject([
      { amountMinor: 1500, currency: 'JPY', rateToDefault: '0.0067' },
    ]);
  });

  it('uses the last rate of a known currency', async () => {
    const { session } = await renderChat({ profile: { lastUsedRates: { EUR_USD: '1.1' } } });
    await sendMessage('€4,50 metro');
    expect(await loadEntriesAfterCard(session, 'Metro')).toMatchObject([{ rateToDefault: '1.1' }]);
  });

  it('saves as private when a household member chooses so', async () => {
    const { session } = await renderChat({
      profile: { householdId: 'home', isSharedByDefault: true },
    });
    await press(/Shared/);
    await sendMessage('gift 30');
    expect(await loadEntriesAfterCard(session, 'Gift')).toMatchObject([
      { isPrivate: true, householdId: null },
    ]);
  });

  it('explains a message without a purchase', async () => {
    await renderChat();
    await sendMessage('how are you today?');
    expect(await screen.findByText(/didn’t spot a purchase/)).toBeOnTheScreen();
  });

  it('masks a card number before sending', async () => {
    const { services } = await renderChat();
    await sendMessage('lunch 12 with 4111 1111 1111 1111');
    await screen.findByText('$12.00');
    expect(
      JSON.stringify(services.functions.call.mock.calls.map(([, request]) => request)),
    ).not.toContain('4111');
  });

  it('keeps the typed text while offline', async () => {
    const { session } = await renderChat();
    await fill('Message', 'lunch 12');
    session.setOnline(false);
    await screen.findByText('Needs connection');
    expect(screen.getByDisplayValue('lunch 12')).toBeOnTheScreen();
  });

  it('restores the text when the function fails', async () => {
    const { services } = await renderChat();
    services.functions.call.mockImplementationOnce((contract) =>
      Promise.reject(new CallableError(contract, 'server-error')),
    );
    await sendMessage('lunch 12');
    await screen.findByText(/didn’t go through/);
    expect(screen.getByDisplayValue('lunch 12')).toBeOnTheScreen();
  });

  it('saves the purchases on retry after storage fails', async () => {
    const { services, session } = await renderChat();
    services.storage.remainingWriteCount = 0;
    await sendMessage('taxi 18 and lunch 12');
    await screen.findByText(/couldn’t be saved/);
    services.storage.remainingWriteCount = Infinity;
    await press('Try again');
    expect(await loadEntriesAfterCard(session, 'Lunch')).toHaveLength(2);
  });
});
