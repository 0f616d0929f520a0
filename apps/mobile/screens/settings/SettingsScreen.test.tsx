import { summarizeSpending } from '@tallypaw/domain/spending/summarize-spending';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ChooseCurrencyScreen } from '@/screens/currencies/ChooseCurrencyScreen';
import { CurrenciesScreen } from '@/screens/currencies/CurrenciesScreen';
import { SyncIssuesScreen } from '@/screens/sync/SyncIssuesScreen';

import { buildEntry } from '../../../../test/support/build-documents';
import { fill, press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { SettingsScreen } from './SettingsScreen';

const ROUTES = {
  Currencies: CurrenciesScreen,
  ChooseCurrency: ChooseCurrencyScreen,
  SyncIssues: SyncIssuesScreen,
};
const RATE_LABEL = 'Rate in EUR for 1 USD';

function renderSettings(options = {}) {
  return renderScreen(<SettingsScreen />, { routes: ROUTES, ...options });
}

function renderWithOutboxValue(value) {
  const services = createTestServices();
  services.storage.values.set('tallypaw/1/owner/outbox/record', value);
  return renderSettings({ services });
}

function renderWithRefusedEntry() {
  const mutation = { type: 'addEntries', entries: [buildEntry()], reward: null };
  const paths = { partitionNames: ['entries/2026-03'], documentPaths: [] };
  const record = { id: 'record', sequence: 1, mutation, ...paths, isRefused: true };
  return renderWithOutboxValue(JSON.stringify(record));
}

describe('SettingsScreen', () => {
  it('turns the AI service off', async () => {
    const { session } = await renderSettings();
    fireEvent(await screen.findByLabelText('Use the AI service'), 'valueChange', false);
    await waitFor(() => expect(session.getState().profile.isAiEnabled).toBe(false));
  });

  it('keeps the appearance across a restart', async () => {
    const { services } = await renderSettings();
    for (const name of ['Appearance', 'Dark']) await press(name);
    screen.unmount();
    await renderSettings({ services });
    expect(await screen.findByText('Dark')).toBeOnTheScreen();
  });

  it('signs out after a confirmation', async () => {
    const { services } = await renderSettings();
    services.dialogs.answerNextWith('Sign out');
    await press('Sign out');
    await waitFor(() => expect(services.auth.signOut).toHaveBeenCalled());
  });

  it('warns about unsynced changes before signing out', async () => {
    const { services } = await renderWithRefusedEntry();
    await press('Sign out');
    expect(services.dialogs.requests).toMatchObject([{ title: '1 change hasn’t synced' }]);
  });
});

describe('changing the default currency', () => {
  async function chooseEuro(entries) {
    const result = await renderSettings({ seed: { entries } });
    for (const name of ['Currencies', 'Default currency', 'Euro']) await press(name);
    return result;
  }

  it('converts earlier totals at the entered rate', async () => {
    const entries = [buildEntry()];
    const { session } = await chooseEuro(entries);
    await fill(RATE_LABEL, '0.9');
    await press('Save');
    await screen.findByText('Totals are now in EUR');
    expect(summarizeSpending(entries, session.getState().profile).totalMinor).toBe(900);
  });

  it('refuses a rate of zero', async () => {
    await chooseEuro([buildEntry()]);
    await fill(RATE_LABEL, '0');
    await press('Save');
    expect(await screen.findByText('Enter a rate above zero.')).toBeOnTheScreen();
  });

  it('needs no rate before anything is logged', async () => {
    const { session } = await chooseEuro([]);
    await waitFor(() => expect(session.getState().profile.defaultCurrency).toBe('EUR'));
  });
});

describe('the Sync screen', () => {
  it('queues a refused change again on retry', async () => {
    await renderWithRefusedEntry();
    for (const name of ['Sync', 'Try again']) await press(name);
    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('undoes a refused change on discard', async () => {
    const { services, session } = await renderWithRefusedEntry();
    services.dialogs.answerNextWith('Discard');
    for (const name of ['Sync', 'Discard']) await press(name);
    await screen.findByText('Everything is synced');
    expect(await session.loadEntries()).toEqual([]);
  });

  it('reports an unreadable unsynced change', async () => {
    await renderWithOutboxValue('{"truncated');
    await press('Sync');
    expect(await screen.findByText(/includes 1 change that hadn’t synced/)).toBeOnTheScreen();
  });
});
