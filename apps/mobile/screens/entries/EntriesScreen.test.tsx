import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/build-documents';
import { fill, press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { EntriesScreen } from './EntriesScreen';
import { EntryDetailScreen } from './EntryDetailScreen';

const SEARCH_LABEL = 'Search notes, items, amounts';
const MARKET = buildEntry({ note: 'Corner market', amountMinor: 1250, paymentMethod: 'cash' });
const COFFEE = buildEntry({ note: 'Flat white', amountMinor: 420, categoryId: 'dining' });
const MUSEUM = buildEntry({ note: 'Museum pass', date: '2024-06-02', categoryId: 'travel' });

/** Fills the first page, so that earlier months load only on demand. */
const BUSY_MONTHS = ['2026-03-21', '2026-02-21'].flatMap((date) =>
  Array.from({ length: 50 }, () => buildEntry({ date })),
);

async function renderEntries(seed = {}) {
  const services = createTestServices();
  services.clock.setTime('2026-03-21T12:00');
  return renderScreen(<EntriesScreen />, {
    services,
    seed: { entries: [MARKET, COFFEE, MUSEUM], ...seed },
    routes: { EntryDetail: EntryDetailScreen },
  });
}

function waitForRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

describe('the entry list', () => {
  it("shows the day's total", async () => {
    await renderEntries();
    expect(await screen.findByText('$16.70')).toBeOnTheScreen();
  });

  it('invites the first entry when there is none', async () => {
    await renderEntries({ entries: [] });
    expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
  });

  it('leaves earlier months unloaded while the page is full', async () => {
    const { session } = await renderEntries({ entries: [...BUSY_MONTHS, MUSEUM] });
    await screen.findByText('Today');
    expect(session.getState().entriesByMonth).not.toHaveProperty('2024-06');
  });

  it('loads earlier months at the end of the list', async () => {
    const { session } = await renderEntries({ entries: [...BUSY_MONTHS, MUSEUM] });
    await screen.findByText('Today');
    fireEvent(screen.getByTestId('entry-list'), 'endReached');
    await waitFor(() => expect(session.getState().entriesByMonth).toHaveProperty('2024-06'));
  });

  it('converts a total once its missing rate is entered', async () => {
    const entries = [buildEntry({ amountMinor: 10000, currency: 'INR' })];
    await renderEntries({ entries, profile: { defaultCurrency: 'EUR' } });
    await press('Set rate');
    await fill('Rate in EUR for 1 INR', '0.0123');
    await press('Save');
    await waitForRemoval('Totals leave out INR');
    expect(screen.getByText('€1.23')).toBeOnTheScreen();
  });
});

describe('search and filters', () => {
  it('finds an entry in a month that was not loaded', async () => {
    await renderEntries({ entries: [...BUSY_MONTHS, MUSEUM] });
    await fill(SEARCH_LABEL, 'museum');
    expect(await screen.findByText('Museum pass')).toBeOnTheScreen();
  });

  it('returns to the whole list from a search without results', async () => {
    await renderEntries();
    await fill(SEARCH_LABEL, 'zebra');
    await press('Clear search and filters');
    expect(await screen.findByText('Flat white')).toBeOnTheScreen();
  });

  it('narrows the list to a payment method', async () => {
    await renderEntries();
    for (const name of ['Filters', 'Cash', 'Show entries']) await press(name);
    await screen.findByText('1 entry');
    expect(screen.queryByText('Flat white')).toBeNull();
  });

  it('refuses a range that ends before it starts', async () => {
    await renderEntries();
    for (const name of ['Filters', 'This month', 'To']) await press(name);
    await fill('To picker', '2026-02-01');
    expect(await screen.findByText('Choose a day on or after the first one.')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  it("lists the selected day's entries", async () => {
    await renderEntries({ entries: [buildEntry({ note: 'Bakery', date: '2026-02-14' })] });
    for (const name of ['Show calendar', 'Previous month']) await press(name);
    await press('February 14, 2026, $10.00');
    expect(await screen.findByText('Bakery')).toBeOnTheScreen();
  });
});

describe('entry detail', () => {
  it("shows the pet's reply", async () => {
    const reply = { id: COFFEE.id, text: 'Enjoy it!', tone: 'neutral', createdAt: 1 };
    await renderEntries({ replies: [{ ...reply, months: ['1970-01'] }] });
    await press('Flat white');
    expect(await screen.findByText('Enjoy it!')).toBeOnTheScreen();
  });

  it('removes a deleted entry from the list', async () => {
    await renderEntries();
    for (const name of ['Flat white', 'Delete entry']) await press(name);
    await waitForRemoval('Flat white');
    expect(screen.getByText('Corner market')).toBeOnTheScreen();
  });

  it('restores a deleted entry on Undo', async () => {
    await renderEntries();
    for (const name of ['Flat white', 'Delete entry']) await press(name);
    await waitForRemoval('Flat white');
    await press('Undo');
    expect(await screen.findByText('Flat white')).toBeOnTheScreen();
  });
});
